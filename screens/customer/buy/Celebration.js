import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Icon from '../../../components/Icon';
import { themedStyles } from '../../../context/ThemeContext';
import { RADIUS } from '../../../utils/theme';

// Icon, colour, size, then its place from the centre and its turn.
const CONFETTI = [
  ['leaf', 'salad', 22, -84, -26, '-20deg'],
  ['leaf', 'salad', 16, 112, 22, '100deg'],
  ['nutrition', 'fruit', 20, 82, -32, '15deg'],
  ['nutrition', 'action', 15, -118, 18, '-25deg'],
  ['sparkles', 'fat', 18, -68, 34, '0deg'],
  ['star', 'fat', 12, 124, -20, '20deg'],
  ['heart', 'action', 14, 70, 32, '15deg'],
  ['ellipse', 'carbs', 7, -126, -24, '0deg'],
  ['ellipse', 'fruit', 6, -52, -46, '0deg'],
  ['ellipse', 'carbs', 6, 54, -48, '0deg'],
];

/** A tick that springs in among leaves and fruit. */
export default function Celebration() {
  const styles = useStyles();
  const scale = useSharedValue(0.3);
  const bursting = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 700, dampingRatio: 0.5 }));
    notificationAsync(NotificationFeedbackType.Success);
  }, [scale]);

  return (
    <Animated.View aria-hidden style={[styles.stage, bursting]}>
      {CONFETTI.map(([name, color, size, translateX, translateY, rotate]) => (
        <View
          key={translateX}
          style={[styles.piece, { transform: [{ translateX }, { translateY }, { rotate }] }]}
        >
          <Icon name={name} color={color} size={size} />
        </View>
      ))}
      <View style={styles.halo}>
        <View style={styles.disc}>
          <Icon name="checkmark-sharp" size={40} color="card" />
        </View>
      </View>
    </Animated.View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const useStyles = themedStyles(({ colors }) => ({
  stage: { ...centred, height: 108 },
  piece: { position: 'absolute' },
  halo: { padding: 10, borderRadius: RADIUS.pill, backgroundColor: `${colors.salad}26` },
  disc: {
    ...centred,
    width: 72,
    height: 72,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.salad,
  },
}));
