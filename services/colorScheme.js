import { Appearance } from 'react-native';

/** Makes the keyboard, pickers, maps and share sheet follow the app's theme. */
export const setColorScheme = (choice) =>
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
