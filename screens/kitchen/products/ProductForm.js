import { BOWL_NAMES, BOWL_TYPES } from '#domain/bowls';
import { rupeesAsTyped } from '#domain/fields';
import { savingPercent } from '#domain/billing/pricing';
import { productFields, productInput } from '#domain/catalog/products';
import ChipGroup from '../../../components/ChipGroup';
import EditorScreen from '../../../components/EditorScreen';
import FieldPair from '../../../components/FieldPair';
import FormField from '../../../components/FormField';
import ListCard from '../../../components/ListCard';
import Notice from '../../../components/Notice';
import ProductTicket from '../../../components/ProductTicket';
import SwitchRow from '../../../components/SwitchRow';
import { useEditor, validPart } from '../../../hooks/useEditor';
import { useProducts, useSaveProduct } from '../../../hooks/useProducts';

const TYPES = BOWL_TYPES.map((value) => ({ value, label: `${BOWL_NAMES[value].title} bowls` }));
const BLANK = {
  type: 'salad',
  name: '',
  meals: '10',
  validityDays: '30',
  pricePaise: '',
  active: true,
};
const UNTYPED = { name: 'New pass', meals: 1, validityDays: 1, pricePaise: 0 };

const asTyped = (product) => ({
  ...product,
  meals: String(product.meals),
  validityDays: String(product.validityDays),
  pricePaise: rupeesAsTyped(product.pricePaise),
});

export default function ProductForm({ title, product }) {
  const form = useEditor({
    schema: productInput,
    initial: product ? asTyped(product) : BLANK,
    action: useSaveProduct(),
    savedMessage: 'Pass saved',
  });
  const draft = { ...UNTYPED, ...product, ...validPart(productFields, form.values) };
  const rivals = (useProducts().data ?? []).filter(
    ({ id, type }) => type === draft.type && id !== product?.id,
  );

  return (
    <EditorScreen
      form={form}
      title={title}
      subtitle="As customers will see it"
      saveLabel="Save pass"
    >
      <ProductTicket
        testID="preview"
        product={draft}
        saving={draft.pricePaise && savingPercent(draft, rivals)}
      />
      <ChipGroup
        fill
        label="Kind of bowl"
        options={TYPES}
        value={draft.type}
        onChange={(type) => form.set('type', type)}
      />
      <FormField
        form={form}
        name="name"
        next="meals"
        label="Name"
        placeholder={`${BOWL_NAMES[draft.type].title} ${draft.meals}`}
        autoCapitalize="words"
      />
      <FieldPair>
        <FormField form={form} name="meals" next="validityDays" label="Meals" inputMode="numeric" />
        <FormField
          form={form}
          name="validityDays"
          next="pricePaise"
          label="Days valid"
          inputMode="numeric"
        />
      </FieldPair>
      <FormField
        form={form}
        name="pricePaise"
        label="Price"
        prefix="₹"
        hint="GST included"
        inputMode="decimal"
        // "On sale" follows, so the Done key only dismisses the keyboard.
        submitOnReturn={false}
      />
      <ListCard>
        <SwitchRow
          title="On sale"
          detail={draft.active ? 'Customers can buy it' : 'Hidden from customers'}
          value={draft.active}
          onChange={(active) => form.set('active', active)}
        />
      </ListCard>
      {product && <Notice message="Passes already sold keep their name, meals, days and price." />}
    </EditorScreen>
  );
}
