import { BOWL_NAMES, BOWL_TYPES } from '#domain/bowls';
import { savingPercent } from '#domain/billing/pricing';
import ProductTicket from '../../../components/ProductTicket';
import Section from '../../../components/Section';
import ShelfScreen from '../../../components/ShelfScreen';
import SkeletonBanner from '../../../components/SkeletonBanner';
import { useAllProducts } from '../../../hooks/useProducts';

const EMPTY = {
  icon: 'ticket-outline',
  title: 'No passes yet',
  message: 'A pass is a number of bowls to eat within so many days, at one price.',
};

const shelvesOf = (products) =>
  [
    ...BOWL_TYPES.map((type) => ({
      title: `${BOWL_NAMES[type].title} passes`,
      aside: 'On sale',
      passes: products.filter((product) => product.active && product.type === type),
    })),
    {
      title: 'Off sale',
      aside: 'Hidden from customers',
      passes: products.filter(({ active }) => !active),
    },
  ].filter(({ passes }) => passes.length > 0);

export default function ProductsScreen({ navigation }) {
  const open = (productId) => navigation.navigate('ProductForm', { productId });
  return (
    <ShelfScreen
      title="Pass products"
      subtitle="Tap a pass to edit it"
      query={useAllProducts()}
      skeleton={[1, 2, 3].map((key) => (
        <SkeletonBanner key={key} height={134} />
      ))}
      add={{ label: 'Add pass', onPress: open }}
      empty={EMPTY}
    >
      {(products) =>
        shelvesOf(products).map(({ passes, ...heading }) => (
          <Section key={heading.title} {...heading}>
            {passes.map((product) => (
              <ProductTicket
                key={product.id}
                product={product}
                saving={product.active ? savingPercent(product, passes) : 0}
                onPress={() => open(product.id)}
              />
            ))}
          </Section>
        ))
      }
    </ShelfScreen>
  );
}
