import { dateOf } from '#domain/calendar';
import { monthAndYear } from '#domain/wording';
import { groupedList } from '../../../components/groupedList';
import SkeletonCards from '../../../components/SkeletonCards';
import { useCreditNotes } from '../../../hooks/useCreditNotes';
import { useInvoices } from '../../../hooks/useInvoices';
import InvoiceLine from './InvoiceLine';

export function useInvoiceShelf() {
  const invoices = useInvoices();
  const creditNotes = useCreditNotes().data;
  return {
    queries: [invoices],
    skeleton: <SkeletonCards heights={[152, 228]} />,
    list: groupedList(invoices, ({ issuedAt }) => monthAndYear(dateOf(issuedAt)), InvoiceLine, {
      creditNotes,
    }),
    empty: {
      icon: 'document-text-outline',
      title: 'No invoices yet',
      message: 'Every pass comes with a GST invoice, ready for your expense claim.',
    },
  };
}
