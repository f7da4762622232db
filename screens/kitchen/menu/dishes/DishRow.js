import { StyleSheet } from 'react-native';
import { nutritionLine } from '#domain/nutrition';
import { counted } from '#domain/wording';
import Badge from '../../../../components/Badge';
import Card from '../../../../components/Card';
import DishPicture from '../../../../components/DishPicture';
import Row from '../../../../components/Row';
import Stack from '../../../../components/Stack';
import Text from '../../../../components/Text';

export default function DishRow({ item, rating, planned, onPress }) {
  const badges = [
    rating && {
      tone: 'warning',
      icon: 'star',
      label: `${rating.average.toFixed(1)} · ${counted(rating.count, 'rating')}`,
    },
    item.seasonal && { tone: item.type, label: 'Seasonal' },
    !item.photoUrl && { icon: 'camera-outline', label: 'No photo' },
  ].filter(Boolean);

  return (
    <Card flush onPress={onPress} style={styles.card}>
      <DishPicture item={item} style={styles.picture} plateStyle={styles.plate} />
      <Stack gap={2} grow style={styles.words}>
        <Text type="heading">{item.name}</Text>
        <Text type="small" color="soft">
          {nutritionLine(item)}
        </Text>
        <Text type="small">{planned}</Text>
        {badges.length > 0 && (
          <Row gap={6} wrap style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  picture: { width: 100, minHeight: 100 },
  plate: { width: 88 },
  words: { padding: 12, justifyContent: 'center' },
  badges: { marginTop: 4 },
});
