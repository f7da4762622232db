import { useFormState, useWatch } from 'react-hook-form';
import { isPincode, OUT_OF_AREA, servedAreaOf } from '#domain/accounts/address';
import ChipGroup from '../../../components/ChipGroup';
import FormField from '../../../components/FormField';

/** The pincode, checked as it is typed, and the area that it suggests. */
export default function AreaFields({ form, serviceArea }) {
  const { control } = form;
  const [pincode, area] = useWatch({ control, name: ['pincode', 'area'] });
  const { isSubmitted } = useFormState({ control });
  const names = servedAreaOf(serviceArea, pincode)?.names;
  const outOfArea = serviceArea && isPincode(pincode) && !names;
  const set = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });

  function changePincode(typed) {
    set('pincode', typed);
    // An area in the customer's own words is left alone.
    if (!area || names?.includes(area))
      set('area', servedAreaOf(serviceArea, typed)?.names[0] ?? '');
  }

  return (
    <>
      <FormField
        form={form}
        name="pincode"
        next="area"
        label="Pincode"
        placeholder="6 digits"
        inputMode="numeric"
        autoComplete="postal-code"
        onChangeText={changePincode}
        {...(outOfArea && { error: OUT_OF_AREA })}
      />
      <FormField
        form={form}
        name="area"
        label="Area"
        placeholder="Filled in from the pincode"
        autoCapitalize="words"
      />
      {names?.length > 1 && (
        <ChipGroup
          label="Suggestions"
          options={names.map((name) => ({ value: name, label: name }))}
          value={area}
          onChange={(name) => set('area', name)}
        />
      )}
    </>
  );
}
