import { servingDatesOf } from '#domain/menu/menu';
import EmptyState from '../../../components/EmptyState';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import { useMenuDays, useMenuItems } from '../../../hooks/useMenu';
import { useToday } from '../../../hooks/useNow';
import { useClosedDays } from '../../../hooks/useSlots';
import DishPage from './DishPage';
import DishSkeleton from './DishSkeleton';

export default function DishScreen({ navigation, route }) {
  const { itemId, date } = route.params;
  const today = useToday();
  const queries = [useMenuItems(), useMenuDays(), useClosedDays()];
  const [items, menuDays, closedDays] = queries.map(({ data }) => data);
  const item = items?.find(({ id }) => id === itemId);

  if (item && menuDays && closedDays) {
    const dates = servingDatesOf(item, { menuDays, closedDays }, today);
    return <DishPage item={item} dates={dates} wantedDate={date} />;
  }
  return (
    <Screen title="Dish">
      <Loaded queries={queries} skeleton={<DishSkeleton />}>
        {() => (
          <EmptyState
            icon="restaurant-outline"
            title="No longer on the menu"
            message="The kitchen has stopped making this dish."
            action={{
              label: 'See the menu',
              onPress: () => navigation.popTo('Tabs', { screen: 'Menu' }),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
