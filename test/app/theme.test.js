import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, waitFor } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { ServicesContext } from '../../context/PlatformContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { setColorScheme } from '../../services/colorScheme';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test.each([
  ['dark', 'dark', '#071426'],
  ['system', 'unspecified', '#f8fafc'],
])("a saved %s theme sets the phone's scheme to %s", async (choice, scheme, background) => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme');
  await AsyncStorage.setItem('katori.theme', JSON.stringify({ choice }));
  await renderAsync(
    <ServicesContext value={{ storage: AsyncStorage, setColorScheme }}>
      <ThemeProvider />
    </ServicesContext>,
  );
  await waitFor(() => expect(setScheme).toHaveBeenLastCalledWith(scheme));
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(background);
});
