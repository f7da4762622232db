import { StyleSheet } from 'react-native';
import { STAR_NAMES } from '#domain/support/feedback';
import { counted } from '#domain/wording';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useOnline } from '../../../hooks/useOnline';
import { useRateDelivery } from '../../../hooks/useRatings';

export default function RatingCard({ delivery }) {
  const rate = useRateDelivery();
  const online = useOnline();
  const given = (rate.pending ? rate.input.stars : delivery.rating) ?? 0;
  const prompt = online ? 'Your rating helps us plan the menu' : 'Rating needs a connection';
  const thanks = `${STAR_NAMES[given - 1]} · ${rate.pending ? 'Saving…' : 'Thank you'}`;

  return (
    <Card gap={2} style={styles.card}>
      <Text type="heading" role="heading" aria-level={2} align="center">
        How was your bowl?
      </Text>
      <Row role="radiogroup" aria-label="Your rating" gap={2}>
        {STAR_NAMES.map((name, i) => (
          <Touchable
            key={name}
            haptic
            role="radio"
            aria-label={`${counted(i + 1, 'star')}, ${name}`}
            aria-checked={given === i + 1}
            disabled={!online || rate.pending}
            onPress={() => rate.run({ deliveryId: delivery.id, stars: i + 1 })}
            style={styles.star}
          >
            <Icon
              name={i < given ? 'star' : 'star-outline'}
              size={34}
              color={i < given ? 'fat' : 'hint'}
            />
          </Touchable>
        ))}
      </Row>
      <Text type={given ? 'smallStrong' : 'small'} color="soft" align="center" aria-live="polite">
        {given ? thanks : prompt}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  star: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
});
