import { taxIn } from '#domain/billing/tax';
import { rupees } from '#domain/wording';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';

/** The price, the coupon of `quote` and the total, with its tax when `gstPercent` is given. */
export default function PriceLines({ product, quote, totalLabel, gstPercent }) {
  const { couponCode, discountPaise, amountPaise } = quote;
  const line = (label, paise, text) => (
    <Row justify="space-between" gap={4} wrap>
      <Text {...text}>{label}</Text>
      <Text {...text} style={{ marginLeft: 'auto' }}>
        {rupees(paise)}
      </Text>
    </Row>
  );
  return (
    <Card>
      {line('Pass price', product.pricePaise)}
      {couponCode && line(`Coupon ${couponCode}`, -discountPaise, { color: 'salad' })}
      <Divider />
      <Stack gap={2} aria-live="polite">
        {line(totalLabel, amountPaise, { type: 'title' })}
        {gstPercent > 0 &&
          line(`Includes ${gstPercent}% GST`, taxIn(amountPaise, gstPercent).gstPaise, {
            type: 'small',
            color: 'soft',
          })}
      </Stack>
    </Card>
  );
}
