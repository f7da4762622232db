import { useRef, useState } from 'react';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import DeliveryCard from '../../../components/DeliveryCard';
import EmptyState from '../../../components/EmptyState';
import ListScreen from '../../../components/ListScreen';
import Section from '../../../components/Section';
import { useCurrentDeliveries } from '../../../hooks/useDeliveries';
import { useNow } from '../../../hooks/useNow';
import { useLatestOrders } from '../../../hooks/useOrders';
import EarlierOrders from './EarlierOrders';
import NothingUpcoming from './NothingUpcoming';
import { pastRows, upcomingRows } from './orderRows';
import OrdersSkeleton from './OrdersSkeleton';

const VIEWS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const kindOf = ({ heading }) => (heading ? 'heading' : 'order');
const renderRow = ({ item }) =>
  item.heading ? <Section title={item.heading} /> : <DeliveryCard delivery={item} />;

export default function OrdersScreen({ navigation }) {
  const [view, setView] = useState('upcoming');
  const list = useRef(null);
  const now = useNow();
  const current = useCurrentDeliveries();
  const latest = useLatestOrders();
  const orders = latest.data ?? [];
  const inPast = view === 'past';
  const rows = inPast ? pastRows(orders, now) : upcomingRows(current.data ?? [], orders, now);
  const earlier = <EarlierOrders pages={latest} />;
  const nothingPast = latest.hasMore ? (
    earlier
  ) : (
    <EmptyState
      icon="receipt-outline"
      title="No past orders yet"
      message="Every bowl you get or skip will be listed here."
    />
  );

  function show(chosen) {
    setView(chosen);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <ListScreen
      title="Orders"
      aside={
        <Button
          compact
          kind="outline"
          icon="add"
          label="Add extra"
          aria-label="Add extra delivery"
          onPress={() => navigation.navigate('AddExtra')}
        />
      }
      pinned={<ChipGroup fill label="Orders" options={VIEWS} value={view} onChange={show} />}
      queries={[inPast ? latest : current]}
      skeleton={<OrdersSkeleton />}
      empty={inPast ? nothingPast : <NothingUpcoming />}
      list={{
        ref: list,
        data: rows,
        renderItem: renderRow,
        getItemType: kindOf,
        ...(inPast &&
          rows.length > 0 && { onEndReached: latest.loadMore, ListFooterComponent: earlier }),
      }}
    />
  );
}
