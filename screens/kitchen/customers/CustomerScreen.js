import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isLive } from '#domain/booking/book';
import { dateOf } from '#domain/calendar';
import { namedDate, weekInWords } from '#domain/wording';
import ActionLine from '../../../components/ActionLine';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import EmptyState from '../../../components/EmptyState';
import { groupedList } from '../../../components/groupedList';
import ListScreen from '../../../components/ListScreen';
import PassCard from '../../../components/PassCard';
import SkeletonList from '../../../components/SkeletonList';
import Stack from '../../../components/Stack';
import { useCustomer, useCustomerDeliveries } from '../../../hooks/useCustomers';
import { useNow } from '../../../hooks/useNow';
import { GAP } from '../../../utils/theme';
import ContactCard from './ContactCard';
import CustomerSkeleton from './CustomerSkeleton';
import DeliveryLine from './DeliveryLine';
import MakeGoodSheet from './MakeGoodSheet';

const EMPTY = {
  Passes: {
    icon: 'ticket-outline',
    title: 'No pass yet',
    message: "They have signed up, but haven't bought one.",
  },
  Deliveries: {
    icon: 'bicycle-outline',
    title: 'No deliveries so far',
    message: 'Each will be listed here from its day on.',
  },
  Log: {
    icon: 'reader-outline',
    title: 'Nothing in the log',
    message: 'What staff do for this customer is recorded here, with who and when.',
  },
};
const SHELVES = Object.keys(EMPTY).map((name) => ({ value: name, label: name }));

export default function CustomerScreen({ navigation, route }) {
  const { customerId } = route.params;
  const customer = useCustomer(customerId);
  const deliveries = useCustomerDeliveries(customerId);
  const now = useNow();
  const today = dateOf(now);
  const [shown, setShown] = useState('Passes');
  const [showsComing, setShowsComing] = useState(false);
  const [amending, setAmending] = useState(null);

  const { contact, passes = [], unfinished, actions } = customer.data ?? {};
  const coming = deliveries.data?.filter(({ date }) => date > today).length;
  const lists = {
    Passes: {
      data: [...passes].sort((a, b) => isLive(b, now) - isLive(a, now)),
      renderItem: ({ item: pass }) => (
        <PassCard
          pass={pass}
          deliveries={unfinished}
          onPress={() => navigation.navigate('CustomerPass', { customerId, passId: pass.id })}
        />
      ),
    },
    Deliveries: groupedList(
      { ...deliveries, data: deliveries.data?.slice(showsComing ? 0 : coming) },
      ({ date }) => (date > today ? 'Coming up' : weekInWords(date, today)),
      DeliveryLine,
      { onMakeGood: setAmending },
    ),
    Log: groupedList(
      { data: actions },
      ({ at }) => namedDate(dateOf(at), today, ' · '),
      ActionLine,
    ),
  };

  const header = contact && (
    <Stack style={styles.header}>
      <ContactCard contact={contact} />
      <ChipGroup fill label="Show" options={SHELVES} value={shown} onChange={setShown} />
      {shown === 'Deliveries' && coming > 0 && (
        <Button
          compact
          kind="quiet"
          icon={showsComing ? 'chevron-up' : 'chevron-down'}
          label={`${showsComing ? 'Hide' : 'Show'} ${coming} coming up`}
          aria-expanded={showsComing}
          onPress={() => setShowsComing(!showsComing)}
          style={styles.fold}
        />
      )}
    </Stack>
  );

  return (
    <>
      <ListScreen
        title="Customer"
        queries={shown === 'Deliveries' ? [deliveries] : [customer]}
        skeleton={contact ? <SkeletonList rowCount={4} pictureSize={52} /> : <CustomerSkeleton />}
        empty={<EmptyState {...EMPTY[shown]} />}
        list={{ ...lists[shown], ListHeaderComponent: header }}
      />
      {amending && <MakeGoodSheet delivery={amending} onClose={() => setAmending(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: GAP },
  fold: { marginVertical: -8 },
});
