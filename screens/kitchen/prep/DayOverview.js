import { useNavigation } from '@react-navigation/native';
import { isOverdue } from '#domain/fulfilment/statusPath';
import { counted } from '#domain/wording';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import CountTable from './CountTable';
import StatusFilters from './StatusFilters';

/** The head of the prep list: the counts, which also pick a slot, and the status filters. */
export default function DayOverview({ view, now }) {
  const { setParams } = useNavigation();
  const { day, slotId, inSlot, filters, filter } = view;
  const overdue = inSlot.filter((order) => isOverdue(order, now)).length;

  return (
    <Stack>
      {overdue > 0 && (
        <Notice
          tone="warning"
          title={`${counted(overdue, 'drop')} never ended`}
          message="Open each to say what happened, or tick several at once."
        />
      )}
      <CountTable
        orders={day.data}
        now={now}
        slotId={slotId}
        onChoose={(chosen) => setParams({ slotId: chosen })}
      />
      <StatusFilters
        filters={filters}
        orders={inSlot}
        chosen={filter.value}
        onChoose={(show) => setParams({ show })}
      />
    </Stack>
  );
}
