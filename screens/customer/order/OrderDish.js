import { useNavigation } from '@react-navigation/native';
import DeliveryHero from '../../../components/DeliveryHero';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';

export default function OrderDish({ delivery }) {
  const { type, menuItemId: itemId } = delivery;
  const navigation = useNavigation();
  if (!itemId) return <DeliveryHero delivery={delivery} />;
  return (
    <DeliveryHero delivery={delivery} onPress={() => navigation.navigate('Dish', { itemId })}>
      <Row gap={2}>
        <Text type="label" color={type}>
          What&apos;s inside
        </Text>
        <Icon name="chevron-forward" size={14} color={type} />
      </Row>
    </DeliveryHero>
  );
}
