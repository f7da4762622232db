import { useEffect, useRef } from 'react';
import { isDate, laterOf, mondayOf } from '#domain/calendar';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import SkeletonCards from '../../../components/SkeletonCards';
import { useMenuDays, useMenuItems } from '../../../hooks/useMenu';
import { useToday } from '../../../hooks/useNow';
import { useClosedDays } from '../../../hooks/useSlots';
import DishList from './dishes/DishList';
import FactList from './facts/FactList';
import PlannerSkeleton from './planner/PlannerSkeleton';
import WeekPlanner from './planner/WeekPlanner';

const PARTS = [
  { value: 'planner', label: 'Planner' },
  { value: 'dishes', label: 'Dishes' },
  { value: 'facts', label: 'Fruit facts' },
];

/** A `date` in the route opens the planner on its week, whichever part was last in view. */
export default function MenuEditorScreen({ navigation, route }) {
  const today = useToday();
  const queries = [useMenuItems(), useMenuDays(), useClosedDays()];
  const { date, week, part: lastPart = 'planner' } = route.params ?? {};
  const part = date ? 'planner' : lastPart;
  const monday = mondayOf(laterOf([date, week].find(isDate) ?? today, today));
  const show = (view) => navigation.setParams({ date: undefined, part, week: monday, ...view });

  const scroller = useRef(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [part, monday]);

  function renderPart(items, menuDays, closedDays) {
    const menu = { today, items, menuDays, closedDays };
    if (part === 'facts') return <FactList items={items} />;
    if (part === 'dishes') return <DishList menu={menu} />;
    return <WeekPlanner menu={menu} monday={monday} onWeek={(other) => show({ week: other })} />;
  }

  return (
    <Screen
      title="Menu"
      scrollRef={scroller}
      aside={
        <Button
          compact
          kind="outline"
          icon="add"
          label="New dish"
          onPress={() => navigation.navigate('DishForm')}
        />
      }
      pinned={
        <ChipGroup
          fill
          label="Show"
          options={PARTS}
          value={part}
          onChange={(other) => show({ part: other })}
        />
      }
    >
      <Loaded
        queries={queries}
        skeleton={part === 'planner' ? <PlannerSkeleton /> : <SkeletonCards />}
      >
        {renderPart}
      </Loaded>
    </Screen>
  );
}
