import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { SHARE_EVERY } from '#domain/fulfilment/arrival';
import { THEMES } from '../utils/theme';

const TASK = 'katori.trip';

const UPDATES = {
  accuracy: Location.Accuracy.High,
  timeInterval: SHARE_EVERY,
  // Without these two, a rider who waits at a signal or for a lift goes silent.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Sharing your location',
    notificationBody: 'It stops with your last drop.',
    notificationColor: THEMES.light.colors.action,
  },
};

/** Follows the phone with its screen locked too. "While using the app" is all the permission it needs. */
export const tracker = {
  /** What stands in the way: 'denied', 'switchedOff', 'rough', or null. */
  async obstacle() {
    // Asked first, since iOS reports a phone with location switched off as a refusal.
    if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
    const { granted, android, ios } = await Location.getForegroundPermissionsAsync();
    if (!granted) return 'denied';
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'rough' : null;
  },

  openSettings: (obstacle) =>
    obstacle === 'switchedOff' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  /** Call it as the entry loads: the system may wake the app for a fix and mount no screen. */
  onFix: (handle) =>
    defineTask(TASK, async ({ data }) => {
      const fix = data?.locations?.at(-1);
      if (!fix) return;
      await handle({ lat: fix.coords.latitude, lng: fix.coords.longitude, stamp: fix.timestamp });
    }),

  start: () => Location.startLocationUpdatesAsync(TASK, UPDATES),

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  },
};
