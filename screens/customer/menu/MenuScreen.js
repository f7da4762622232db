import { useRef, useState } from 'react';
import { addDays, weekOf } from '#domain/calendar';
import { menuOn } from '#domain/menu/menu';
import ChipGroup from '../../../components/ChipGroup';
import Loaded from '../../../components/Loaded';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { useCurrentDeliveries } from '../../../hooks/useDeliveries';
import { useMenuDays, useMenuItems } from '../../../hooks/useMenu';
import { useToday } from '../../../hooks/useNow';
import { useClosedDays } from '../../../hooks/useSlots';
import { MAX_HEADER_FONT_SCALE } from '../../../utils/fontScale';
import FilterBar from './FilterBar';
import MenuSkeleton from './MenuSkeleton';
import MenuWeek from './MenuWeek';

const WEEKS = [
  { value: 0, label: 'This week' },
  { value: 1, label: 'Next week' },
];

export default function MenuScreen() {
  const today = useToday();
  const queries = [useMenuDays(), useMenuItems(), useClosedDays(), useCurrentDeliveries()];
  const [{ weeksAhead, filters }, setView] = useState({ weeksAhead: 0, filters: [] });
  const dates = weekOf(addDays(today, 7 * weeksAhead));
  const scroller = useRef(null);

  function changeView(change) {
    scroller.current.scrollTo({ y: 0, animated: false });
    setView((view) => ({ ...view, ...change }));
  }

  return (
    <Screen
      scrollRef={scroller}
      header={
        <Row justify="space-between" gap={6} wrap>
          <Text
            type="display"
            role="heading"
            aria-level={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            Menu
          </Text>
          <ChipGroup
            label="Week"
            options={WEEKS}
            value={weeksAhead}
            onChange={(week) => week !== weeksAhead && changeView({ weeksAhead: week })}
          />
        </Row>
      }
      pinned={<FilterBar chosen={filters} onChange={(chosen) => changeView({ filters: chosen })} />}
    >
      <Loaded queries={queries} skeleton={<MenuSkeleton />}>
        {(menuDays, items, closedDays, deliveries) => (
          <MenuWeek
            key={dates[0]}
            days={dates.map((date) => menuOn(date, { menuDays, items, closedDays, deliveries }))}
            today={today}
            filters={filters}
            onClearFilters={() => changeView({ filters: [] })}
            onNextWeek={weeksAhead === 0 ? () => changeView({ weeksAhead: 1 }) : null}
          />
        )}
      </Loaded>
    </Screen>
  );
}
