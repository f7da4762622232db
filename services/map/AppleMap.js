import { AppleMaps } from 'expo-maps';
import { cameraPositionOf, markersOf, placingWith } from './expoMapProps';

export default function AppleMap({ pins, camera, size, theme: { colors, isDark }, onPlace }) {
  const looks = {
    desk: { systemImage: 'fork.knife', tintColor: colors.action },
    rider: { systemImage: 'bicycle', tintColor: colors.link },
  };
  return (
    <AppleMaps.View
      style={size}
      colorScheme={isDark ? AppleMaps.MapColorScheme.DARK : AppleMaps.MapColorScheme.LIGHT}
      // Apple's zoom is a square of the world, fitted into the shorter side.
      cameraPosition={cameraPositionOf(camera, Math.min(size.width, size.height))}
      markers={markersOf(pins, looks)}
      properties={{ selectionEnabled: false }}
      uiSettings={{ myLocationButtonEnabled: false, togglePitchEnabled: false }}
      onMapClick={placingWith(onPlace)}
    />
  );
}
