import { perBowlPaise } from '#domain/pricing';
import { counted, rupees } from '#domain/wording';
import Badge from '../../../components/Badge';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import PassTicket from './PassTicket';

export default function ProductChoice({ product, saving, chosen, ...ticket }) {
  return (
    <PassTicket
      haptic
      role="radio"
      aria-checked={chosen}
      chosen={chosen}
      type={product.type}
      {...ticket}
    >
      <Row gap={6} wrap>
        <Text type="title">{product.name}</Text>
        {saving > 0 && <Badge tone="warning" label={`Save ${saving}%`} />}
      </Row>
      <Text type="small" color="soft">
        {counted(product.meals, 'meal')} · valid {counted(product.validityDays, 'day')}
      </Text>
      <Row gap={8} style={{ marginTop: 4 }}>
        <Text type="display">{rupees(product.pricePaise)}</Text>
        {chosen && <Icon name="checkmark-circle" size={22} color="action" />}
      </Row>
      <Text type="small" color="soft">
        {rupees(perBowlPaise(product))} a bowl, GST included
      </Text>
    </PassTicket>
  );
}
