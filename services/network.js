import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { subscribeToForeground } from '../utils/appState';

// By default NetInfo polls a Google address. The app asks its own server instead.
configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Reports whether the phone has a network, now and on each change. */
  watch(onChange) {
    const unsubscribeFromNetInfo = addEventListener(({ isConnected }) =>
      onChange(isConnected !== false),
    );
    // iOS doesn't tell an app in the background that the network changed.
    const unsubscribeFromForeground = subscribeToForeground(refresh);
    return () => {
      unsubscribeFromNetInfo();
      unsubscribeFromForeground();
    };
  },
};
