import { useNavigation } from '@react-navigation/native';
import { shortDate } from '#domain/wording';
import EmptyState from '../../../components/EmptyState';
import Notice from '../../../components/Notice';

/** A week of `days` that has no dishes yet. Its closed days are still announced. */
export default function MenuComingSoon({ days }) {
  const navigation = useNavigation();
  const closedDays = days.filter(({ closed }) => closed);
  return (
    <>
      {closedDays.map(({ date, closed }) => (
        <Notice key={date} icon="moon" message={`Closed on ${shortDate(date)}: ${closed.reason}`} />
      ))}
      <EmptyState
        icon="restaurant-outline"
        tone="salad"
        title="Menu coming soon"
        message="You can book already. Your bowls will follow the menu once it's out."
        action={{
          label: 'Open schedule',
          kind: 'soft',
          onPress: () => navigation.navigate('Schedule'),
        }}
      />
    </>
  );
}
