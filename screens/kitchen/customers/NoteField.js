import FormField from '../../../components/FormField';

export default function NoteField({ form, placeholder }) {
  return (
    <FormField
      form={form}
      name="note"
      label="Note"
      placeholder={placeholder}
      hint="Only staff see it. Leave out names and numbers."
      // The actions that take a note are irreversible, so the Done key only dismisses the keyboard.
      submitOnReturn={false}
    />
  );
}
