import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLivePages } from './useLivePages';
import { useLiveQuery } from './useLiveQuery';

const UNREAD_WATCHED = 5;

/** The user's messages, newest first. */
export function useInbox() {
  const { inbox } = useApis();
  const { uid } = useAccount();
  const watch = (count) => inbox.watchLatest(uid, count);
  return useLivePages({ queryKey: ['inbox'], watch, saved: true });
}

/** Only the newest few unread messages, so that a neglected inbox costs no more to count. */
export function useUnread() {
  const { inbox } = useApis();
  const { uid } = useAccount();
  const watch = () => inbox.watchUnread(uid, UNREAD_WATCHED);
  return useLiveQuery({ queryKey: ['unread'], watch, saved: true });
}

/** 0 to 4, or "5+". */
export function useUnreadCount() {
  const count = useUnread().data?.length ?? 0;
  return count < UNREAD_WATCHED ? count : `${count}+`;
}

export function useMarkAllRead() {
  const { inbox } = useApis();
  const { uid } = useAccount();
  return useAction(() => inbox.markAllRead(uid));
}
