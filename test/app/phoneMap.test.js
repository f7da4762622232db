// expo-maps' own JavaScript runs here; only its native views are stood in for.
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import PinMap from '../../components/PinMap';
import AppleMap from '../../services/map/AppleMap';
import GoogleMap from '../../services/map/GoogleMap';
import { renderWithFakes } from './support/renderWithFakes';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const { View } = require('react-native');
  return {
    ...expo,
    requireNativeModule: (name) => (name === 'ExpoMaps' ? {} : expo.requireNativeModule(name)),
    requireNativeView: (name) =>
      function NativeView(props) {
        return <View testID={name} {...props} />;
      },
  };
});
jest.mock('expo-image', () => ({ useImage: () => ({ __expo_shared_object_id__: 7 }) }));

const onIos = Platform.OS === 'ios';
const DESK = { kind: 'desk', lat: 23.04, lng: 72.5 };
const RIDER = { kind: 'rider', lat: 23.0, lng: 72.6, title: 'Imran' };

const nativeMap = () => screen.getByTestId(onIos ? 'ExpoAppleMaps' : 'ExpoGoogleMaps').props;

async function show(props) {
  const services = { MapView: onIos ? AppleMap : GoogleMap };
  await renderWithFakes(<PinMap label="Map" height={300} {...props} />, { services });
  await fireEventAsync(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 300 } },
  });
}

test('both pins are marked, and the camera holds them with a margin', async () => {
  await show({ pins: [DESK, RIDER] });
  const { markers, cameraPosition, colorScheme } = nativeMap();

  expect(colorScheme).toBe('LIGHT');
  expect(markers).toMatchObject([
    { coordinates: { latitude: 23.04, longitude: 72.5 } },
    { title: 'Imran', ...(onIos ? { systemImage: 'bicycle' } : { icon: 7 }) },
  ]);
  expect(cameraPosition.coordinates.latitude).toBeCloseTo(23.02);
  expect(cameraPosition.coordinates.longitude).toBeCloseTo(72.55);
  // A zoom level's span fills the shorter side on iOS, and 256 points on Android.
  const degreesAcross = (360 / 2 ** cameraPosition.zoom) * (360 / (onIos ? 300 : 256));
  expect(degreesAcross).toBeGreaterThan(0.12);
  expect(degreesAcross).toBeLessThan(0.16);
});

test('one pin is shown at street level, and the frame rather than the pin sets the camera', async () => {
  await show({ pins: [RIDER], frame: [DESK] });
  const { coordinates, zoom } = nativeMap().cameraPosition;
  expect(coordinates).toEqual({ latitude: 23.04, longitude: 72.5 });
  expect(Math.round(zoom)).toBe(16);
});

test('a tap places the pin, on a landmark too', async () => {
  const onPlace = jest.fn();
  await show({ pins: [], onPlace });
  const events = onIos ? ['onMapClick'] : ['onMapClick', 'onPOIClick'];
  const nativeEvent = { coordinates: { latitude: 23.03, longitude: 72.52 } };
  events.forEach((event) => nativeMap()[event]({ nativeEvent }));
  expect(onPlace.mock.calls).toEqual(events.map(() => [{ lat: 23.03, lng: 72.52 }]));
});

test('a phone with no maps is told so', async () => {
  await renderWithFakes(<PinMap height={300} pins={[DESK]} />, { services: { MapView: null } });
  expect(screen.getByText("Maps aren't available on this phone.")).toBeOnTheScreen();
});

test.each([
  { Version: '16.7.2', hasMapsKey: true, offered: !onIos },
  { Version: '17.0', hasMapsKey: false, offered: onIos },
])('maps need iOS 17, or a key on Android: %j', ({ Version, hasMapsKey, offered }) => {
  const { OS } = Platform;
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS, Version } }));
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasMapsKey } } }));
  jest.doMock('expo-maps', () => ({}));
  expect(Boolean(require('../../services/map').MapView)).toBe(offered);
});
