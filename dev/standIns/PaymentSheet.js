import { useImperativeHandle, useState } from 'react';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Logo from '../../components/Logo';
import OptionList from '../../components/OptionList';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { rupees } from '../../functions/src/domain/wording';
import DevButton from '../panel/DevButton';

const METHODS = [
  { value: 'UPI', icon: 'flash', title: 'UPI', detail: 'Approve it in any UPI app' },
  { value: 'card', icon: 'card', title: 'Card', detail: 'Credit, debit or meal card' },
  { value: 'net banking', icon: 'business', title: 'Net banking', detail: 'All major banks' },
];

/** A vendor's payment sheet. `ref.current.open(order)` resolves with how it ended. */
export default function PaymentSheet({ ref, call }) {
  const [opened, setOpened] = useState(null);
  const [method, setMethod] = useState(METHODS[0].value);
  useImperativeHandle(ref, () => ({
    open: (order) => new Promise((resolve) => setOpened({ ...order, resolve })),
  }));
  if (!opened) return null;

  function end(outcome) {
    setOpened(null);
    opened.resolve(outcome);
  }

  async function settle(outcome) {
    await call('devSettlePayment', { orderId: opened.orderId, outcome });
    end(outcome);
  }

  // As with a real vendor, the provider never hears that its sheet was closed.
  const cancel = () => end('cancelled');

  const footer = (
    <>
      <DevButton
        kind="action"
        compact={false}
        icon="lock-closed"
        label={`Pay by ${method}`}
        onRun={() => settle('paid')}
      />
      <Row gap={8}>
        <DevButton grow kind="danger" label="Fail payment" onRun={() => settle('failed')} />
        <DevButton grow kind="outline" label="Cancel" onRun={cancel} />
      </Row>
    </>
  );

  return (
    <Sheet title="Secure payment" footer={footer} onClose={cancel}>
      <Card tone="info">
        <Row gap={14}>
          <Logo size={52} />
          <Stack gap={2} align="flex-start" grow>
            <Text type="small" color="soft">
              Paying Katori
            </Text>
            <Text type="display">{rupees(opened.amountPaise)}</Text>
            <Badge tone="warning" label="Test mode: no money moves" />
          </Stack>
        </Row>
      </Card>
      <OptionList label="Pay by" options={METHODS} value={method} onChange={setMethod} />
    </Sheet>
  );
}
