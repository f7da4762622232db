import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useLiveQuery } from './useLiveQuery';

/** The customer's credit notes, newest first. */
export function useCreditNotes() {
  const { creditNotes } = useApis();
  const { uid } = useAccount();
  const watch = () => creditNotes.watch(uid);
  return useLiveQuery({ queryKey: ['creditNotes'], watch, saved: true });
}

/** `{ creditNote, base64 }`, for its customer or the kitchen. */
export function useCreditNotePdf(creditNoteId) {
  const { creditNotes } = useApis();
  return useQuery({
    queryKey: ['creditNotePdf', creditNoteId],
    queryFn: () => creditNotes.pdf(creditNoteId),
    staleTime: Infinity,
  });
}
