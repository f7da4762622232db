import { useQuery } from '@tanstack/react-query';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLivePages } from './useLivePages';
import { useRequestId } from './useRequestId';

export const useAnnouncements = () =>
  useLivePages({ queryKey: ['announcements'], watch: useApis().announcements.watchLatest });

/** How many customers an announcement would reach. */
export const useAudience = () =>
  useQuery({ queryKey: ['audience'], queryFn: useApis().announcements.countAudience });

/** Sends one announcement, however often it is run. */
export function useSendAnnouncement() {
  const { announcements } = useApis();
  const [requestId] = useRequestId();
  return useAction((words) => announcements.send({ ...words, requestId }));
}
