import { useNavigation } from '@react-navigation/native';
import { isOnItsWay } from '#domain/fulfilment/drops';
import { relativeDate, timeRange } from '#domain/wording';
import DeliveryHero from '../../../components/DeliveryHero';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useToday } from '../../../hooks/useNow';
import LiveArrival from './LiveArrival';
import ProgressTrack from './ProgressTrack';

export default function NextDelivery({ delivery }) {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <DeliveryHero
      testID="next-delivery"
      delivery={delivery}
      track={delivery.status !== 'scheduled' && <ProgressTrack delivery={delivery} />}
      accessibilityHint="Tracks your next delivery"
      onPress={() => navigation.navigate('Order', { deliveryId: delivery.id })}
    >
      {isOnItsWay(delivery, today) ? (
        <LiveArrival delivery={delivery} />
      ) : (
        <Stack gap={0}>
          <Text type="strong">{relativeDate(delivery.date, today)}</Text>
          <Text>{timeRange(delivery.slot)}</Text>
        </Stack>
      )}
    </DeliveryHero>
  );
}
