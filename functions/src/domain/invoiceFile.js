/** An invoice's PDF as a file to save, share or attach. A file's name can hold no slash. */
export const invoiceFile = ({ number }, base64) => ({
  name: `Katori-invoice-${number.replaceAll('/', '-')}.pdf`,
  mimeType: 'application/pdf',
  base64,
});
