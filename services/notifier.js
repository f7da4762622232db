import { Linking } from 'react-native';
import { subscribeToForeground } from '../utils/appState';

/** Stands where a push vendor goes. Until one is plugged in, messages reach only the inbox. */
export const unpluggedPush = {
  register: async () => 'unavailable',
  unregister: () => {},
  onReceive: () => () => {},
};

/**
 * The app's Notifier, from a vendor's `push`:
 * - `register(userId)` ties this phone to the user, and gives 'granted' or 'denied'.
 * - `unregister()` unties it.
 * - `onReceive(handler)` hands over the `{ id, link }` of each tapped push, and gives a way to stop.
 */
export const createNotifier = (push) => ({
  ...push,
  openSettings: () => Linking.openSettings(),

  /** The permission is changed outside the app, so any return to the app may bring a new one. */
  watchSettings: subscribeToForeground,
});
