// expo-location's own JavaScript runs here, over a stand-in for its native module.
import { act, screen, userEvent } from '@testing-library/react-native';
import MyLocationButton from '../../screens/account/addresses/MyLocationButton';
import { REQUEST_TIMEOUT_MS } from '../../utils/timeout';
import { renderWithFakes } from './support/renderWithFakes';

jest.useFakeTimers();

const native = {};
const core = jest.requireMock('expo-modules-core');
const { requireNativeModule } = core;
core.requireNativeModule = (name) => (name === 'ExpoLocation' ? native : requireNativeModule(name));

const { location } = require('../../services/location');
const { Accuracy } = require('expo-location');

const fixAt = (latitude, longitude) => async () => ({
  coords: { latitude, longitude, accuracy: 9 },
  timestamp: 0,
});

async function askForLocation({ granted = true, fix }) {
  const status = granted ? 'granted' : 'denied';
  native.requestForegroundPermissionsAsync = async () => ({
    status,
    granted,
    canAskAgain: granted,
  });
  native.getCurrentPositionAsync = jest.fn(fix);
  const onFound = jest.fn();
  await renderWithFakes(<MyLocationButton onFound={onFound} />, { services: { location } });
  await userEvent.press(screen.getByRole('button', { name: 'Use my location' }));
  await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 1));
  return onFound;
}

test('a precise fix in the city becomes the pin', async () => {
  const onFound = await askForLocation({ fix: fixAt(23.03, 72.51) });
  expect(native.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Accuracy.High });
  expect(onFound).toHaveBeenCalledWith({ lat: 23.03, lng: 72.51 });
});

test.each([
  ['permission is denied', { granted: false }, /isn't allowed to see your location/],
  ['the phone is in Mumbai', { fix: fixAt(19.07, 72.87) }, /outside Ahmedabad/],
  ['location is switched off', { fix: () => Promise.reject(new Error('Off')) }, /couldn't tell/],
  ['no fix ever comes', { fix: () => new Promise(() => {}) }, /couldn't tell/],
])('when %s there is no pin, and the reason is shown', async (_, phone, reason) => {
  expect(await askForLocation(phone)).not.toHaveBeenCalled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});
