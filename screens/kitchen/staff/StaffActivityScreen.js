import { dateOf } from '#domain/calendar';
import { fullDate, namedDate } from '#domain/wording';
import ActionLine from '../../../components/ActionLine';
import EmptyState from '../../../components/EmptyState';
import { groupedList } from '../../../components/groupedList';
import ListScreen from '../../../components/ListScreen';
import SkeletonList from '../../../components/SkeletonList';
import { useToday } from '../../../hooks/useNow';
import { useStaffActions } from '../../../hooks/useStaff';

export default function StaffActivityScreen() {
  const today = useToday();
  const actions = useStaffActions();

  function dayOf({ at }) {
    const date = dateOf(at);
    return date.slice(0, 4) === today.slice(0, 4) ? namedDate(date, today, ' · ') : fullDate(date);
  }

  return (
    <ListScreen
      title="Staff activity"
      subtitle="Who did what, and when"
      queries={[actions]}
      skeleton={
        <>
          <SkeletonList rowCount={3} />
          <SkeletonList rowCount={4} />
        </>
      }
      list={groupedList(actions, dayOf, ActionLine)}
      empty={
        <EmptyState
          icon="pulse"
          title="Nothing yet"
          message="Every change that an operator makes will be listed here."
        />
      }
    />
  );
}
