import { useImage } from 'expo-image';
import { GoogleMaps } from 'expo-maps';
import { cameraPositionOf, markersOf, placingWith } from './expoMapProps';

const TILE_POINTS = 256;

export default function GoogleMap({ pins, camera, size, theme: { isDark }, onPlace }) {
  const looks = {
    desk: { icon: useImage(require('../../assets/pin-desk.png')) },
    rider: { icon: useImage(require('../../assets/pin-rider.png')) },
  };
  return (
    <GoogleMaps.View
      style={size}
      colorScheme={isDark ? GoogleMaps.MapColorScheme.DARK : GoogleMaps.MapColorScheme.LIGHT}
      cameraPosition={cameraPositionOf(camera, TILE_POINTS)}
      markers={markersOf(pins, looks)}
      uiSettings={{
        mapToolbarEnabled: false,
        myLocationButtonEnabled: false,
        zoomControlsEnabled: Boolean(onPlace),
      }}
      onMapClick={placingWith(onPlace)}
      // An office block is often a landmark, and a tap on one is not reported as a tap on the map.
      onPOIClick={placingWith(onPlace)}
    />
  );
}
