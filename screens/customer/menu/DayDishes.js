import { useNavigation } from '@react-navigation/native';
import { clashOf } from '#domain/menu/clashes';
import { bookingMarks } from '#domain/menu/menu';
import { mismatchOf } from '#domain/menu/menuFilters';
import BowlPair from '../../../components/BowlPair';
import ChefsPickCard from './ChefsPickCard';
import DishCard from './DishCard';

export default function DayDishes({ date, dishes, deliveries, profile, filters }) {
  const navigation = useNavigation();
  const marks = bookingMarks(deliveries);

  function renderCard(type) {
    const item = dishes.find((dish) => dish.type === type);
    const booking = marks.find((mark) => mark.type === type)?.label;
    if (!item) return <ChefsPickCard type={type} booking={booking} />;
    return (
      <DishCard
        item={item}
        booking={booking}
        clash={clashOf(item, profile)}
        mismatch={mismatchOf(item, filters)}
        onPress={() => navigation.navigate('Dish', { itemId: item.id, date })}
      />
    );
  }

  return <BowlPair cardOf={renderCard} />;
}
