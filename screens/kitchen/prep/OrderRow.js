import { bowlsInWords } from '#domain/booking/planWords';
import { FAIL_REASONS } from '#domain/fulfilment/failReasons';
import { STATUS_NAMES } from '#domain/statuses';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { themedStyles } from '../../../context/ThemeContext';
import { RADIUS } from '../../../utils/theme';
import Tick from './Tick';

export default function OrderRow({ row: { orders, isLast }, view, work }) {
  const styles = useStyles();
  const [{ firstName, address, type, qty, status, riderName, failReason }] = orders;
  const bowls = bowlsInWords(qty, type);
  const desk = address.floorDesk || address.label;
  const note = FAIL_REASONS[failReason]?.label ?? riderName ?? 'No rider';
  const isHeldUp = status === 'packed' && !riderName;

  return (
    <Row gap={0} align="stretch" style={[styles.row, isLast && styles.last]}>
      <Tick label={`${firstName}, ${desk}`} orders={orders} view={view} />
      <Touchable
        aria-label={[firstName, bowls, desk, STATUS_NAMES[status], note].join(', ')}
        onPress={() => work.open({ kind: 'order', orders })}
        style={styles.order}
      >
        <Row gap={8}>
          <Text type="heading" numberOfLines={3} grow>
            {firstName}
            {'  '}
            <Text type="label" color={type}>
              {bowls.replace(' ', '\u00a0')}
            </Text>
          </Text>
          <StatusBadge status={status} style={styles.aside} />
        </Row>
        <Row gap={8}>
          <Text type="small" color="soft" numberOfLines={2} grow>
            {desk}
          </Text>
          {note === riderName && (
            <Icon name="bicycle" size={15} color="soft" style={styles.riderIcon} />
          )}
          <Text type="smallStrong" color={isHeldUp ? 'danger' : 'soft'} style={styles.aside}>
            {note}
          </Text>
        </Row>
      </Touchable>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  last: {
    marginBottom: 8,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  order: { flex: 1, gap: 2, paddingVertical: 10, paddingRight: 14 },
  riderIcon: { marginRight: -3 },
  aside: { maxWidth: '50%' },
}));
