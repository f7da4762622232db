import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { bookedClashes, clashOf } from '#domain/clashes';
import { bookingMarks } from '#domain/menu';
import { mismatchOf } from '#domain/menuFilters';
import { namedDate } from '#domain/wording';
import Badge from '../../../components/Badge';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { useToday } from '../../../hooks/useNow';
import { useProfile } from '../../../hooks/useProfile';
import DishCard from './DishCard';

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
      {dishes.length > 0 ? (
        <Row align="stretch">
          {dishes.map((item) => (
            <DishCard
              key={item.id}
              item={item}
              clash={clashOf(item, profile)}
              mismatch={mismatchOf(item, filters)}
              onPress={() => navigation.navigate('Dish', { itemId: item.id, date })}
            />
          ))}
          {dishes.length === 1 && <View style={{ flex: 1 }} />}
        </Row>
      ) : (
        <ListCard>
          {closed ? (
            <ListRow icon="moon-outline" title="Kitchen closed" detail={closed.reason} />
          ) : (
            <ListRow icon="restaurant-outline" title="Chef's pick" detail="Not decided yet" />
          )}
        </ListCard>
      )}
      {bookedClashes(deliveries, profile).map(({ id, dish, clash }) => (
        <ListCard key={id} tone="warning">
          <ListRow
            icon="alert-circle"
            tone="warning"
            title={`You've booked ${dish.name}`}
            detail={`${clash}. Check this order.`}
            onPress={() => navigation.navigate('Order', { deliveryId: id })}
          />
        </ListCard>
      ))}
    </Section>
  );
}
