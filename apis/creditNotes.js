import { orderBy } from 'firebase/firestore';
import { ownedBy } from './client';

export const creditNotesApi = ({ call, watchAll }) => ({
  watch: (uid) => watchAll('creditNotes', ownedBy(uid), orderBy('issuedAt', 'desc')),
  pdf: (creditNoteId) => call('getCreditNotePdf', { creditNoteId }),
});
