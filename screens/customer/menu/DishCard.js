import { StyleSheet, View } from 'react-native';
import { grams, kcal } from '#domain/menu/nutrition';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import DishPicture from '../../../components/DishPicture';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import VegMark from '../../../components/VegMark';
import { useTheme } from '../../../context/ThemeContext';

// Longer names use smaller type, so that their words fit the card at 320 points wide.
const LONG_NAME_LENGTH = 20;

/** `clash` is why it doesn't suit the customer, and `mismatch` why it misses the chosen filters. */
export default function DishCard({ item, booking, clash, mismatch, onPress }) {
  const { colors } = useTheme();
  const badge = mismatch ?? (item.seasonal && 'Seasonal');
  const nameType = item.name.length > LONG_NAME_LENGTH ? 'label' : 'heading';
  return (
    <Card flush onPress={onPress} style={styles.card}>
      <DishPicture
        item={item}
        style={[styles.picture, mismatch && styles.faded]}
        plateStyle={styles.plate}
      />
      <Stack gap={2} style={styles.words}>
        <Text type={nameType} color={mismatch ? 'soft' : 'ink'}>
          {item.name}
        </Text>
        <Row gap={6} justify="space-between" wrap style={{ rowGap: 0 }}>
          <Text type="small" color="soft">
            {kcal(item.calories)}
          </Text>
          <Text type="small" color="soft">
            {grams(item.proteinG)} protein
          </Text>
        </Row>
        {clash && (
          <Row gap={4} align="flex-start">
            <Icon name="alert-circle" size={15} color="warning" />
            <Text type="tag" color="warning">
              {clash}
            </Text>
          </Row>
        )}
      </Stack>
      {booking && (
        <View style={[styles.picture, styles.overlay]}>
          <Text
            type="tag"
            color="card"
            align="center"
            style={[styles.booking, { backgroundColor: colors[item.type] }]}
          >
            {booking}
          </Text>
        </View>
      )}
      {item.isVeg && <VegMark style={styles.vegMark} />}
      {badge && (
        <Badge
          raised={!mismatch}
          label={badge}
          tone={mismatch ? 'neutral' : item.type}
          style={styles.badge}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  picture: { width: '100%', aspectRatio: 1.28 },
  faded: { opacity: 0.25 },
  plate: { top: 10, width: '92%' },
  badge: { position: 'absolute', top: 8, left: 8 },
  vegMark: { position: 'absolute', top: 10, right: 10 },
  overlay: { position: 'absolute', top: 0, left: 0, justifyContent: 'flex-end' },
  booking: { paddingHorizontal: 6, paddingVertical: 3 },
  words: { paddingHorizontal: 11, paddingTop: 9, paddingBottom: 11 },
});
