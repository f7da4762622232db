import FileButtons from '../../../components/FileButtons';
import PdfPages from '../../../components/PdfPages';
import Screen from '../../../components/Screen';
import ScreenFrame from '../../../components/ScreenFrame';
import InvoiceSummary from './InvoiceSummary';

/** An invoice or a credit note, to read, save or share. `children` stand in until its PDF is here. */
export default function TaxDocumentPage({ title, record, base64, fileOf, children }) {
  const frame = {
    title,
    subtitle: record?.number,
    pinned: record && <InvoiceSummary invoice={record} />,
    footer: <FileButtons disabled={!base64} getFile={() => fileOf(record, base64)} />,
  };
  return base64 ? (
    <ScreenFrame {...frame}>
      <PdfPages key={record.id} base64={base64} label={`${title} ${record.number}`} />
    </ScreenFrame>
  ) : (
    <Screen {...frame}>{children}</Screen>
  );
}
