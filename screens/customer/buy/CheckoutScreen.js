import { useState } from 'react';
import { canInvoice } from '#domain/billing/invoiceRecord';
import EmptyState from '../../../components/EmptyState';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import { useBookWithPlaces } from '../../../hooks/useBook';
import { useProducts } from '../../../hooks/useProducts';
import { useSettings } from '../../../hooks/useSettings';
import CheckoutForm from './CheckoutForm';
import CheckoutSkeleton from './CheckoutSkeleton';

export default function CheckoutScreen({ navigation, route }) {
  const products = useProducts();
  const business = useSettings('business');
  const booking = useBookWithPlaces();
  // A pass that is withdrawn while it is being paid for must not take its checkout with it.
  const onSale = products.data?.find(({ id }) => id === route.params.productId);
  const [product, setProduct] = useState(onSale);
  if (onSale && onSale !== product) setProduct(onSale);

  if (product && booking.data && canInvoice(business.data)) {
    return (
      <CheckoutForm
        key={product.id}
        product={product}
        gstPercent={business.data.gstPercent}
        {...booking.data}
      />
    );
  }

  const whyNot = product
    ? { title: "We're not selling passes yet", message: 'The kitchen opens soon. Do come back.' }
    : {
        title: 'This pass is no longer on sale',
        message: 'Have a look at the ones that are.',
        action: { label: 'See passes', onPress: () => navigation.popTo('BuyPass') },
      };
  return (
    <Screen title="Checkout">
      <Loaded queries={[products, business, booking]} skeleton={<CheckoutSkeleton />}>
        {() => <EmptyState icon="ticket-outline" {...whyNot} />}
      </Loaded>
    </Screen>
  );
}
