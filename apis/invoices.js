import { limit, orderBy } from 'firebase/firestore';
import { ownedBy } from './client';

export const invoicesApi = ({ watchAll, watchOne }) => ({
  watchLatest: (uid, count) =>
    watchAll('invoices', ownedBy(uid), orderBy('issuedAt', 'desc'), limit(count)),
  watchOne: (invoiceId) => watchOne('invoices', invoiceId),
  watchPdf: (invoiceId) => watchOne('invoiceFiles', invoiceId),
});
