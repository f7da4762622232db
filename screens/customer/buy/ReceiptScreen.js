import { scheduleOf } from '#domain/booking/book';
import { dateOf } from '#domain/calendar';
import { moment } from '#domain/wording';
import EmptyState from '../../../components/EmptyState';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Loaded from '../../../components/Loaded';
import NotInWallet, { isDenied } from '../../../components/NotInWallet';
import Screen from '../../../components/Screen';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { usePayment } from '../../../hooks/usePayments';
import { useSchedules } from '../../../hooks/useSchedules';
import Celebration from './Celebration';
import PassSummary from './PassSummary';
import PriceLines from './PriceLines';
import ReceiptActions from './ReceiptActions';
import ReceiptSkeleton from './ReceiptSkeleton';

export default function ReceiptScreen({ navigation, route }) {
  const order = usePayment(route.params.orderId);
  const schedules = useSchedules();
  const now = useNow();
  if (isDenied(order)) return <NotInWallet title="Receipt" what="receipt" />;

  const payment = schedules.data && order.data?.status === 'paid' ? order.data : null;
  const type = payment?.product.type;
  const scheduleRuns = payment && scheduleOf({ schedules: schedules.data }, type)?.active;

  const renderPaid = () => (
    <>
      <Stack gap={4} style={{ marginBottom: 6 }}>
        <Celebration />
        <Text type="display" role="heading" aria-level={2} align="center">
          Your pass is ready
        </Text>
        <Text color="soft" align="center">
          {scheduleRuns
            ? 'Your schedule carries on with it.'
            : "Pick your days, and we'll do the rest."}
        </Text>
      </Stack>
      <PassSummary product={payment.product} boughtOn={dateOf(payment.paidAt)} />
      <PriceLines product={payment.product} quote={payment} totalLabel="Paid" />
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title="GST invoice"
          detail="View, download or share"
          onPress={() => navigation.navigate('Invoice', { invoiceId: payment.invoiceId })}
        />
      </ListCard>
    </>
  );

  const renderUnpaid = () => (
    <EmptyState
      icon="time-outline"
      tone="warning"
      title="This order isn't paid"
      message="If the money reaches us, your pass will appear here by itself."
    />
  );

  return (
    <Screen
      title="Receipt"
      subtitle={payment && moment(payment.paidAt, now)}
      footer={payment && <ReceiptActions type={type} scheduleRuns={scheduleRuns} />}
    >
      <Loaded queries={[order, schedules]} skeleton={<ReceiptSkeleton />}>
        {payment ? renderPaid : renderUnpaid}
      </Loaded>
    </Screen>
  );
}
