import { useNavigation } from '@react-navigation/native';
import { rupees } from '#domain/wording';
import Button from '../../../components/Button';
import { useProducts } from '../../../hooks/useProducts';

/** The same pass again at today's price, or the shop when it is no longer sold. */
export default function RenewButton({ pass: { productId, type, creditsLeft } }) {
  const navigation = useNavigation();
  const product = useProducts().data?.find(({ id }) => id === productId);
  const route = product ? ['Checkout', { productId }] : ['BuyPass', { type }];
  return (
    <Button
      kind={creditsLeft > 0 ? 'soft' : 'action'}
      label={product ? `Renew · ${rupees(product.pricePaise)}` : 'Renew'}
      onPress={() => navigation.navigate(...route)}
    />
  );
}
