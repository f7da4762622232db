import { useNavigation } from '@react-navigation/native';
import { bookedClashes } from '#domain/menu/clashes';
import { namedDate } from '#domain/wording';
import Icon from '../../../components/Icon';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useProfile } from '../../../hooks/useProfile';
import DayDishes from './DayDishes';

export default function MenuDay({ day: { date, closed, dishes, deliveries }, today, filters }) {
  const navigation = useNavigation();
  const profile = useProfile();

  return (
    <Section title={namedDate(date, today, ' · ')}>
      {closed ? (
        <ListCard>
          <ListRow icon="moon-outline" title="Kitchen closed" detail={closed.reason} />
        </ListCard>
      ) : (
        <DayDishes
          date={date}
          dishes={dishes}
          deliveries={deliveries}
          profile={profile}
          filters={filters}
        />
      )}
      {bookedClashes(deliveries, profile).map(({ id, dish, clash }) => (
        <ListCard key={id} tone="warning">
          <ListRow
            leading={<Icon name="alert-circle" size={22} color="warning" />}
            title={`You've booked ${dish.name}`}
            detail={`${clash}. Check this order.`}
            onPress={() => navigation.navigate('Order', { deliveryId: id })}
          />
        </ListCard>
      ))}
    </Section>
  );
}
