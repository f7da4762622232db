import { StyleSheet, View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';

const HEIGHT = 8;

/** A pass's credits as left (solid), booked (pale) and the rest (the track). */
export default function CreditsBar({ type, left, booked, total }) {
  const { colors } = useTheme();
  const shape = { width: null, height: HEIGHT, borderWidth: 0, animated: !useReducedMotion() };
  const shareOf = (credits) => credits / Math.max(total, 1);
  const seams = [...new Set([left, left + booked])].filter(
    (credits) => credits > 0 && credits < total,
  );

  return (
    <View accessible role="img" aria-label={`${left} left and ${booked} booked, of ${total}`}>
      <Bar
        {...shape}
        progress={shareOf(left + booked)}
        color={`${colors[type]}59`}
        unfilledColor={colors.line}
      />
      <Bar
        {...shape}
        progress={shareOf(left)}
        color={colors[type]}
        style={StyleSheet.absoluteFill}
      />
      {seams.map((credits) => (
        <View
          key={credits}
          style={[
            styles.seam,
            { left: `${shareOf(credits) * 100}%`, backgroundColor: colors.card },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  seam: { position: 'absolute', width: 2, height: HEIGHT, marginLeft: -1 },
});
