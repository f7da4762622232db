import { createContext, useContext, useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { ScreenFocusContext } from '../context/ScreenFocusContext';
import IosLayer from './IosLayer';

const Presenter = Platform.OS === 'ios' ? IosLayer : Modal;
const SetCoveredContext = createContext(() => {});

/**
 * Covers the window while it is mounted and its screen is focused. `onBack` handles Android's Back,
 * VoiceOver's escape gesture and the Escape key.
 */
export default function Layer({ label, onBack, children }) {
  const [isCovered, setCovered] = useState(false);
  const setParentCovered = useContext(SetCoveredContext);
  useEffect(() => {
    setParentCovered(true);
    return () => setParentCovered(false);
  }, [setParentCovered]);

  // A modal left mounted under another screen would stay the top OverlayHost, and hide its toasts.
  if (!useContext(ScreenFocusContext)) return null;
  return (
    <Presenter
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // Android's dialog windows and IosLayer already hide a covered layer from screen readers.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={() => onBack()}
    >
      <SetCoveredContext value={setCovered}>{children}</SetCoveredContext>
    </Presenter>
  );
}
