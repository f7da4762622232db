import { useNavigation } from '@react-navigation/native';
import { clashOf } from '#domain/menu/clashes';
import { mismatchOf } from '#domain/menu/menuFilters';
import BowlPair from '../../../components/BowlPair';
import { useProfile } from '../../../hooks/useProfile';
import ChefsPickCard from './ChefsPickCard';
import DishCard from './DishCard';

export default function DayDishes({ date, dishes, filters }) {
  const navigation = useNavigation();
  const profile = useProfile();

  function cardOf(type) {
    const item = dishes.find((dish) => dish.type === type);
    if (!item) return <ChefsPickCard type={type} />;
    return (
      <DishCard
        item={item}
        clash={clashOf(item, profile)}
        mismatch={mismatchOf(item, filters)}
        onPress={() => navigation.navigate('Dish', { itemId: item.id, date })}
      />
    );
  }

  return <BowlPair cardOf={cardOf} />;
}
