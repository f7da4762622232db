import { REPORT_TOPICS } from '#domain/support/feedback';
import { counted, moment } from '#domain/wording';
import { themedStyles } from '../context/ThemeContext';
import { useNow } from '../hooks/useNow';
import { RADIUS } from '../utils/theme';
import Stack from './Stack';
import Text from './Text';

/** A problem report and its answer as two speech bubbles. The reader's own is on the right. */
export default function ReportThread({ report, forKitchen }) {
  const { topic, details, createdAt, status, reply, answeredBy, answeredAt, delivery } = report;
  const styles = useStyles();
  const now = useNow();

  const bubble = ({ fromKitchen = false, lead, words, who, at }) => (
    <Stack
      gap={2}
      style={[
        styles.bubble,
        fromKitchen === Boolean(forKitchen) ? styles.own : styles.theirs,
        fromKitchen && styles.answer,
      ]}
    >
      {lead && <Text type="heading">{lead}</Text>}
      {Boolean(words) && <Text>{words}</Text>}
      <Text type="small" color="soft">
        {who} · {moment(at, now)}
      </Text>
    </Stack>
  );

  return (
    <Stack gap={8}>
      {bubble({
        lead: REPORT_TOPICS[topic],
        words: details,
        who: forKitchen ? report.firstName : 'You',
        at: createdAt,
      })}
      {status !== 'open' &&
        bubble({
          fromKitchen: true,
          lead: status === 'made_good' && `${counted(delivery.qty, 'credit')} made good`,
          words: reply,
          who: answeredBy,
          at: answeredAt,
        })}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tint,
  },
  theirs: { marginRight: 24, borderBottomLeftRadius: 4 },
  own: { marginLeft: 24, borderBottomRightRadius: 4 },
  answer: { backgroundColor: colors.saladTint },
}));
