import { invoiceFile } from '#domain/invoiceFile';
import EmptyState from '../../../components/EmptyState';
import FileButtons from '../../../components/FileButtons';
import Loaded from '../../../components/Loaded';
import NotInWallet, { isDenied } from '../../../components/NotInWallet';
import PdfPages, { BLANK_PAGE } from '../../../components/PdfPages';
import Screen from '../../../components/Screen';
import ScreenFrame from '../../../components/ScreenFrame';
import { useInvoice, useInvoicePdf } from '../../../hooks/useInvoices';
import InvoiceSummary from './InvoiceSummary';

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
  const base64 = pdf.data?.base64;
  if (isDenied(record)) return <NotInWallet title={TITLE} what="invoice" />;

  const frame = {
    title: TITLE,
    subtitle: invoice?.number,
    pinned: invoice && <InvoiceSummary invoice={invoice} />,
    footer: <FileButtons disabled={!base64} getFile={() => invoiceFile(invoice, base64)} />,
  };
  return base64 ? (
    <ScreenFrame {...frame}>
      <PdfPages key={invoice.id} base64={base64} label={`${TITLE} ${invoice.number}`} />
    </ScreenFrame>
  ) : (
    <Screen {...frame}>
      <Loaded queries={[invoice?.pdfAt ? pdf : record]} skeleton={BLANK_PAGE}>
        {renderBeingMade}
      </Loaded>
    </Screen>
  );
}
