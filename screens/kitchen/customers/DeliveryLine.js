import { StyleSheet, View } from 'react-native';
import { addressInWords } from '#domain/accounts/address';
import { holdsPlace } from '#domain/booking/book';
import { bowlsInWords } from '#domain/booking/planWords';
import { dishNameOf } from '#domain/bowls';
import { FAIL_REASONS } from '#domain/fulfilment/failReasons';
import { wasDue } from '#domain/support/feedback';
import { counted, shortDate } from '#domain/wording';
import Badge from '../../../components/Badge';
import BowlPicture from '../../../components/BowlPicture';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';

export default function DeliveryLine({ record: delivery, onMakeGood }) {
  const { type, date, slot, dish, qty, status, address, failReason, rating, madeGoodAt } = delivery;
  const canMakeGood = wasDue(delivery, useNow()) && !madeGoodAt;
  return (
    <Row align="flex-start" style={styles.line}>
      <View style={!holdsPlace(delivery) && styles.faded}>
        <BowlPicture type={type} photoUrl={dish?.photoUrl} size={52} />
      </View>
      <Stack gap={2} grow>
        <Text type="heading">
          {shortDate(date)} · {slot.label}
        </Text>
        <Text type="small">
          {dishNameOf(delivery)} · {bowlsInWords(qty, type)}
        </Text>
        <Text type="small" color="soft">
          {addressInWords(address)}
        </Text>
        <Row gap={4} wrap style={styles.badges}>
          <StatusBadge status={status} />
          {Boolean(failReason) && <Badge tone="neutral" label={FAIL_REASONS[failReason].label} />}
          {Boolean(rating) && <Badge tone="warning" icon="star" label={counted(rating, 'star')} />}
          {Boolean(madeGoodAt) && <Badge icon="gift-outline" label="Made good" />}
          {canMakeGood && (
            <Button
              compact
              kind="quiet"
              label="Make good"
              aria-label={`Make good ${bowlsInWords(qty, type)} of ${shortDate(date)}`}
              onPress={() => onMakeGood(delivery)}
              style={styles.amend}
            />
          )}
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 10 },
  faded: { opacity: 0.4 },
  amend: { marginLeft: 'auto', marginRight: -9, marginVertical: -10 },
  badges: { marginTop: 2 },
});
