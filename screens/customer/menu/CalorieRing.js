import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { energySharesOf, kcal } from '#domain/menu/nutrition';
import Text from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';

const SIZE = 112;
const THICKNESS = 12;
const CENTRE = SIZE / 2;
const RING = {
  cx: CENTRE,
  cy: CENTRE,
  r: (SIZE - THICKNESS) / 2,
  strokeWidth: THICKNESS,
  fill: 'none',
};
const AROUND = 2 * Math.PI * RING.r;
const BREAK = 3;

/** A dish's calories, ringed by where they come from. `colorOf(field)` paints each nutrient. */
export default function CalorieRing({ dish, colorOf }) {
  const { colors } = useTheme();
  const shares = energySharesOf(dish);
  const turnOf = (index) =>
    shares.slice(0, index).reduce((sum, { share }) => sum + 360 * share, -90);

  return (
    <View accessible role="img" aria-label={kcal(dish.calories)} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {shares.map(({ field, share }, index) => (
          <Circle
            key={field}
            {...RING}
            stroke={colors[colorOf(field)]}
            strokeDasharray={`${Math.max(1, AROUND * share - BREAK)} ${AROUND}`}
            transform={`rotate(${turnOf(index)} ${CENTRE} ${CENTRE})`}
          />
        ))}
      </Svg>
      <Text type="display" maxFontSizeMultiplier={1.2}>
        {dish.calories}
      </Text>
      <Text type="small" color="soft" maxFontSizeMultiplier={1.2} style={styles.unit}>
        kcal
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  unit: { marginTop: -4 },
});
