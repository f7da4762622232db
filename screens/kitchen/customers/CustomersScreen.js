import { StyleSheet, View } from 'react-native';
import { searchInput } from '#domain/support/support';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import FormField from '../../../components/FormField';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SkeletonCards from '../../../components/SkeletonCards';
import { useFindCustomer, useRecentBuyers } from '../../../hooks/useCustomers';
import { useServerForm } from '../../../hooks/useServerForm';
import { GUTTER } from '../../../utils/theme';
import Crowd from './Crowd';
import RecentBuyers from './RecentBuyers';

export default function CustomersScreen({ navigation }) {
  const recent = useRecentBuyers();
  const open = ({ customerId }) => navigation.navigate('Customer', { customerId });
  const form = useServerForm({
    schema: searchInput,
    defaultValues: { phone: '' },
    action: useFindCustomer(),
    onDone: open,
  });

  return (
    <Screen title="Customers" buttonUnderField>
      <Card flush>
        <Crowd buyers={recent.data} />
        <View style={styles.search}>
          <FormField
            form={form}
            name="phone"
            label="Mobile number"
            prefix="+91"
            placeholder="Type or paste"
            inputMode="tel"
            autoComplete="off"
            trailing={
              <Button
                compact
                needsConnection
                label="Find"
                aria-label="Find customer"
                busy={form.pending}
                onPress={form.submit}
                style={styles.find}
              />
            }
          />
        </View>
      </Card>
      <Section title="Recent buyers">
        <Loaded queries={[recent]} skeleton={<SkeletonCards heights={[320]} />}>
          {(buyers) => <RecentBuyers buyers={buyers} onOpen={open} />}
        </Loaded>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: GUTTER, paddingTop: 12 },
  find: { alignSelf: 'stretch' },
});
