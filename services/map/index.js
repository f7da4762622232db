import Constants from 'expo-constants';
import { Platform } from 'react-native';
import AppleMap from './AppleMap';
import GoogleMap from './GoogleMap';

// Apple's map is blank before iOS 17. Google's crashes with no key, which is hidden at run time.
const canShowMaps =
  Platform.OS === 'ios'
    ? parseInt(Platform.Version, 10) >= 17
    : Constants.expoConfig.extra.hasMapsKey;

// Choosing while drawing keeps expo-maps from loading at launch.
const PhoneMap = (props) =>
  Platform.OS === 'ios' ? <AppleMap {...props} /> : <GoogleMap {...props} />;

export const MapView = canShowMaps ? PhoneMap : null;
