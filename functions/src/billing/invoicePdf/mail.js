import { invoiceFile } from '../../domain/billing/invoiceFile.js';
import { firstNameOf, rupees } from '../../domain/wording.js';

/** Plain text only, and nothing that the customer typed goes into a header but their address. */
export function invoiceMail(invoice, base64) {
  const { buyer, item, number, seller, totalPaise } = invoice;
  const { name, mimeType } = invoiceFile(invoice, base64);
  return {
    to: { address: buyer.email },
    subject: `Your Katori invoice ${number}`,
    text: [
      `Hello ${firstNameOf(buyer.name)},`,
      `Thank you for buying ${item.name}. Your tax invoice for ${rupees(totalPaise)} is attached. You can also find it in the app, under Wallet.`,
      `${seller.name}\n${seller.address}`,
    ].join('\n\n'),
    attachments: [{ filename: name, contentType: mimeType, content: base64, encoding: 'base64' }],
  };
}
