import { StyleSheet } from 'react-native';
import { slotCutoffInWords } from '#domain/catalog/slots';
import { counted, timeRange } from '#domain/wording';
import Card from '../../../components/Card';
import EmblemBanner from '../../../components/EmblemBanner';
import IconLine from '../../../components/IconLine';
import Skeleton from '../../../components/Skeleton';
import Stack from '../../../components/Stack';
import LoadGrid from './LoadGrid';
import { useComingLoads } from './useComingLoads';

function getTimeOfDayStyle(time) {
  if (time < '11:30') return { icon: 'partly-sunny', tone: 'good' };
  return time < '15:30' ? { icon: 'sunny', tone: 'warning' } : { icon: 'cafe', tone: 'fruit' };
}

/** A card of a slot's terms and, once it is saved, each coming day's load. `children` go at its foot. */
export default function SlotSummary({ slot, testID, children }) {
  const loadsOf = useComingLoads();
  return (
    <Card flush testID={testID}>
      <EmblemBanner
        {...getTimeOfDayStyle(slot.start)}
        label={slot.label}
        value={timeRange(slot)}
        detail={`Up to ${counted(slot.capacity, 'drop')} a day`}
      />
      <Stack style={styles.body}>
        {slot.id &&
          (loadsOf ? (
            <LoadGrid loads={loadsOf(slot)} capacity={slot.capacity} />
          ) : (
            <Skeleton height={123} />
          ))}
        <IconLine
          icon="lock-closed-outline"
          color="link"
          text={`Changes close at ${slotCutoffInWords(slot)}`}
        />
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 10, paddingVertical: 12 },
});
