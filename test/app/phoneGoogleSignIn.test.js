// The library's own JavaScript runs here, over a stand-in for its native module.
import { Platform, TurboModuleRegistry } from 'react-native';

const mockSettings = {};
jest.mock('expo-constants', () => ({ expoConfig: { extra: { google: mockSettings } } }));

const native = {
  getConstants: () => ({ SIGN_IN_CANCELLED: '12501' }),
  configure: jest.fn(async () => {}),
  playServicesAvailable: jest.fn(async () => true),
  signIn: jest.fn(),
  signOut: jest.fn(async () => null),
};
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name === 'RNGoogleSignin' ? native : getEnforcing(name)));

const { googleSignIn } = require('../../services/googleSignIn');

const failWith = (code) =>
  native.signIn.mockRejectedValue(Object.assign(new Error(code), { code }));

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockSettings, { webClientId: 'web-client', iosClientId: 'ios-client' });
});

test("a chosen account gives its ID token, and Google's own session is ended", async () => {
  native.signIn.mockResolvedValue({ idToken: 'id-token', user: { name: 'Meera' }, scopes: [] });
  expect(await googleSignIn()).toBe('id-token');
  expect(native.configure).toHaveBeenCalledWith({
    webClientId: 'web-client',
    iosClientId: 'ios-client',
  });
  expect(native.playServicesAvailable).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(native.signOut).toHaveBeenCalled();
});

test('closing the chooser gives null', async () => {
  failWith('12501');
  expect(await googleSignIn()).toBeNull();
});

test('any other failure points to the mobile number', async () => {
  failWith('DEVELOPER_ERROR');
  await expect(googleSignIn()).rejects.toThrow('use your mobile number');
});

test('with no client id it fails closed', async () => {
  delete mockSettings.webClientId;
  await expect(googleSignIn()).rejects.toThrow("Google sign-in isn't set up yet");
  expect(native.signIn).not.toHaveBeenCalled();
});
