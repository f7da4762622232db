import { addDays } from '#domain/calendar';
import { couponFieldsFor, couponInput } from '#domain/billing/couponTerms';
import { rupeesAsTyped } from '#domain/fields';
import { fullDate } from '#domain/wording';
import ChipGroup from '../../../components/ChipGroup';
import DateSheet from '../../../components/DateSheet';
import EditorScreen from '../../../components/EditorScreen';
import FieldPair from '../../../components/FieldPair';
import FormField from '../../../components/FormField';
import Notice from '../../../components/Notice';
import PickerField from '../../../components/PickerField';
import { useSaveCoupon } from '../../../hooks/useCoupons';
import { useEditor, validPart } from '../../../hooks/useEditor';
import { useToday } from '../../../hooks/useNow';
import CouponCard from './CouponCard';
import EndCouponButton from './EndCouponButton';

const KINDS = [
  { value: 'percent', label: 'Percent off' },
  { value: 'flat', label: 'Rupees off' },
];
const USUAL = {
  kind: 'percent',
  value: 0,
  minPaise: 0,
  maxUses: 100,
  perUserLimit: 1,
  used: 0,
  held: 0,
};
const USUAL_DAYS = 30;

const asTyped = (coupon) => ({
  code: '',
  ...coupon,
  value: coupon.kind === 'flat' ? rupeesAsTyped(coupon.value) : String(coupon.value || ''),
  minPaise: coupon.minPaise ? rupeesAsTyped(coupon.minPaise) : '',
  maxUses: String(coupon.maxUses),
  perUserLimit: String(coupon.perUserLimit),
});

export default function CouponForm({ title, coupon }) {
  const today = useToday();
  const saved = coupon ?? { ...USUAL, validTo: addDays(today, USUAL_DAYS) };
  const form = useEditor({
    schema: couponInput,
    initial: asTyped(saved),
    action: useSaveCoupon(),
    savedMessage: 'Coupon saved',
  });
  const { kind, validTo } = form.values;
  const draft = {
    code: 'New coupon',
    ...saved,
    value: 0,
    ...validPart(couponFieldsFor(kind), form.values),
  };

  function changeKind(picked) {
    form.set('kind', picked);
    if (form.values.value) form.trigger('value');
  }

  return (
    <EditorScreen form={form} title={title} saveLabel="Save coupon">
      <CouponCard testID="preview" coupon={draft} />
      {!coupon && (
        <FormField
          form={form}
          name="code"
          next="value"
          label="Code"
          placeholder="Letters and digits"
          hint="It can't be changed later"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <ChipGroup fill label="Kind of discount" options={KINDS} value={kind} onChange={changeKind} />
      <FieldPair>
        <FormField
          form={form}
          name="value"
          next="minPaise"
          label={kind === 'flat' ? 'Discount' : 'Discount in %'}
          prefix={kind === 'flat' && '₹'}
          inputMode="decimal"
        />
        <FormField
          form={form}
          name="minPaise"
          next="maxUses"
          label="On passes from"
          prefix="₹"
          placeholder="Any price"
          inputMode="decimal"
        />
      </FieldPair>
      <FieldPair>
        <FormField
          form={form}
          name="maxUses"
          next="perUserLimit"
          label="Uses in all"
          inputMode="numeric"
        />
        <FormField
          form={form}
          name="perUserLimit"
          label="Uses per customer"
          inputMode="numeric"
          // "Last day" follows, so the Done key only dismisses the keyboard.
          submitOnReturn={false}
        />
      </FieldPair>
      <PickerField
        label="Last day"
        icon="calendar-outline"
        value={fullDate(validTo)}
        error={form.formState.errors.validTo}
      >
        {(close) => (
          <DateSheet
            withSundays
            title="Last day"
            value={validTo < today ? null : validTo}
            min={today}
            onChange={(date) => form.set('validTo', date)}
            onClose={close}
          />
        )}
      </PickerField>
      {coupon && (
        <Notice message="Orders already placed keep their discount, and still count as uses." />
      )}
      {coupon?.validTo >= today && (
        <EndCouponButton
          code={coupon.code}
          onDone={() => form.finish(`${coupon.code} has ended`)}
        />
      )}
    </EditorScreen>
  );
}
