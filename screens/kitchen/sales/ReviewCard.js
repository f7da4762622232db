import { ActivityIndicator, StyleSheet } from 'react-native';
import { spentFrom } from '#domain/booking/book';
import { counted, moment, rupees } from '#domain/wording';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import EmblemBanner from '../../../components/EmblemBanner';
import ListRow from '../../../components/ListRow';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useConfirm } from '../../../context/OverlayContext';
import { useTheme } from '../../../context/ThemeContext';
import { useCustomer } from '../../../hooks/useCustomers';
import { useNow } from '../../../hooks/useNow';
import { useOnline } from '../../../hooks/useOnline';
import { useSettleReview } from '../../../hooks/useSales';
import { problemOf } from '../../../utils/problem';
import { GUTTER } from '../../../utils/theme';
import PayerRow from './PayerRow';
import { reviewInWords } from './reviewWords';

export default function ReviewCard({ payment, onVoid }) {
  const { id: paymentId, userId: customerId, passId, gatewayOrderId, createdAt } = payment;
  const { colors } = useTheme();
  const now = useNow();
  const confirm = useConfirm();
  const settle = useSettleReview();
  const disabled = !useOnline() || settle.pending;
  const customer = useCustomer(customerId);
  const { contact, passes, unfinished: deliveries } = customer.data ?? {};
  const pass = passes?.find(({ id }) => id === passId);
  const spent = pass && spentFrom(pass, deliveries, now);
  const isRemoved = customer.isError && problemOf(customer.error).reason === 'not-found';
  const { title, story, ways } = reviewInWords(payment, isRemoved);

  async function settleAs({ settledAs, row, question }) {
    if (await confirm({ ...question, icon: row.icon })) settle.run({ paymentId, settledAs });
  }

  return (
    <Card flush testID="payment-review">
      <EmblemBanner
        tone="warning"
        icon="card"
        label={title}
        value={rupees(payment.receivedPaise ?? payment.amountPaise)}
        detail={moment(createdAt, now)}
      />
      <Stack gap={0} style={styles.body}>
        <PayerRow customerId={customerId} customer={customer} isRemoved={isRemoved} />
        <Text>{story}</Text>
        <Text type="small" color="soft" selectable style={styles.reference}>
          At your provider: {gatewayOrderId}
        </Text>
        <Divider />
        {/* Rendered before the pass loads, so that the rows below don't shift under a tap. */}
        {Boolean(passId) && !isRemoved && (
          <ListRow
            icon="arrow-undo-outline"
            tone="warning"
            title={
              spent > 0 ? 'Void it and refund' : `Void it and refund ${rupees(payment.amountPaise)}`
            }
            detail={
              spent > 0
                ? `${counted(spent, 'meal is', 'meals are')} past the cutoff`
                : 'They get a credit note'
            }
            disabled={disabled || !pass}
            onPress={() => onVoid({ pass, contact, deliveries, reason: title })}
          />
        )}
        {ways.map((way) => (
          <ListRow
            key={way.settledAs}
            {...way.row}
            disabled={disabled}
            onPress={() => settleAs(way)}
          >
            {settle.pending && settle.input.settledAs === way.settledAs && (
              <ActivityIndicator aria-label="Saving" color={colors.link} />
            )}
          </ListRow>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: GUTTER, paddingVertical: 4 },
  reference: { marginTop: 4, marginBottom: 12 },
});
