import { useController } from 'react-hook-form';
import Field from './Field';

/** A Field bound to `name` in a form from `useServerForm`. `next` is the field that Return moves to. */
export default function FormField({ form, name, next, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const returnKey = props.multiline
    ? null
    : {
        enterKeyHint: next ? 'next' : 'done',
        submitBehavior: next ? 'submit' : 'blurAndSubmit',
        onSubmitEditing: () => (next ? form.setFocus(next) : form.submit()),
      };
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...returnKey}
      {...props}
    />
  );
}
