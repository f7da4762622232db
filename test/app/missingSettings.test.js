import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { missingSettings: ['FIREBASE_API_KEY', 'GOOGLE_MAPS_API_KEY'] } },
}));

test('a build with missing settings lists them at launch', async () => {
  const [Root] = registerRootComponent.mock.lastCall;
  await renderAsync(<Root />);
  expect(await screen.findByText(/FIREBASE_API_KEY\sGOOGLE_MAPS_API_KEY/)).toBeOnTheScreen();
});
