import { businessFields, businessInput } from '#domain/catalog/business';
import { phoneInWords } from '#domain/accounts/phone';
import EditorScreen from '../../../components/EditorScreen';
import FieldPair from '../../../components/FieldPair';
import FormField from '../../../components/FormField';
import Section from '../../../components/Section';
import { useEditor, validPart } from '../../../hooks/useEditor';
import { useSaveBusiness } from '../../../hooks/useSettings';
import InvoicePreview from './InvoicePreview';

const USUAL = { name: '', address: '', gstin: '', fssai: '', sac: '996331', gstPercent: 5 };

const asTyped = (business) => ({
  ...business,
  gstPercent: String(business.gstPercent),
  supportPhone: phoneInWords(business.supportPhone ?? ''),
  supportEmail: business.supportEmail ?? '',
});

export default function BusinessForm({ title, business }) {
  const form = useEditor({
    schema: businessInput,
    initial: asTyped({ ...USUAL, ...business }),
    action: useSaveBusiness(),
    savedMessage: 'Business details saved',
  });

  return (
    <EditorScreen
      form={form}
      title={title}
      subtitle={
        business ? 'Issued invoices stay as they are' : 'Nothing is sold until these are in'
      }
      saveLabel="Save details"
    >
      <InvoicePreview business={validPart(businessFields, form.values)} />
      <FormField
        form={form}
        name="name"
        next="address"
        label="Legal name"
        placeholder="As on your GST certificate"
        autoCapitalize="words"
      />
      <FormField
        multiline
        form={form}
        name="address"
        label="Address"
        placeholder="Street, area, city and pincode"
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="gstin"
        next="fssai"
        label="GSTIN"
        placeholder="15 characters"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="fssai"
        next="sac"
        label="FSSAI number"
        placeholder="14 digits"
        inputMode="numeric"
      />
      <FieldPair>
        <FormField form={form} name="sac" next="gstPercent" label="SAC" inputMode="numeric" />
        <FormField
          form={form}
          name="gstPercent"
          next="supportPhone"
          label="GST rate in %"
          inputMode="decimal"
        />
      </FieldPair>
      <Section title="Support contact" aside="For customers and riders">
        <FormField
          optional
          form={form}
          name="supportPhone"
          next="supportEmail"
          label="Mobile number"
          inputMode="tel"
        />
        <FormField
          optional
          form={form}
          name="supportEmail"
          label="E-mail"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Section>
    </EditorScreen>
  );
}
