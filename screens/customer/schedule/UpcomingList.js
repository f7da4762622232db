import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { isUnfinished } from '#domain/statuses';
import Button from '../../../components/Button';
import DeliveryCard from '../../../components/DeliveryCard';
import Section from '../../../components/Section';
import { useToday } from '../../../hooks/useNow';

function UpcomingList({ deliveries, type }) {
  const navigation = useNavigation();
  const today = useToday();
  const upcoming = deliveries.filter(
    (one) =>
      one.type === type && one.date >= today && (isUnfinished(one) || one.status === 'skipped'),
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
