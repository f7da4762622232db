import { useNavigation } from '@react-navigation/native';
import { streetInWords } from '#domain/accounts/address';
import { isUnfinished } from '#domain/statuses';
import { shortDate, timeRange } from '#domain/wording';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import OrderBowls from './OrderBowls';
import OrderSteps from './OrderSteps';

export default function OrderSheet({ orders: [opened], day, work }) {
  const navigation = useNavigation();
  const live = day.find(({ id }) => id === opened.id);
  const order = live ?? opened;
  const { address, riderName, riderNote } = order;
  const canChange = Boolean(live) && isUnfinished(order);
  const open = (kind) => work.open({ kind, orders: [order], byHand: true });

  function openCustomer() {
    work.close();
    navigation.navigate('Customer', { customerId: order.userId });
  }

  return (
    <Sheet
      title={order.firstName}
      subtitle={`${shortDate(order.date)}, ${timeRange(order.slot)}`}
      footer={
        canChange && <OrderSteps order={order} work={work} onNoRider={() => open('riders')} />
      }
      onClose={work.close}
    >
      {live ? (
        <OrderBowls order={order} />
      ) : (
        <Notice tone="warning" message="This order has just been skipped or cancelled." />
      )}
      <ListCard>
        <ListRow
          icon="location-outline"
          title={address.floorDesk || address.label}
          detail={streetInWords(address)}
        />
        {riderNote && <ListRow icon="chatbubble-outline" title="Note" detail={riderNote} />}
        <ListRow
          icon="bicycle-outline"
          title="Rider"
          value={riderName ?? 'None'}
          onPress={canChange ? () => open('riders') : undefined}
        />
        {order.userId && (
          <ListRow icon="person-outline" title="Passes and contact" onPress={openCustomer} />
        )}
        {canChange && (
          <ListRow icon="close" tone="danger" title="Cancel order" onPress={() => open('cancel')} />
        )}
      </ListCard>
    </Sheet>
  );
}
