import { useNavigation } from '@react-navigation/native';
import { purchaseInWords } from '#domain/billing/purchaseWords';
import { moment, rupees } from '#domain/wording';
import AmountRow from '../../../components/AmountRow';
import { useNow } from '../../../hooks/useNow';

const LOOKS = {
  paid: { caption: 'Paid', icon: 'checkmark', tone: 'good', captionColor: 'salad' },
  checking: { caption: 'Checking', icon: 'time-outline', tone: 'info', captionColor: 'link' },
  failed: { caption: 'Failed', icon: 'close', tone: 'danger', captionColor: 'danger' },
  refunded: { caption: 'Refunded', icon: 'arrow-undo-outline', tone: 'neutral' },
  mismatch: { caption: 'Wrong amount', icon: 'alert', tone: 'warning', captionColor: 'warning' },
};

export default function PurchaseLine({ record: payment }) {
  const { product, createdAt, amountPaise, passId } = payment;
  const navigation = useNavigation();
  const now = useNow();
  const { state, note } = purchaseInWords(payment, now);
  return (
    <AmountRow
      {...LOOKS[state]}
      testID="purchase"
      title={product.name}
      detail={moment(createdAt, now)}
      amount={rupees(amountPaise)}
      amountColor={state === 'paid' ? 'ink' : 'soft'}
      note={note}
      onPress={passId ? () => navigation.navigate('Pass', { passId }) : undefined}
    />
  );
}
