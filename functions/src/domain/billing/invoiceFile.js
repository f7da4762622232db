/** A tax document's PDF as a file to save, share or attach. A file's name can hold no slash. */
const pdfFile =
  (kind) =>
  ({ number }, base64) => ({
    name: `Katori-${kind}-${number.replaceAll('/', '-')}.pdf`,
    mimeType: 'application/pdf',
    base64,
  });

export const invoiceFile = pdfFile('invoice');
export const creditNoteFile = pdfFile('credit-note');
