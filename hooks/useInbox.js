import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLivePages } from './useLivePages';
import { useLiveQuery } from './useLiveQuery';

const UNREAD_WATCHED = 2;
const COUNT_KEY = 'unreadCount';

/** The user's messages, newest first. */
export function useInbox() {
  const { inbox } = useApis();
  const { uid } = useAccount();
  const watch = (count) => inbox.watchLatest(uid, count);
  return useLivePages({ queryKey: ['inbox'], watch, saved: true });
}

/** Only the newest unread messages, so that a neglected inbox costs no more to follow. */
export function useUnread() {
  const { inbox } = useApis();
  const { uid } = useAccount();
  const watch = () => inbox.watchUnread(uid, UNREAD_WATCHED);
  return useLiveQuery({ queryKey: ['unread'], watch, saved: true });
}

/** Beyond those that are watched, the server counts them, for one more read. */
export function useUnreadCount() {
  const { inbox } = useApis();
  const { uid } = useAccount();
  const ids = useUnread().data?.map(({ id }) => id) ?? [];
  const mayBeMore = ids.length === UNREAD_WATCHED;
  const { data: counted = 0 } = useQuery({
    queryKey: [COUNT_KEY, ...ids],
    queryFn: () => inbox.countUnread(uid),
    enabled: mayBeMore,
    placeholderData: keepPreviousData,
  });
  return mayBeMore ? Math.max(counted, ids.length) : ids.length;
}

export function useMarkRead() {
  const { inbox } = useApis();
  const client = useQueryClient();
  const recount = () => client.invalidateQueries({ queryKey: [COUNT_KEY] });
  // A mark that fails only leaves the message unread.
  return (id) => inbox.markRead(id).then(recount, recount);
}

export function useMarkAllRead() {
  const { inbox } = useApis();
  const { uid } = useAccount();
  return useAction(() => inbox.markAllRead(uid));
}
