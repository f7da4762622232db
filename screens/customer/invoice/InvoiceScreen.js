import { invoiceFile } from '#domain/billing/invoiceFile';
import EmptyState from '../../../components/EmptyState';
import Loaded from '../../../components/Loaded';
import NotInWallet, { isDenied } from '../../../components/NotInWallet';
import { BLANK_PAGE } from '../../../components/PdfPages';
import { useInvoice, useInvoicePdf } from '../../../hooks/useInvoices';
import TaxDocumentPage from './TaxDocumentPage';

const TITLE = 'Tax invoice';

const renderBeingMade = () => (
  <EmptyState
    icon="hourglass-outline"
    title="We're making your PDF"
    message="It will appear here by itself, usually within a minute."
  />
);

export default function InvoiceScreen({ route }) {
  const record = useInvoice(route.params.invoiceId);
  const invoice = record.data;
  const pdf = useInvoicePdf(invoice);
  if (isDenied(record)) return <NotInWallet title={TITLE} what="invoice" />;

  return (
    <TaxDocumentPage title={TITLE} record={invoice} base64={pdf.data?.base64} fileOf={invoiceFile}>
      <Loaded queries={[invoice?.pdfAt ? pdf : record]} skeleton={BLANK_PAGE}>
        {renderBeingMade}
      </Loaded>
    </TaxDocumentPage>
  );
}
