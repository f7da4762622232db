import FormField from './FormField';

export default function RiderNoteField(props) {
  return (
    <FormField
      optional
      name="riderNote"
      label="Note for the rider"
      placeholder="Leave it at reception"
      {...props}
    />
  );
}
