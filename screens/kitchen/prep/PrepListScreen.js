import { useEffect, useRef } from 'react';
import { addDays, dateOf } from '#domain/calendar';
import { workingDayFrom } from '#domain/fulfilment/prep';
import { namedDate, shortDate } from '#domain/wording';
import EmptyState from '../../../components/EmptyState';
import ListScreen from '../../../components/ListScreen';
import { useNow } from '../../../hooks/useNow';
import AreaRow from './AreaRow';
import BuildingRow from './BuildingRow';
import CancelSheet from './CancelSheet';
import DayControls from './DayControls';
import DayOverview from './DayOverview';
import EndSheet from './EndSheet';
import OrderRow from './OrderRow';
import OrderSheet from './OrderSheet';
import OutcomeSheet from './OutcomeSheet';
import PrepListSkeleton from './PrepListSkeleton';
import RiderSheet from './RiderSheet';
import SlotRow from './SlotRow';
import { useOrderWork } from './useOrderWork';
import { usePrepView } from './usePrepView';
import WorkBar, { RoomForWorkBar } from './WorkBar';

const ROWS = { slot: SlotRow, area: AreaRow, building: BuildingRow, order: OrderRow };
const SHEETS = {
  order: OrderSheet,
  riders: RiderSheet,
  end: EndSheet,
  cancel: CancelSheet,
  outcome: OutcomeSheet,
};

const kindOf = ({ kind }) => kind;

export default function PrepListScreen({ route, navigation }) {
  const now = useNow();
  const view = usePrepView(route.params);
  const work = useOrderWork(view.clearTicks);
  const list = useRef(null);
  const { date, day, slotId, filter } = view;
  const hasOrders = day.data?.length > 0;
  const OpenSheet = SHEETS[work.sheet?.kind];

  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [date, slotId]);

  function renderRow({ item }) {
    const Line = ROWS[item.kind];
    return <Line row={item} view={view} work={work} />;
  }

  const nextDay = workingDayFrom(addDays(date, 1));
  const empty = hasOrders ? (
    <EmptyState
      icon="checkmark-done"
      tone="good"
      title="None left here"
      message={`No order is under “${filter.label}” now.`}
      action={{ label: 'Show all', onPress: () => navigation.setParams({ show: undefined }) }}
    />
  ) : (
    <EmptyState
      icon="clipboard-outline"
      title="Nothing to prepare"
      message={`No bowls are booked for ${shortDate(date)}.`}
      action={{
        label: `See ${shortDate(nextDay)}`,
        onPress: () => navigation.setParams({ date: nextDay, slotId: undefined, show: undefined }),
      }}
    />
  );

  return (
    <>
      <ListScreen
        title="Prep list"
        subtitle={namedDate(date, dateOf(now))}
        aside={<DayControls date={date} slotId={slotId} canPrint={hasOrders} />}
        queries={[day]}
        skeleton={<PrepListSkeleton />}
        empty={empty}
        list={{
          ref: list,
          data: view.rows,
          renderItem: renderRow,
          getItemType: kindOf,
          ItemSeparatorComponent: null,
          ListHeaderComponent: hasOrders ? <DayOverview view={view} now={now} /> : null,
          ListFooterComponent: view.workable.length ? RoomForWorkBar : null,
        }}
      />
      {view.workable.length > 0 && <WorkBar view={view} work={work} now={now} />}
      {OpenSheet && <OpenSheet {...work.sheet} day={day.data ?? []} work={work} />}
    </>
  );
}
