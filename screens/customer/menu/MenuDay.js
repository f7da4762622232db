import { useNavigation } from '@react-navigation/native';
import { bookedClashes } from '#domain/menu/clashes';
import { bookingMarks } from '#domain/menu/menu';
import { namedDate } from '#domain/wording';
import Badge from '../../../components/Badge';
import Icon from '../../../components/Icon';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { useToday } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';
import DayDishes from './DayDishes';

export default function MenuDay({ day: { date, closed, dishes, deliveries }, filters }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const marks = (
    <Row gap={6} wrap style={{ flexShrink: 1 }}>
      {bookingMarks(deliveries).map(({ type, label }) => (
        <Badge key={type} tone={type} label={label} />
      ))}
    </Row>
  );

  return (
    <Section title={namedDate(date, useToday(), ' · ')} aside={marks}>
      {closed ? (
        <ListCard>
          <ListRow icon="moon-outline" title="Kitchen closed" detail={closed.reason} />
        </ListCard>
      ) : (
        <DayDishes date={date} dishes={dishes} filters={filters} />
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
