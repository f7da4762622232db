import { useController } from 'react-hook-form';
import ChipGroup from '../../../../components/ChipGroup';
import FieldError from '../../../../components/FieldError';
import FormField from '../../../../components/FormField';

const TYPES = [
  { value: 'salad', label: 'Salad', icon: 'leaf-outline' },
  { value: 'fruit', label: 'Fruit bowl', icon: 'nutrition-outline' },
];

export default function RecipeFields({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'type' });
  const isFruit = field.value === 'fruit';
  return (
    <>
      <ChipGroup fill label="Type" options={TYPES} value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
      <FormField
        form={form}
        name="name"
        next="ingredients"
        label="Name"
        placeholder="As it reads on the menu"
        autoCapitalize="words"
      />
      <FormField
        multiline
        form={form}
        name="ingredients"
        label="Ingredients"
        placeholder={isFruit ? 'Papaya, pomegranate, chia seeds' : 'Paneer, cucumber, mint curd'}
        hint="The main ones first, with commas between."
      />
      {isFruit && (
        <FormField
          optional
          form={form}
          name="fruitNames"
          next="servingG"
          label="Fruits"
          placeholder="Papaya, pomegranate"
          hint="Customers see the fruit fact for each."
        />
      )}
    </>
  );
}
