import { isOnItsWay } from '#domain/fulfilment/drops';
import { namedDate, timeRange } from '#domain/wording';
import EmptyState from '../../../components/EmptyState';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import { useToday } from '../../../hooks/useNow';
import { useOrder } from '../../../hooks/useOrders';
import AfterDelivery from './AfterDelivery';
import CreditFate from './CreditFate';
import LiveTracking from './LiveTracking';
import OrderDetails from './OrderDetails';
import OrderDish from './OrderDish';
import OrderSkeleton from './OrderSkeleton';
import Timeline from './Timeline';

export default function OrderScreen({ navigation, route }) {
  const order = useOrder(route.params.deliveryId);
  const today = useToday();
  const isLive = Boolean(order.data) && isOnItsWay(order.data, today);
  const when = order.data && `${namedDate(order.data.date, today)} · ${timeRange(order.data.slot)}`;

  return (
    <Screen title="Track order" subtitle={when}>
      <Loaded queries={[order]} skeleton={<OrderSkeleton />}>
        {(delivery) =>
          delivery ? (
            <>
              {isLive ? <LiveTracking delivery={delivery} /> : <OrderDish delivery={delivery} />}
              <CreditFate delivery={delivery} />
              <AfterDelivery delivery={delivery} />
              <Timeline delivery={delivery} />
              {isLive && <OrderDish delivery={delivery} />}
              <OrderDetails delivery={delivery} />
            </>
          ) : (
            <EmptyState
              icon="search-outline"
              title="We can't find that order"
              message="The link may be old, or meant for another account."
              action={{
                label: 'See your orders',
                onPress: () => navigation.popTo('Tabs', { screen: 'Orders' }),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
