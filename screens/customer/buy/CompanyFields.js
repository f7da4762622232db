import FormField from '../../../components/FormField';
import ListCard from '../../../components/ListCard';
import Stack from '../../../components/Stack';
import SwitchRow from '../../../components/SwitchRow';

export default function CompanyFields({ form, wanted, locked, onWantedChange }) {
  return (
    <ListCard>
      <SwitchRow
        icon="briefcase-outline"
        title="Claiming it at work?"
        detail="Put your company on the invoice"
        value={wanted}
        disabled={locked}
        onChange={onWantedChange}
      />
      {wanted && (
        <Stack style={{ paddingVertical: 12 }}>
          <FormField
            form={form}
            name="companyName"
            next="gstin"
            label="Company name"
            autoCapitalize="words"
            autoComplete="organization"
            readOnly={locked}
          />
          <FormField
            form={form}
            name="gstin"
            label="GSTIN"
            optional
            autoCapitalize="characters"
            autoCorrect={false}
            readOnly={locked}
            // Return only closes the keyboard: nothing but the Pay button starts a payment.
            submitOnReturn={false}
          />
        </Stack>
      )}
    </ListCard>
  );
}
