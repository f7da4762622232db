import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { withTimeout } from '../utils/timeout';

export const location = {
  /** True when location is allowed. The system asks the user only while it still may. */
  askPermission: async () => (await requestForegroundPermissionsAsync()).granted,

  /** Resolves with `{ lat, lng }`. expo-location has no timeout, and indoors a fix may never come. */
  async current() {
    const { coords } = await withTimeout(getCurrentPositionAsync({ accuracy: Accuracy.High }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
