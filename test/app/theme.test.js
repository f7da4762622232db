import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen, waitFor } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Text } from 'react-native';
import { ServicesContext } from '../../context/PlatformContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { setColorScheme } from '../../services/colorScheme';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const renderThemeProvider = (children) =>
  renderAsync(
    <ServicesContext value={{ storage: AsyncStorage, setColorScheme }}>
      <ThemeProvider>{children}</ThemeProvider>
    </ServicesContext>,
  );

test.each([
  ['dark', 'dark', '#071426'],
  ['system', 'unspecified', '#f8fafc'],
])("a saved %s theme sets the phone's scheme to %s", async (choice, scheme, background) => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  await AsyncStorage.setItem('katori.theme', JSON.stringify({ choice }));
  await renderThemeProvider();
  await waitFor(() => expect(setScheme).toHaveBeenLastCalledWith(scheme));
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(background);
});

test('the app still renders when the saved theme is corrupt', async () => {
  await AsyncStorage.setItem('katori.theme', '{"choice":"da');
  await renderThemeProvider(<Text>Home</Text>);
  expect(await screen.findByText('Home')).toBeOnTheScreen();
});
