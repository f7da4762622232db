import { StyleSheet } from 'react-native';
import { searchInput } from '#domain/support/support';
import { counted } from '#domain/wording';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmblemBanner from '../../../components/EmblemBanner';
import FormField from '../../../components/FormField';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SkeletonCards from '../../../components/SkeletonCards';
import Stack from '../../../components/Stack';
import { useFindCustomer, useRecentBuyers } from '../../../hooks/useCustomers';
import { useServerForm } from '../../../hooks/useServerForm';
import { useKitchenFigures } from '../../../hooks/useSettings';
import { GUTTER } from '../../../utils/theme';
import RecentBuyers from './RecentBuyers';

export default function CustomersScreen({ navigation }) {
  const recent = useRecentBuyers();
  const figures = useKitchenFigures().data;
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
        <EmblemBanner
          tone="good"
          icon="people"
          label="Look someone up"
          value={figures ? counted(figures.customers, 'customer') : 'Your customers'}
          detail="Passes, deliveries, refunds"
        />
        <Stack style={styles.search}>
          <FormField
            form={form}
            name="phone"
            label="Mobile number"
            prefix="+91"
            placeholder="Type or paste"
            inputMode="tel"
            autoComplete="off"
          />
          <Button
            compact
            needsConnection
            // A failed list shows the screen's one orange button, Try again.
            kind={recent.isLoadingError ? 'soft' : 'action'}
            icon="search"
            label="Find customer"
            busy={form.pending}
            onPress={form.submit}
          />
        </Stack>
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
});
