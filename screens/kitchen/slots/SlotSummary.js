import { slotCutoffInWords } from '#domain/catalog/slots';
import { counted, timeRange } from '#domain/wording';
import IconDisc from '../../../components/IconDisc';
import IconLine from '../../../components/IconLine';
import Row from '../../../components/Row';
import Skeleton from '../../../components/Skeleton';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import LoadGrid from './LoadGrid';
import { useComingLoads } from './useComingLoads';

function skyAt(time) {
  if (time < '11:30') return { name: 'partly-sunny', tone: 'info' };
  return time < '15:30' ? { name: 'sunny', tone: 'warning' } : { name: 'cafe', tone: 'fruit' };
}

/** A slot's terms and, once it has been saved, how full each coming day is. */
export default function SlotSummary({ slot }) {
  const loadsOf = useComingLoads();
  return (
    <>
      <Row gap={12}>
        <IconDisc {...skyAt(slot.start)} />
        <Stack gap={0} grow>
          <Text type="title">{timeRange(slot)}</Text>
          <Text type="small" color="soft">
            {slot.label} · up to {counted(slot.capacity, 'drop')} a day
          </Text>
        </Stack>
      </Row>
      {slot.id &&
        (loadsOf ? (
          <LoadGrid loads={loadsOf(slot)} capacity={slot.capacity} />
        ) : (
          <Skeleton height={124} />
        ))}
      <IconLine
        icon="lock-closed-outline"
        color="link"
        text={`Changes close at ${slotCutoffInWords(slot)}`}
      />
    </>
  );
}
