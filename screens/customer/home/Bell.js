import { useNavigation } from '@react-navigation/native';
import IconButton from '../../../components/IconButton';
import { useUnreadCount } from '../../../hooks/useInbox';

export default function Bell() {
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unread ? `Notifications, ${unread} unread` : 'Notifications'}
      count={unread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
