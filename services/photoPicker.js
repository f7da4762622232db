import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

// Below full quality both phones give the base64 as JPEG. At 1, Android passes HEIC through as it is.
const AS_JPEG = { mediaTypes: ['images'], base64: true, quality: 0.7 };

// Android gives no base64 for a file whose type it can't tell.
const contentsOf = ({ canceled, assets }) => (canceled ? null : (assets[0].base64 ?? ''));

/** `choose` and `take` give a photo as base64, or null when the user backs out. */
export const photoPicker = {
  /** The system's own picker, which needs no permission. */
  choose: () => launchImageLibraryAsync(AS_JPEG).then(contentsOf),
  askForCamera: async () => (await requestCameraPermissionsAsync()).granted,
  take: () => launchCameraAsync(AS_JPEG).then(contentsOf),
};
