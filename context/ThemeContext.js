import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { THEMES } from '../utils/theme';
import { useServices } from './PlatformContext';

const STORAGE_KEY = 'katori.theme';

const ThemeContext = createContext(THEMES.light);
const SettingContext = createContext(null);

export function ThemeProvider({ children }) {
  const { storage, setColorScheme } = useServices();
  const systemScheme = useColorScheme();
  const [setting, setSetting] = useState(null);
  const settingState = useMemo(() => [setting, setSetting], [setting]);
  const theme = setting && (THEMES[setting.choice] ?? THEMES[systemScheme] ?? THEMES.light);

  useEffect(() => {
    storage
      .getItem(STORAGE_KEY)
      .then(JSON.parse)
      .catch(() => null)
      .then((savedSetting) => setSetting(savedSetting ?? { choice: 'system' }));
  }, [storage]);

  useEffect(() => {
    if (!setting) return;
    storage.setItem(STORAGE_KEY, JSON.stringify(setting));
    setColorScheme(setting.choice);
  }, [setColorScheme, setting, storage]);

  useEffect(() => {
    if (theme) setBackgroundColorAsync(theme.colors.pageBottom);
  }, [theme]);

  // Nothing is drawn until the choice is known, so the wrong theme never flashes.
  if (!theme) return null;
  return (
    <SettingContext value={settingState}>
      <ThemeContext value={theme}>{children}</ThemeContext>
    </SettingContext>
  );
}

export const useTheme = () => useContext(ThemeContext);

/**
 * This phone's `[{ choice, unsentBy? }, set]`. `choice` is 'system', 'light' or 'dark', and
 * `unsentBy` is the user whose profile has yet to hear of it.
 */
export const useThemeSetting = () => useContext(SettingContext);

/** Gives a hook for styles that depend on the theme. Each theme's sheet is built once. */
export function themedStyles(describe) {
  const sheets = new Map();
  function sheetFor(theme) {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  }
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
