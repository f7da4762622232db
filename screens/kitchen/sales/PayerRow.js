import { useNavigation } from '@react-navigation/native';
import { phoneInWords } from '#domain/accounts/phone';
import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import { problemOf } from '../../../utils/problem';

function describeLookup({ isPaused, isError, error }) {
  if (isPaused) return 'Needs a connection';
  return isError ? problemOf(error).message : 'Looking them up…';
}

/** The payer of a payment under review. `customer` is the result of `useCustomer(customerId)`. */
export default function PayerRow({ customerId, customer, isRemoved }) {
  const navigation = useNavigation();
  if (isRemoved) return <ListRow icon="person-outline" title="A deleted account" />;
  if (!customer.data) {
    return (
      <ListRow
        icon="person-outline"
        title="Customer"
        detail={describeLookup(customer)}
        onPress={customer.refetch}
      />
    );
  }

  const { name, phone, deletionRequestedAt } = customer.data.contact;
  return (
    <ListRow
      leading={<Avatar name={name} size={36} />}
      title={name}
      badge={Boolean(deletionRequestedAt) && { tone: 'danger', label: 'Leaving' }}
      detail={phone && phoneInWords(phone)}
      onPress={() => navigation.navigate('Customer', { customerId })}
    />
  );
}
