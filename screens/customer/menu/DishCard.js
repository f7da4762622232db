import { StyleSheet } from 'react-native';
import { nutritionLine } from '#domain/menu/nutrition';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import DishPicture from '../../../components/DishPicture';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import VegMark from '../../../components/VegMark';

/** `clash` is why it doesn't suit the customer, and `mismatch` why it misses the chosen filters. */
export default function DishCard({ item, clash, mismatch, onPress }) {
  const badge = mismatch ?? (item.seasonal && 'Seasonal');
  return (
    <Card flush onPress={onPress} style={styles.card}>
      <DishPicture
        item={item}
        style={[styles.picture, mismatch && styles.faded]}
        plateStyle={styles.plate}
      />
      <Stack gap={2} style={styles.words}>
        <Row gap={4} align="flex-start">
          <Text type="heading" color={mismatch ? 'soft' : 'ink'} grow>
            {item.name}
          </Text>
          {item.isVeg && <VegMark style={styles.mark} />}
        </Row>
        <Text type="small" color="soft">
          {nutritionLine(item)}
        </Text>
        {clash && (
          <Row gap={4} align="flex-start">
            <Icon name="alert-circle" size={15} color="warning" />
            <Text type="tag" color="warning">
              {clash}
            </Text>
          </Row>
        )}
      </Stack>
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
  mark: { marginTop: 3 },
  words: { paddingHorizontal: 11, paddingTop: 9, paddingBottom: 11 },
});
