import { useState } from 'react';
import { describePace } from '#domain/booking/validity';
import { BOWL_NAMES, BOWL_TYPES } from '#domain/bowls';
import { savingPercent } from '#domain/billing/pricing';
import { rupees } from '#domain/wording';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import EmptyState from '../../../components/EmptyState';
import Loaded from '../../../components/Loaded';
import ProductTicket from '../../../components/ProductTicket';
import Screen from '../../../components/Screen';
import Stack from '../../../components/Stack';
import { useMenuItems } from '../../../hooks/useMenu';
import { useProducts } from '../../../hooks/useProducts';
import PassPromises from './PassPromises';
import TicketSkeleton from './TicketSkeleton';

const TYPES = BOWL_TYPES.map((value) => ({ value, label: `${BOWL_NAMES[value].title} bowls` }));
const SKELETON = [0, 1, 2].map((index) => <TicketSkeleton key={index} />);

const getDefaultType = (products) =>
  BOWL_TYPES.find((type) => products.some((product) => product.type === type)) ?? BOWL_TYPES[0];

export default function BuyPassScreen({ navigation, route }) {
  const products = useProducts();
  const { data: dishes = [] } = useMenuItems();
  const [choice, setChoice] = useState(route.params ?? {});

  const onSale = products.data ?? [];
  const picked = onSale.find(({ id }) => id === choice.productId);
  const requestedType = BOWL_TYPES.includes(choice.type) ? choice.type : getDefaultType(onSale);
  const type = picked?.type ?? requestedType;
  const offered = onSale.filter((product) => product.type === type);
  const chosen = picked ?? offered[Math.floor((offered.length - 1) / 2)];
  const pictured = dishes.filter((dish) => dish.type === type && dish.photoUrl);

  const footer = chosen && (
    <Button
      label={`Continue · ${rupees(chosen.pricePaise)}`}
      onPress={() => navigation.navigate('Checkout', { productId: chosen.id })}
    />
  );

  const renderOffers = () =>
    offered.length ? (
      <>
        <Stack role="radiogroup" aria-label="Pass">
          {offered.map((product, i) => (
            <ProductTicket
              key={product.id}
              haptic
              role="radio"
              aria-checked={product === chosen}
              product={product}
              photoUrl={pictured[i]?.photoUrl}
              saving={savingPercent(product, offered)}
              chosen={product === chosen}
              onPress={() => setChoice({ type, productId: product.id })}
            />
          ))}
        </Stack>
        <PassPromises pace={describePace(chosen)} />
      </>
    ) : (
      <EmptyState
        icon="ticket-outline"
        tone={type}
        title={`No ${BOWL_NAMES[type].one} passes just now`}
        message="They will show here as soon as the kitchen puts them on sale."
      />
    );

  return (
    <Screen title="Buy a pass" footer={footer}>
      <ChipGroup
        fill
        label="Kind of bowl"
        options={TYPES}
        value={type}
        onChange={(next) => setChoice({ type: next })}
      />
      <Loaded queries={[products]} skeleton={SKELETON}>
        {renderOffers}
      </Loaded>
    </Screen>
  );
}
