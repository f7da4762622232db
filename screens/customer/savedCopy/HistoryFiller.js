import { useCreditNotes } from '../../../hooks/useCreditNotes';
import { useInbox } from '../../../hooks/useInbox';
import { useInvoices } from '../../../hooks/useInvoices';
import { useLatestOrders } from '../../../hooks/useOrders';
import { useAllPasses } from '../../../hooks/usePasses';
import { usePayments } from '../../../hooks/usePayments';
import { useWhenFresh } from './useFilling';

/** Reads the first page of Orders, Wallet and the inbox into the saved copy. */
export default function HistoryFiller({ onFilled }) {
  const wallet = [useAllPasses(), usePayments(), useInvoices(), useCreditNotes()];
  useWhenFresh([useLatestOrders(), useInbox(), ...wallet], onFilled);
  return null;
}
