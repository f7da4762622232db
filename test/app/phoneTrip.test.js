// The JavaScript of expo-location and expo-task-manager runs here, over stand-ins for their native modules.
import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { MINUTE, SECOND } from '#domain/calendar';
import SharingStatus from '../../screens/rider/SharingStatus';
import StartTripButton from '../../screens/rider/StartTripButton';
import TripKeeper from '../../screens/rider/TripKeeper';
import { openDirections } from '../../services/directions';
import { createTripSharing } from '../../services/tripSharing';
import { DESK } from '../support/ride';
import { answering, NOW, renderWithFakes } from './support/renderWithFakes';

jest.useFakeTimers();

const TASK = 'katori.trip';
const GRANTED = Platform.select({
  ios: { granted: true, ios: { scope: 'whenInUse', accuracy: 'full' } },
  android: { granted: true, android: { accuracy: 'fine' } },
});
const APPROXIMATE = Platform.select({
  ios: { granted: true, ios: { scope: 'whenInUse', accuracy: 'reduced' } },
  android: { granted: true, android: { accuracy: 'coarse' } },
});

let phone;
let wakeTask;
const NATIVE = {
  ExpoLocation: {
    hasServicesEnabledAsync: async () => phone.switchedOn,
    getForegroundPermissionsAsync: async () => phone.permission,
    requestForegroundPermissionsAsync: async () => phone.permission,
    hasStartedLocationUpdatesAsync: async (name) => phone.tasks.has(name),
    async startLocationUpdatesAsync(name, options) {
      if (phone.refusesService) throw new Error('Foreground service cannot be started');
      phone.tasks.set(name, options);
    },
    async stopLocationUpdatesAsync(name) {
      if (!phone.tasks.delete(name)) throw new Error('Task not found');
    },
  },
  ExpoTaskManager: {
    __expo_module_name__: 'ExpoTaskManager',
    addListener: (_, listener) => void (wakeTask = listener),
    notifyTaskFinishedAsync: jest.fn(),
  },
};
const core = jest.requireMock('expo-modules-core');
const { requireNativeModule } = core;
core.requireNativeModule = (name) => NATIVE[name] ?? requireNativeModule(name);

const { location } = require('../../services/location');
const { tracker } = require('../../services/tracker');

const drop = (id) => ({ id, date: '2027-01-07', status: 'out_for_delivery' });
const wait = (span) => act(() => jest.advanceTimersByTimeAsync(span));
const wake = (body) => wakeTask({ ...body, executionInfo: { eventId: '1', taskName: TASK } });
const fixAged = (age) => ({
  coords: { latitude: DESK.lat, longitude: DESK.lng, accuracy: 8 },
  timestamp: Date.now() - age,
});
const sendFix = (locations = [fixAged(0)]) => wake({ data: { locations }, error: null });

/** Loads the app as an entry does, on a phone whose clock is ten minutes fast. */
function launch({ out = [drop('a')], ...state } = {}) {
  phone = { switchedOn: true, permission: GRANTED, tasks: new Map(), ...state };
  const clockAt = (now) => ({ now, subscribe: () => () => {} });
  const apis = {
    clock: clockAt(() => NOW),
    realClock: clockAt(() => Date.now() - 10 * MINUTE),
    session: { watch: jest.fn(answering({ uid: 'imran', claimedRole: 'rider' })) },
    drops: {
      watchMine: () => answering(out),
      readOut: jest.fn(async () => out),
      setPosition: jest.fn(async () => {}),
      startTrip: jest.fn(async () => ({ leftOut: 0 })),
    },
  };
  const tripSharing = createTripSharing(apis, tracker);
  async function show(element) {
    await renderWithFakes(element, { apis, services: { location, tracker, tripSharing } });
    for (let i = 0; i < 3; i += 1) await wait(1);
  }
  return { ...apis, tripSharing, show };
}

beforeEach(() => jest.clearAllMocks());

describe('with no screen mounted', () => {
  test('updates are asked for in the way that survives a locked screen and a long wait', async () => {
    // jest-expo poses as Expo Go, about which the library warns once.
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await launch().tripSharing.start();
    expect(phone.tasks.get(TASK)).toMatchObject({
      timeInterval: 15_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Sharing your location' },
    });
  });

  test('the newest fix goes to every drop that is out, dated by its own age in real time', async () => {
    const { drops, realClock } = launch({ out: [drop('a'), drop('b')] });
    await sendFix([fixAged(MINUTE), fixAged(4 * SECOND)]);
    const position = { ...DESK, at: realClock.now() - 4 * SECOND, otherDrops: 1 };
    expect(drops.readOut).toHaveBeenCalledWith('2027-01-07');
    expect(drops.setPosition.mock.calls).toEqual([
      ['a', position],
      ['b', position],
    ]);
  });

  test.each([
    ['every second, as on iOS', SECOND, 300],
    ['a little early each time, as on Android', 14_900, 20],
  ])('five minutes of fixes %s, are shared 20 times', async (_, gap, fixes) => {
    const { drops } = launch();
    for (let i = 0; i < fixes; i += 1) {
      await sendFix();
      jest.advanceTimersByTime(gap);
    }
    expect(drops.setPosition).toHaveBeenCalledTimes(20);
  });

  test('the task is not over until its write is', async () => {
    const { drops } = launch();
    drops.setPosition.mockReturnValue(new Promise((resolve) => setTimeout(resolve, SECOND)));
    sendFix();
    await wait(SECOND - 1);
    expect(NATIVE.ExpoTaskManager.notifyTaskFinishedAsync).not.toHaveBeenCalled();
    await wait(1);
    expect(NATIVE.ExpoTaskManager.notifyTaskFinishedAsync).toHaveBeenCalledTimes(1);
  });

  test('sharing outlasts a lost fix and a lost connection, and stops with the last drop', async () => {
    const { drops, tripSharing } = launch();
    await tripSharing.start();
    await wake({ data: null, error: { code: 0, message: 'kCLErrorDomain' } });
    drops.readOut.mockRejectedValueOnce({ code: 'unavailable' }).mockResolvedValueOnce([]);
    await sendFix();
    expect(phone.tasks.has(TASK)).toBe(true);
    await wait(15 * SECOND);
    await sendFix();
    expect(phone.tasks.has(TASK)).toBe(false);
    expect(drops.setPosition).not.toHaveBeenCalled();
  });

  test('word that the last trip is over does not stop one that began meanwhile', async () => {
    const { drops, tripSharing } = launch();
    drops.readOut.mockImplementationOnce(() => tripSharing.start().then(() => []));
    await sendFix();
    expect(phone.tasks.has(TASK)).toBe(true);
  });

  test('signing out stops it, and stopping again is harmless', async () => {
    const { session, tripSharing } = launch();
    await tripSharing.start();
    await session.watch.mock.calls[0][0](null);
    expect(phone.tasks.has(TASK)).toBe(false);
    await tripSharing.stop();
    expect(tripSharing.state().mode).toBe('off');
  });
});

describe('after a restart', () => {
  const riderApp = (
    <>
      <TripKeeper />
      <SharingStatus />
    </>
  );

  test('sharing resumes, and the rider sees how it is going', async () => {
    await launch().show(riderApp);
    expect(phone.tasks.has(TASK)).toBe(true);
    await act(() => sendFix());
    expect(screen.getByText('Sharing your location')).toBeOnTheScreen();
    await wait(2 * MINUTE + SECOND);
    expect(screen.getByText(/Waiting for a signal/)).toBeOnTheScreen();
    phone.switchedOn = false;
    await wait(3 * SECOND);
    expect(screen.getByText("Customers can't see you")).toBeOnTheScreen();
  });

  test('a start that the system refused is shown, and can be tried again', async () => {
    await launch({ refusesService: true }).show(riderApp);
    phone.refusesService = false;
    await userEvent.press(screen.getByRole('button', { name: 'Turn on location sharing' }));
    await wait(1);
    expect(phone.tasks.has(TASK)).toBe(true);
  });

  test('a task left over from a finished trip is stopped', async () => {
    await launch({ out: [], tasks: new Map([[TASK, {}]]) }).show(riderApp);
    expect(phone.tasks.has(TASK)).toBe(false);
    expect(screen.getByText('Location sharing is off')).toBeOnTheScreen();
  });
});

test.each([
  ['Allow location first', { permission: { granted: false, canAskAgain: false } }],
  ['Allow precise location', { permission: APPROXIMATE }],
  ['Turn on location first', { switchedOn: false }],
])('Start trip says "%s" and opens the settings, until that is done', async (title, state) => {
  const { drops, show } = launch(state);
  async function press(name) {
    await userEvent.press(screen.getByRole('button', { name }));
    await wait(1);
  }
  await show(<StartTripButton drops={[{ id: 'a' }]} />);
  await press('Start trip');
  expect(screen.getByText(title)).toBeOnTheScreen();
  await press('Open settings');
  const isSystemWide = Platform.OS === 'android' && !phone.switchedOn;
  expect(isSystemWide ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(drops.startTrip).not.toHaveBeenCalled();

  Object.assign(phone, { switchedOn: true, permission: GRANTED });
  await press('Start trip');
  expect(drops.startTrip).toHaveBeenCalledWith(['a']);
});

test("Directions open the phone's maps app at the pin, or else at the typed address", () => {
  const typed = {
    line1: 'A&B House #2',
    area: 'Bodakdev',
    pincode: '380054',
    lat: null,
    lng: null,
  };
  openDirections({ ...typed, ...DESK });
  openDirections(typed);
  const app = Platform.select({
    ios: 'https://maps.apple.com/?daddr=',
    android: 'https://www.google.com/maps/dir/?api=1&destination=',
  });
  expect(Linking.openURL.mock.calls).toEqual([
    [`${app}23.0396%2C72.5117`],
    [`${app}A%26B%20House%20%232%2C%20Bodakdev%20380054%2C%20Ahmedabad`],
  ]);
});
