import { StyleSheet, View } from 'react-native';
import { STATUS_NAMES } from '#domain/statuses';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { RADIUS } from '../../../utils/theme';

// Furthest along first, so that the bar fills from the left as the slot goes out.
const paletteOf = (colors) => ({
  delivered: colors.salad,
  failed: colors.danger,
  out_for_delivery: colors.carbs,
  packed: colors.fat,
  preparing: `${colors.fat}73`,
  scheduled: `${colors.hint}73`,
});

/** A bar cut by how many of `orders` have each status, with its key. */
export default function StatusSplit({ orders }) {
  const { colors } = useTheme();
  const parts = Object.entries(paletteOf(colors))
    .map(([status, backgroundColor]) => ({
      status,
      backgroundColor,
      count: orders.filter((order) => order.status === status).length,
    }))
    .filter(({ count }) => count > 0);

  return (
    <>
      <Row gap={2}>
        {parts.map(({ status, backgroundColor, count }) => (
          <View key={status} style={[styles.mark, { flexGrow: count, backgroundColor }]} />
        ))}
      </Row>
      <Row gap={2} wrap>
        {parts.map(({ status, backgroundColor, count }) => (
          <Row key={status} gap={5} style={styles.key}>
            <View style={[styles.mark, { backgroundColor }]} />
            <Text type="small" color="soft">
              {count} {STATUS_NAMES[status].toLowerCase()}
            </Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  mark: { width: 8, height: 8, borderRadius: RADIUS.pill },
  key: { marginRight: 10 },
});
