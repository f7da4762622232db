import { useState } from 'react';
import ChipGroup from '../../../components/ChipGroup';
import FormField from '../../../components/FormField';
import { labelChoiceOf, OWN_LABEL, USUAL_LABELS } from './labels';

const CHOICES = [...USUAL_LABELS, OWN_LABEL];

export default function LabelField({ form }) {
  const [choice, setChoice] = useState(labelChoiceOf(form.values.label).value);

  function choose(label) {
    if (label === choice) return;
    setChoice(label);
    form.setValue('label', label, { shouldDirty: true });
  }

  return (
    <>
      <ChipGroup fill label="Kind of place" options={CHOICES} value={choice} onChange={choose} />
      {choice === OWN_LABEL.value && (
        <FormField
          form={form}
          name="label"
          next="line1"
          label="Label"
          placeholder="Studio, clinic, Mum's place"
        />
      )}
    </>
  );
}
