import { useState } from 'react';
import EmptyState from '../../../components/EmptyState';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import SkeletonForm from '../../../components/SkeletonForm';
import { useMenuDays, useMenuItems } from '../../../hooks/useMenu';
import { useToday } from '../../../hooks/useNow';
import { useClosedDays } from '../../../hooks/useSlots';
import DishForm from './dishForm/DishForm';

/** Edits `itemId`, or adds a dish, which the route may start off with a `type` and a `date`. */
export default function DishFormScreen({ navigation, route }) {
  const { itemId, ...start } = route.params ?? {};
  const today = useToday();
  const queries = [useMenuItems(), useMenuDays(), useClosedDays()];
  const [items, menuDays, closedDays] = queries.map(({ data }) => data);

  // The form outlives its dish, so that deleting it doesn't flash "gone" on the way out.
  const listed = items?.find(({ id }) => id === itemId);
  const [item, setItem] = useState(listed);
  if (listed && listed !== item) setItem(listed);

  if (items && menuDays && closedDays && (item || !itemId)) {
    const menu = { today, items, menuDays, closedDays };
    return <DishForm menu={menu} item={item} start={start} />;
  }
  return (
    <Screen title={itemId ? 'Edit dish' : 'New dish'}>
      <Loaded queries={queries} skeleton={<SkeletonForm previewHeight={292} />}>
        {() => (
          <EmptyState
            icon="restaurant-outline"
            title="This dish is gone"
            message="Someone on the kitchen's staff has deleted it."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
