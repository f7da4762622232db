import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BOWL_TYPES } from '#domain/bowls';
import { clashOf } from '#domain/clashes';
import { mismatchOf } from '#domain/menuFilters';
import Row from '../../../components/Row';
import { useProfile } from '../../../hooks/useProfile';
import ChefsPickCard from './ChefsPickCard';
import DishCard from './DishCard';

// Past this text size a long word no longer fits half the screen.
const LARGE_TEXT = 1.3;

/** A day's salad and fruit bowl, side by side. */
export default function DayDishes({ date, dishes, filters }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const stacked = useWindowDimensions().fontScale > LARGE_TEXT;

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

  return (
    <Row align="stretch" wrap={stacked}>
      {BOWL_TYPES.map((type) => (
        <View key={type} style={stacked ? styles.whole : styles.half}>
          {cardOf(type)}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  whole: { width: '100%' },
});
