import Field from '../../../components/Field';

export default function DishSearch({ value, onChange, found }) {
  return (
    <Field
      label="Find a dish"
      placeholder="Name or ingredient"
      inputMode="search"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      hint={found ? null : 'No dish matches that. Try fewer words.'}
    />
  );
}
