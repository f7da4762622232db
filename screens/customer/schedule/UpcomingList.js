import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { isPast } from '#domain/fulfilment/orders';
import Button from '../../../components/Button';
import DeliveryCard from '../../../components/DeliveryCard';
import Section from '../../../components/Section';
import { useNow } from '../../../hooks/useNow';

function UpcomingList({ deliveries, type }) {
  const navigation = useNavigation();
  const now = useNow();
  const upcoming = deliveries.filter(
    (delivery) =>
      delivery.type === type && delivery.status !== 'cancelled' && !isPast(delivery, now),
  );
  if (!upcoming.length) return null;

  const addExtra = () => navigation.navigate('AddExtra', { type });
  return (
    <Section
      title="Upcoming"
      aside={<Button compact kind="quiet" icon="add" label="Add extra" onPress={addExtra} />}
    >
      {upcoming.map((delivery) => (
        <DeliveryCard key={delivery.id} delivery={delivery} />
      ))}
    </Section>
  );
}

// A tap on the form above should not draw a fortnight of cards again.
export default memo(UpcomingList);
