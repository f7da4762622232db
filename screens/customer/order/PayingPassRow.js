import { useNavigation } from '@react-navigation/native';
import { counted } from '#domain/wording';
import ListRow from '../../../components/ListRow';
import { usePass } from '../../../hooks/usePasses';

/** A pass that holds `credits` for an order, or once did. It opens the pass's statement. */
export default function PayingPassRow({ type, passId, credits }) {
  const navigation = useNavigation();
  const pass = usePass(passId).data;
  return (
    <ListRow
      icon="ticket-outline"
      tone={type}
      title={pass?.name ?? `Your ${type} pass`}
      detail={credits ? `Paid with ${counted(credits, 'credit')}` : 'See its statement'}
      onPress={() => navigation.navigate('Pass', { passId })}
    />
  );
}
