import { useNavigation } from '@react-navigation/native';
import { dateOf } from '#domain/calendar';
import { dayAndMonth, rupees } from '#domain/wording';
import AmountRow from '../../../components/AmountRow';

export default function InvoiceLine({ record: invoice }) {
  const navigation = useNavigation();
  return (
    <AmountRow
      icon="document-text-outline"
      tone={invoice.item.type}
      title={invoice.item.name}
      detail={invoice.number}
      amount={rupees(invoice.totalPaise)}
      caption={dayAndMonth(dateOf(invoice.issuedAt))}
      note={invoice.buyer.companyName}
      onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}
    />
  );
}
