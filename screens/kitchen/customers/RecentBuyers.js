import { dateOf } from '#domain/calendar';
import { phoneInWords } from '#domain/accounts/phone';
import { relativeDate } from '#domain/wording';
import AmountRow from '../../../components/AmountRow';
import Avatar from '../../../components/Avatar';
import EmptyState from '../../../components/EmptyState';
import ListCard from '../../../components/ListCard';
import { useToday } from '../../../hooks/useNow';

export default function RecentBuyers({ buyers, onOpen }) {
  const today = useToday();
  if (!buyers.length) {
    return (
      <EmptyState
        icon="people-outline"
        title="No buyers yet"
        message="Anyone who has signed up can still be found by their number."
      />
    );
  }
  return (
    <ListCard>
      {buyers.map(({ id, name, phone, passName, passType, boughtAt }) => (
        <AmountRow
          key={id}
          leading={<Avatar name={name} tone={passType} size={42} />}
          title={name}
          detail={phone && phoneInWords(phone)}
          amount={passName}
          amountColor={passType}
          caption={relativeDate(dateOf(boughtAt), today)}
          onPress={() => onOpen({ customerId: id })}
        />
      ))}
    </ListCard>
  );
}
