import { useNavigation } from '@react-navigation/native';
import { dateOf } from '#domain/calendar';
import { dayAndMonth, rupees } from '#domain/wording';
import AmountRow from '../../../components/AmountRow';
import CreditNoteLine from '../../../components/CreditNoteLine';

/** An invoice, with the credit note that reverses it just below. */
export default function InvoiceLine({ record: invoice, creditNotes }) {
  const creditNote = creditNotes?.find(({ id }) => id === invoice.id);
  const navigation = useNavigation();
  return (
    <>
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
      {creditNote && <CreditNoteLine creditNote={creditNote} />}
    </>
  );
}
