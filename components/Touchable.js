import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform, Pressable, StyleSheet } from 'react-native';

// On Android `selectionAsync` runs the vibrator for 50 ms, which feels like a buzz and not a tick.
const playSelectionHaptic = () =>
  Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
    : selectionAsync();

/** Anything that can be tapped. It dips while pressed, and ticks when `haptic` is set. */
export default function Touchable({ role = 'button', haptic, onPress, style, ...props }) {
  function press() {
    if (haptic) playSelectionHaptic();
    onPress();
  }
  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
});
