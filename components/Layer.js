import { Modal, Platform } from 'react-native';
import IosLayer from './IosLayer';

const Presenter = Platform.OS === 'ios' ? IosLayer : Modal;

/** Covers the whole screen for as long as it is mounted. `onBack` is Android's Back, or Escape. */
export default function Layer({ label, onBack, children }) {
  return (
    <Presenter
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onBack()}
    >
      {children}
    </Presenter>
  );
}
