import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { dateOf } from '#domain/calendar';
import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

const latestOf = ([request = null]) => request;

/** Its data is null for someone who has never asked for a copy. */
export function useLatestExport() {
  const { privacy } = useApis();
  const { uid } = useAccount();
  const watch = () => privacy.watchLatestExport(uid);
  return useLiveQuery({ queryKey: ['latestExport'], watch, select: latestOf });
}

export const useRequestExport = () => useAction(useApis().privacy.requestExport);

/** Gives a function that fetches a ready export as a file. */
export function useExportFile(request) {
  const { privacy } = useApis();
  return async () => ({
    name: `Katori-my-data-${dateOf(request.readyAt)}.json`,
    mimeType: 'application/json',
    text: await privacy.readExport(request.fileUrl),
  });
}

/** Read afresh on every visit: nobody should decide on an old count of their credits. */
export const useDeletionPreview = () =>
  useQuery({
    queryKey: ['deletionPreview'],
    queryFn: useApis().privacy.previewDeletion,
    gcTime: 0,
    enabled: useIsFocused(),
  });

/** The navigator follows the profile, so it is told of the answer without waiting for its listener. */
function useStandingChange(send) {
  const client = useQueryClient();
  return useAction(async () => {
    const { deletionRequestedAt = null } = await send();
    client.setQueryData(['profile'], (profile) => ({ ...profile, deletionRequestedAt }));
  });
}

export const useRequestDeletion = () => useStandingChange(useApis().privacy.requestDeletion);
export const useKeepAccount = () => useStandingChange(useApis().privacy.keepAccount);
