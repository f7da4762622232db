import { httpsCallableFromURL } from 'firebase/functions';
import { SECOND } from '#domain/calendar';
import { createClient } from '../../apis/client';
import { createConnection } from '../../apis/connection';
import { menuEditorApi } from '../../apis/menuEditor';
import { REQUEST_TIMEOUT_MS } from '../../utils/timeout';

jest.useFakeTimers();
jest.mock('firebase/functions', () => ({ httpsCallableFromURL: jest.fn() }));

const answers = async () => {};
const refuses = () => Promise.reject(new Error('unavailable'));
const hangs = () => new Promise(() => {});
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * SECOND);

async function connect() {
  const line = { ping: jest.fn(answers), redial: jest.fn(answers) };
  const connection = createConnection(line);
  const phone = { online: null };
  const network = {
    watch(onChange) {
      phone.setNetwork = onChange;
      return () => {};
    },
  };
  connection.watch(network, (online) => (phone.online = online));
  phone.setNetwork(true);
  await pass(0);
  return { connection, line, phone };
}

afterEach(jest.clearAllTimers);

test('a heartbeat notices a silent server, and redialling finds it again', async () => {
  const { line, phone } = await connect();
  line.ping.mockImplementation(hangs);
  await pass(39);
  expect(phone.online).toBe(true);
  expect(line.redial).not.toHaveBeenCalled();
  await pass(1);
  expect(phone.online).toBe(false);

  line.ping.mockImplementation(refuses);
  await pass(300);
  line.ping.mockImplementation(answers);
  await pass(3);
  expect(phone.online).toBe(true);
});

test('with no network nothing is tried or sent, and a late answer is ignored', async () => {
  const { connection, line, phone } = await connect();
  connection.doubt();
  phone.setNetwork(false);
  line.ping.mockClear();
  await pass(600);
  expect(phone.online).toBe(false);
  expect(line.ping).not.toHaveBeenCalled();

  const write = jest.fn(async () => 'saved');
  await expect(connection.send(write)).rejects.toMatchObject({ code: 'offline' });
  phone.setNetwork(true);
  await pass(0);
  expect(line.redial).toHaveBeenCalledTimes(1);
  expect(write).not.toHaveBeenCalled();
  await expect(connection.send(write)).resolves.toBe('saved');
});

test('a call that hangs brings the check forward, and then gives up', async () => {
  const { connection, line, phone } = await connect();
  line.ping.mockImplementation(hangs);
  const failure = connection.send(hangs).catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(phone.online).toBe(false);
  expect(await failure).toMatchObject({ code: 'deadline-exceeded' });
});

test('one lost call is not an outage', async () => {
  const { connection, line, phone } = await connect();
  await expect(connection.send(refuses)).rejects.toThrow();
  await pass(0);
  expect(line.ping).toHaveBeenCalledTimes(2);
  expect(phone.online).toBe(true);
});

test('a photo upload may take longer than the default timeout', async () => {
  const { connection } = await connect();
  const response = { data: { photoUrl: 'photo/new' } };
  httpsCallableFromURL.mockReturnValue(
    () => new Promise((resolve) => setTimeout(resolve, 45 * SECOND, response)),
  );
  const { uploadPhoto } = menuEditorApi(createClient({}, connection, () => {}));
  const [result] = await Promise.all([uploadPhoto({ base64: '' }), pass(45)]);
  expect(result).toEqual({ photoUrl: 'photo/new' });
});
