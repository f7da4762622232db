import { dateOf } from '#domain/calendar';
import { INBOX_DAYS } from '#domain/messaging/inbox';
import { relativeDate } from '#domain/wording';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { groupedList } from '../../../components/groupedList';
import ListScreen from '../../../components/ListScreen';
import SkeletonCards from '../../../components/SkeletonCards';
import Text from '../../../components/Text';
import { useInbox, useMarkAllRead, useUnreadCount } from '../../../hooks/useInbox';
import { useMessageLinks } from '../../../hooks/useMessageLinks';
import { useNow } from '../../../hooks/useNow';
import { useRole } from '../../../hooks/useProfile';
import InboxLine from './InboxLine';

const END_OF_LIST = (
  <Text type="small" color="soft" align="center" style={{ marginTop: 16 }}>
    Messages are kept for {INBOX_DAYS} days.
  </Text>
);

export default function InboxScreen({ navigation }) {
  const inbox = useInbox();
  const counted = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const { open } = useMessageLinks();
  const now = useNow();
  const isCustomer = useRole() === 'customer';

  // Offline, the saved page knows of more than the count does.
  const unread = Math.max(counted, inbox.data?.filter(({ read }) => !read).length ?? 0);
  const hasAny = inbox.data?.length > 0;
  const dayOf = ({ createdAt }) => relativeDate(dateOf(createdAt), dateOf(now));
  return (
    <ListScreen
      title="Inbox"
      subtitle={hasAny && (unread ? `${unread} unread` : "You're all caught up")}
      aside={
        Boolean(unread) && (
          <Button
            compact
            needsConnection
            kind="outline"
            label="Mark all read"
            busy={markAllRead.pending}
            onPress={markAllRead.run}
            style={{ maxWidth: '50%' }}
          />
        )
      }
      queries={[inbox]}
      skeleton={<SkeletonCards heights={[180, 92, 180]} />}
      empty={
        <EmptyState
          icon="notifications-outline"
          title="No messages yet"
          message={`News of ${isCustomer ? 'your bowls and your passes' : 'your account'} will come here.`}
          action={{
            kind: 'soft',
            label: 'Choose what you hear',
            onPress: () => navigation.popTo('Tabs', { screen: 'Settings' }),
          }}
        />
      }
      list={{
        ...groupedList(inbox, dayOf, InboxLine, { now, onOpen: open }),
        ...(hasAny && !inbox.hasMore && { ListFooterComponent: END_OF_LIST }),
      }}
    />
  );
}
