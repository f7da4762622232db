import { useIsFocused } from '@react-navigation/native';
import { ScreenFocusContext } from '../context/ScreenFocusContext';
import CrashGuard from './CrashGuard';

/** Wraps the screen of every route. */
export default function ScreenLayout({ children }) {
  return (
    <ScreenFocusContext value={useIsFocused()}>
      <CrashGuard>{children}</CrashGuard>
    </ScreenFocusContext>
  );
}
