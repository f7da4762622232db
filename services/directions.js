import { Linking, Platform } from 'react-native';
import { pinOf, streetInWords } from '#domain/accounts/address';

const MAPS_APP = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  default: 'https://www.google.com/maps/dir/?api=1&destination=',
});

/** Opens the phone's maps app on the way to an address's pin, or to its words if it has none. */
export function openDirections(address) {
  const pin = pinOf(address);
  const place = pin ? `${pin.lat},${pin.lng}` : `${streetInWords(address)}, Ahmedabad`;
  return Linking.openURL(MAPS_APP + encodeURIComponent(place));
}
