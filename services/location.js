import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { PATIENCE_MS, tooSlow } from '../utils/problem';

export const location = {
  /** True when location is allowed. The system asks the user only while it still may. */
  askPermission: async () => (await requestForegroundPermissionsAsync()).granted,

  /** `{ lat, lng }`. Deep inside an office a fix may never come, and the library would wait for good. */
  current: () =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(tooSlow()), PATIENCE_MS);
      getCurrentPositionAsync({ accuracy: Accuracy.High })
        .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
        .finally(() => clearTimeout(timer));
    }),
};
