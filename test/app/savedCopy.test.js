import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DAY, HOUR, MINUTE, SECOND } from '#domain/calendar';
import OfflineBanner from '../../components/OfflineBanner';
import Text from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import { AccountQueries } from '../../context/AccountQueries';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useToday } from '../../hooks/useNow';
import { useFilling } from '../../screens/customer/savedCopy/useFilling';
import { NOW, renderWithFakes } from './support/renderWithFakes';

jest.useFakeTimers();

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const copy = () => AsyncStorage.getItem('katori.saved');
const banner = () => screen.queryByTestId('offline-banner');

let listeners;
let setAccount;

async function happen(event) {
  await act(async () => event());
  await pass(1);
}
const answer = (data) => happen(() => listeners.at(-1).onData(data));
const fail = (code) => happen(() => listeners.at(-1).onError({ code }));
const setOnline = (online) => happen(() => onlineManager.setOnline(online));

const watchFrom = (from) => (onData, onError) => {
  const listener = { from, onData, onError, open: true };
  listeners.push(listener);
  return () => (listener.open = false);
};

function Lunch() {
  const from = useToday();
  const watch = () => watchFrom(from);
  const { data } = useLiveQuery({ queryKey: ['lunch'], watch, from, saved: true });
  const { due, markFilled } = useFilling('menu', from);
  return (
    <>
      <OfflineBanner />
      <Text>{data ?? 'Nothing'}</Text>
      {due && <Text onPress={markFilled}>Fill</Text>}
    </>
  );
}

const SignedIn = () => useAccount() && <Lunch />;

async function launch(uid = 'asha') {
  listeners = [];
  const quiet = () => () => {};
  function watch(onAccount) {
    setAccount = (account) => happen(() => onAccount(account));
    onAccount({ uid });
    return () => {};
  }
  const apis = {
    clock: { now: () => Date.now(), subscribe: quiet },
    connection: { watch: quiet },
    session: { watch },
  };
  await renderWithFakes(
    <AccountQueries>
      <SignedIn />
    </AccountQueries>,
    { apis },
  );
  await pass(1);
}

async function relaunch(uid) {
  await pass(2 * SECOND);
  await screen.unmountAsync();
  await launch(uid);
}

beforeEach(async () => {
  jest.setSystemTime(NOW);
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  await launch();
  await answer('Tofu Tikka');
});

test('a copy opens weeks later, dated from when the connection went', async () => {
  jest.setSystemTime(NOW + 2 * DAY);
  await setOnline(false);
  jest.setSystemTime(NOW + 27 * DAY + HOUR);
  await relaunch();
  expect(screen.getByText('Tofu Tikka')).toBeVisible();
  expect(banner()).toHaveTextContent(/You're offline · saved 25 days ago/);
});

test('a blip shows no banner', async () => {
  await setOnline(false);
  await pass(SECOND);
  expect(banner()).toBeNull();
  await setOnline(true);
  await pass(MINUTE);
  expect(banner()).toBeNull();
});

test('signing out erases the copy, even with a write still waiting', async () => {
  await pass(2 * SECOND);
  await answer('Chana Crunch');
  await answer('Greek Garden');
  expect(await copy()).toContain('Chana Crunch');
  await setAccount(null);
  await pass(MINUTE);
  expect(await copy()).toBeNull();
});

test("another account never sees it, even if the first didn't sign out", async () => {
  await relaunch('bina');
  expect(screen.getByText('Nothing')).toBeVisible();
  expect(String(await copy())).not.toContain('Tofu Tikka');
});

test('a corrupt copy is dropped, and a good one takes its place', async () => {
  const logs = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation());
  await pass(2 * SECOND);
  await AsyncStorage.setItem('katori.saved', (await copy()).slice(0, -9));
  await relaunch();
  logs.forEach((log) => log.mockRestore());
  expect(screen.getByText('Nothing')).toBeVisible();

  await answer('Chana Crunch');
  await relaunch();
  expect(screen.getByText('Chana Crunch')).toBeVisible();
});

test('a listener moves on at midnight', async () => {
  jest.setSystemTime(NOW + DAY);
  await pass(SECOND);
  expect(listeners).toMatchObject([
    { from: '2027-01-07', open: false },
    { from: '2027-01-08', open: true },
  ]);
  await answer('Chana Crunch');
  expect(screen.getByText('Chana Crunch')).toBeVisible();
});

test('a listener that fails marks its data as old, and is retried slowly', async () => {
  await fail('resource-exhausted');
  await pass(29 * SECOND);
  expect(banner()).toHaveTextContent(/Not up to date/);
  expect(listeners).toHaveLength(1);
  await pass(SECOND);
  await answer('Chana Crunch');
  expect(listeners).toHaveLength(2);
  expect(banner()).toBeNull();
});

test('a listener that is refused waits for Refresh', async () => {
  await fail('permission-denied');
  await pass(2 * MINUTE);
  expect(listeners).toHaveLength(1);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Refresh' }));
  expect(listeners).toHaveLength(2);
});

test('filling waits for a lull, and then for the next day', async () => {
  await pass(4 * SECOND);
  expect(screen.queryByText('Fill')).toBeNull();
  await pass(SECOND);
  await fireEventAsync.press(screen.getByText('Fill'));

  await relaunch();
  await answer('Tofu Tikka');
  await pass(MINUTE);
  expect(screen.queryByText('Fill')).toBeNull();
  jest.setSystemTime(NOW + DAY);
  await pass(SECOND);
  await pass(5 * SECOND);
  expect(screen.getByText('Fill')).toBeVisible();
});
