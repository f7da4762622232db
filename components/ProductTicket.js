import { perBowlPaise } from '#domain/billing/pricing';
import { counted, rupees } from '#domain/wording';
import Badge from './Badge';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import PassTicket from './PassTicket';

/** A pass as it is offered for sale. `saving` is a whole percent. */
export default function ProductTicket({ product, saving, chosen, ...ticket }) {
  return (
    <PassTicket chosen={chosen} type={product.type} {...ticket}>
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
