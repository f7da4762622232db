import { dateOf } from '#domain/calendar';
import { phoneInWords } from '#domain/accounts/phone';
import { dayAndMonth } from '#domain/wording';
import Avatar from '../../../components/Avatar';
import EmptyState from '../../../components/EmptyState';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';

export default function RecentBuyers({ buyers, onOpen }) {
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
        <ListRow
          key={id}
          leading={<Avatar name={name} tone={passType} size={42} />}
          title={name}
          badge={{ tone: passType, label: passName }}
          detail={[phone && phoneInWords(phone), dayAndMonth(dateOf(boughtAt))]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onOpen({ customerId: id })}
        />
      ))}
    </ListCard>
  );
}
