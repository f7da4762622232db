import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useLivePages } from './useLivePages';
import { useLiveQuery } from './useLiveQuery';

/** The customer's invoices, newest first. */
export function useInvoices() {
  const { invoices } = useApis();
  const { uid } = useAccount();
  const watch = (count) => invoices.watchLatest(uid, count);
  return useLivePages({ queryKey: ['invoices'], watch, saved: true });
}

export function useInvoice(invoiceId) {
  const { invoices } = useApis();
  const watch = () => invoices.watchOne(invoiceId);
  return useLiveQuery({ queryKey: ['invoice', invoiceId], watch });
}

/** It waits for `pdfAt`, since a file that doesn't exist has no owner, and is denied. */
export function useInvoicePdf(invoice) {
  const { invoices } = useApis();
  return useLiveQuery({
    queryKey: ['invoicePdf', invoice?.id],
    watch: () => invoices.watchPdf(invoice.id),
    enabled: Boolean(invoice?.pdfAt),
  });
}
