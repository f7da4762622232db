import { StyleSheet } from 'react-native';
import { nutritionLine } from '#domain/menu/nutrition';
import { counted } from '#domain/wording';
import Badge from '../../../../components/Badge';
import Row from '../../../../components/Row';
import Text from '../../../../components/Text';
import PictureCard from '../PictureCard';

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
    <PictureCard item={item} onPress={onPress}>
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
    </PictureCard>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: 4 },
});
