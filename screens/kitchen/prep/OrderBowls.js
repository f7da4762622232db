import { bowlsInWords } from '#domain/booking/planWords';
import { creditFateInWords } from '#domain/booking/words';
import { dishNameOf } from '#domain/bowls';
import { containsInWords } from '#domain/menu/clashes';
import { FAIL_REASONS } from '#domain/fulfilment/failReasons';
import { DELIVERED_TO, timeFieldOf } from '#domain/fulfilment/statusPath';
import { moment } from '#domain/wording';
import BowlPicture from '../../../components/BowlPicture';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';

const joined = (parts) => parts.filter(Boolean).join(' · ');

/** What an order holds, where it stands, and how it ended. */
export default function OrderBowls({ order }) {
  const { type, qty, dish, status, statusTimes, isExtra } = order;
  const now = useNow();
  const allergens = dish?.allergens.length > 0 && containsInWords(dish.allergens);
  const ending = FAIL_REASONS[order.failReason]?.label ?? DELIVERED_TO[order.deliveredTo]?.told;
  return (
    <>
      <Card tone={type}>
        <Row gap={14}>
          <BowlPicture type={type} photoUrl={dish?.photoUrl} size={80} />
          <Stack gap={3} align="flex-start" grow>
            <StatusBadge raised status={status} />
            <Text type="heading">{dishNameOf(order)}</Text>
            <Text type="small" color="soft">
              {joined([bowlsInWords(qty, type), isExtra && 'Extra', allergens])}
            </Text>
          </Stack>
        </Row>
      </Card>
      {ending && (
        <Notice
          tone={status === 'failed' ? 'warning' : 'good'}
          title={ending}
          message={joined([
            moment(statusTimes[timeFieldOf(status)], now),
            creditFateInWords(order),
          ])}
        />
      )}
    </>
  );
}
