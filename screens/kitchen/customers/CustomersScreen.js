import { dateOf } from '#domain/calendar';
import { phoneInWords } from '#domain/phone';
import { searchInput } from '#domain/support';
import { relativeDate } from '#domain/wording';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import FormField from '../../../components/FormField';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import Skeleton from '../../../components/Skeleton';
import { useFindCustomer, useRecentBuyers } from '../../../hooks/useCustomers';
import { useToday } from '../../../hooks/useNow';
import { useServerForm } from '../../../hooks/useServerForm';

export default function CustomersScreen({ navigation }) {
  const recent = useRecentBuyers();
  const today = useToday();
  const open = ({ customerId }) => navigation.navigate('Customer', { customerId });
  const form = useServerForm({
    schema: searchInput,
    defaultValues: { phone: '' },
    action: useFindCustomer(),
    onDone: open,
  });

  const rowOf = ({ id, name, phone, passName, boughtAt }) => (
    <ListRow
      key={id}
      leading={<Avatar name={name} />}
      title={name}
      detail={`${phoneInWords(phone)}\n${passName} · ${relativeDate(dateOf(boughtAt), today)}`}
      onPress={() => open({ customerId: id })}
    />
  );

  return (
    <Screen title="Customers" buttonUnderField>
      <Card gap={12}>
        <FormField
          form={form}
          name="phone"
          label="Mobile number"
          prefix="+91"
          placeholder="Type or paste it"
          inputMode="tel"
          autoComplete="off"
        />
        <Button
          needsConnection
          icon="search"
          label="Find customer"
          busy={form.pending}
          onPress={form.submit}
        />
      </Card>
      <Section title="Recent buyers">
        <Loaded queries={[recent]} skeleton={<Skeleton height={320} />}>
          {(buyers) =>
            buyers.length ? (
              <ListCard>{buyers.map(rowOf)}</ListCard>
            ) : (
              <EmptyState
                icon="people-outline"
                title="No buyers yet"
                message="Anyone who has signed up can still be found by their number."
              />
            )
          }
        </Loaded>
      </Section>
    </Screen>
  );
}
