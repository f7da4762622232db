import { rupees } from '#domain/wording';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import FormField from '../../../components/FormField';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';

/** The box for a code, or the coupon that `quote` already has. */
export default function CouponField({ form, quote, locked, onRemove }) {
  if (quote.couponCode) {
    return (
      <Card tone="good" style={{ paddingVertical: 4 }}>
        <ListRow
          leading={<Icon name="pricetag" color="salad" />}
          title={`${quote.couponCode} applied`}
          detail={`You save ${rupees(quote.discountPaise)}`}
        >
          <IconButton icon="close" label="Remove coupon" disabled={locked} onPress={onRemove} />
        </ListRow>
      </Card>
    );
  }
  return (
    <FormField
      form={form}
      name="couponCode"
      label="Coupon code"
      optional
      placeholder="Enter code"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      readOnly={locked}
      trailing={
        <Button
          kind="soft"
          label="Apply"
          busy={form.pending}
          disabled={locked}
          needsConnection
          onPress={form.submit}
        />
      }
    />
  );
}
