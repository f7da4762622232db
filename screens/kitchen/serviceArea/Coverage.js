import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';
import { areaOf, CITY_PINCODES } from '#domain/catalog/pincodeDirectory';
import Card from '../../../components/Card';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { getFontScale } from '../../../utils/fontScale';

const UNITS_PER_DEGREE = 1000;
const HALO = 22;
const pointOf = ({ lat, lng }) => ({
  cx: (lng % 1) * UNITS_PER_DEGREE,
  cy: -lat * UNITS_PER_DEGREE,
});
const DOTS = CITY_PINCODES.map((pincode) => ({ pincode, ...pointOf(areaOf(pincode)) }));

// The Sabarmati, roughly: it tells the east of the city from the west.
const RIVER = [
  [23.12, 72.645],
  [23.095, 72.615],
  [23.07, 72.598],
  [23.055, 72.58],
  [23.025, 72.576],
  [22.995, 72.565],
  [22.975, 72.54],
  [22.946, 72.53],
]
  .map(([lat, lng]) => Object.values(pointOf({ lat, lng })))
  .join(' ');

function spanOf(axis) {
  const positions = DOTS.map((dot) => dot[axis]);
  const from = Math.min(...positions) - HALO;
  return { from, length: Math.max(...positions) + HALO - from };
}
const [X, Y] = [spanOf('cx'), spanOf('cy')];

/** How many pincodes are `served`, beside the city's pincodes drawn where they lie. */
export default function Coverage({ served }) {
  const { colors } = useTheme();
  const lit = DOTS.filter(({ pincode }) => served.includes(pincode));
  return (
    <Card tone="salad" style={styles.card}>
      <Stack gap={0} style={styles.summary}>
        <Text type="display">{served.length}</Text>
        <Text type="heading">{served.length === 1 ? 'pincode' : 'pincodes'} served</Text>
        <Text type="small" color="soft" style={styles.note}>
          Customers can save an address only in these.
        </Text>
      </Stack>
      <View aria-hidden style={styles.city}>
        <Svg width="100%" height="100%" viewBox={`${X.from} ${Y.from} ${X.length} ${Y.length}`}>
          <G opacity={0.2}>
            {lit.map(({ pincode, ...at }) => (
              <Circle key={pincode} {...at} r={HALO} fill={colors.salad} />
            ))}
          </G>
          <Polyline
            points={RIVER}
            fill="none"
            stroke={colors.carbs}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
            opacity={0.6}
          />
          {DOTS.map(({ pincode, ...at }) => (
            <Circle
              key={pincode}
              {...at}
              r={4}
              fill={served.includes(pincode) ? colors.salad : `${colors.hint}66`}
            />
          ))}
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  summary: { flexGrow: 1, flexBasis: 110 * getFontScale() },
  note: { marginTop: 4 },
  city: { width: '50%', maxWidth: 220, aspectRatio: X.length / Y.length },
});
