import { phoneInWords } from '#domain/accounts/phone';
import { useReach } from '../hooks/useReach';
import ListCard from './ListCard';
import ListRow from './ListRow';

/** Rings `who` on `phone`. With no number it shows nothing. */
export default function CallCard({ who, phone }) {
  const { call } = useReach();
  if (!phone) return null;
  return (
    <ListCard>
      <ListRow
        icon="call"
        title={`Call ${who}`}
        detail={phoneInWords(phone)}
        onPress={() => call(phone)}
      />
    </ListCard>
  );
}
