import { selectionAsync } from 'expo-haptics';
import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. It dips while pressed, and ticks when `haptic` is set. */
export default function Touchable({ role = 'button', haptic, onPress, style, ...props }) {
  function press() {
    if (haptic) selectionAsync();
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
