import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import { GUTTER, RADIUS } from '../utils/theme';

const CLEAR = 'rgba(255, 255, 255, 0)';

/** A shimmering block, or a card around `children`. Lay several out in the shape of what is loading. */
export default function Skeleton({ height, width, radius = RADIUS.card, grow, children }) {
  const { colors } = useTheme();
  const sweep = useSharedValue(-100);
  useEffect(() => sweep.set(withRepeat(withTiming(100, { duration: 1200 }), -1)), [sweep]);
  const moving = useAnimatedStyle(() => ({ transform: [{ translateX: `${sweep.get()}%` }] }));

  return (
    <View
      style={[
        styles.block,
        { height, width, borderRadius: radius, backgroundColor: colors.line },
        children && { ...styles.card, backgroundColor: colors.card, borderColor: colors.line },
        grow && styles.fill,
      ]}
    >
      {children}
      <Animated.View style={[StyleSheet.absoluteFill, moving]}>
        <LinearGradient
          colors={[CLEAR, colors.shimmer, CLEAR]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.fill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { overflow: 'hidden', opacity: 0.7 },
  card: { justifyContent: 'space-evenly', paddingHorizontal: GUTTER, borderWidth: 1 },
  fill: { flex: 1 },
});
