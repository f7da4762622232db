import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { THEMES } from '../utils/theme';
import { useServices } from './PlatformContext';

const STORAGE_KEY = 'katori.theme';

const ThemeContext = createContext(THEMES.light);
const ChoiceContext = createContext(null);

export function ThemeProvider({ children }) {
  const { storage } = useServices();
  const systemScheme = useColorScheme();
  const [choice, setChoice] = useState(null);

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then((saved) => setChoice(saved ?? 'system'));
  }, [storage]);

  const chooser = useMemo(() => {
    function choose(next) {
      setChoice(next);
      return storage.setItem(STORAGE_KEY, next);
    }
    return { choice, choose };
  }, [choice, storage]);

  // Nothing is drawn until the choice is known, so the wrong theme never flashes.
  if (!choice) return null;
  return (
    <ChoiceContext value={chooser}>
      <ThemeContext value={THEMES[choice] ?? THEMES[systemScheme] ?? THEMES.light}>
        {children}
      </ThemeContext>
    </ChoiceContext>
  );
}

export const useTheme = () => useContext(ThemeContext);

/** `choice` is 'system', 'light' or 'dark'. */
export const useThemeChoice = () => useContext(ChoiceContext);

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
