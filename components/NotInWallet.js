import { useNavigation } from '@react-navigation/native';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** The rules give one answer for a record that is someone else's and for one that doesn't exist. */
export const isDenied = (query) => query.error?.code === 'permission-denied';

/** The page for a link to `what`, a pass or an invoice, that isn't this customer's. */
export default function NotInWallet({ title, what }) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock-closed-outline"
        title={`This ${what} isn't in your wallet`}
        message="It belongs to another account, or the link is wrong."
        action={{
          label: 'Open Wallet',
          onPress: () => navigation.popTo('Tabs', { screen: 'Wallet' }),
        }}
      />
    </Screen>
  );
}
