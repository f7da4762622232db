import { creditNoteFile } from '#domain/billing/invoiceFile';
import Loaded from '../../../components/Loaded';
import { BLANK_PAGE } from '../../../components/PdfPages';
import { useCreditNotePdf } from '../../../hooks/useCreditNotes';
import TaxDocumentPage from './TaxDocumentPage';

export default function CreditNoteScreen({ route }) {
  const pdf = useCreditNotePdf(route.params.creditNoteId);
  const { creditNote, base64 } = pdf.data ?? {};
  return (
    <TaxDocumentPage
      title="Credit note"
      record={creditNote}
      base64={base64}
      fileOf={creditNoteFile}
    >
      <Loaded queries={[pdf]} skeleton={BLANK_PAGE}>
        {() => null}
      </Loaded>
    </TaxDocumentPage>
  );
}
