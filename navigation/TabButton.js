import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';

const LABEL_HEIGHT = 16;

export default function TabButton({ label, icon, active, onPress }) {
  const folded = useSharedValue(Number(active));
  useEffect(() => folded.set(withTiming(Number(active), { duration: 160 })), [active, folded]);
  const centring = useAnimatedStyle(() => ({
    transform: [{ translateY: (folded.get() * LABEL_HEIGHT) / 2 }],
  }));
  const folding = useAnimatedStyle(() => ({
    opacity: 1 - folded.get(),
    transform: [{ scaleY: 1 - folded.get() }],
  }));

  return (
    <Touchable
      haptic
      role="tab"
      aria-label={label}
      aria-selected={active}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={centring}>
        <Icon
          name={active ? icon : `${icon}-outline`}
          size={24}
          color={active ? 'onAction' : 'ink'}
        />
      </Animated.View>
      <Animated.View style={folding}>
        <Text type="tag" maxFontSizeMultiplier={1.1} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 11, lineHeight: LABEL_HEIGHT },
});
