import { StyleSheet } from 'react-native';
import { getClosedMessage } from '#domain/catalog/closedDays';
import { counted, firstNameOf } from '#domain/wording';
import Badge from '../../components/Badge';
import BowlBanner from '../../components/BowlBanner';
import Card from '../../components/Card';
import Meter from '../../components/Meter';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useToday } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useProfile';
import { useClosedDays } from '../../hooks/useSlots';
import { GUTTER } from '../../utils/theme';

const WAITING = {
  icon: 'bicycle',
  greeting: 'Hello',
  title: 'No drops yet',
  line: 'They appear here as the kitchen gives them to you.',
};
const CLOSED = { icon: 'sunny', greeting: 'Hello', title: 'No drops' };
const FINISHED = {
  icon: 'checkmark-done',
  greeting: 'Thanks',
  title: 'All done',
  line: 'Ride back safely.',
};

/** A rider's day with nothing to carry: before the first drop, or after the last. */
export default function DayAtRest({ tally }) {
  const name = firstNameOf(useProfile().name);
  const { delivered = 0, failed = 0 } = tally ?? {};
  const ended = delivered + failed;
  const closedMessage = getClosedMessage(useToday(), useClosedDays().data);
  const emptyState = closedMessage ? { ...CLOSED, line: closedMessage } : WAITING;
  const { icon, greeting, title, line } = ended ? FINISHED : emptyState;
  return (
    <Card flush>
      <BowlBanner type={ended ? 'salad' : 'fruit'}>
        <Badge raised tone={ended ? 'salad' : 'fruit'} icon={icon} label={`${greeting}, ${name}`} />
        <Text type="display" role="heading" aria-level={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text type="smallStrong">{line}</Text>
      </BowlBanner>
      {ended > 0 && (
        <Stack gap={8} style={styles.tally}>
          <Text type="heading">
            {counted(delivered, 'drop')} delivered today{failed > 0 && `, ${failed} failed`}
          </Text>
          <Meter share={delivered / ended} height={8} color="salad" track="danger" />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tally: { padding: GUTTER },
});
