import { useController } from 'react-hook-form';
import Field from './Field';

/**
 * A Field bound to `name` in a form from `useServerForm`. Return moves to the field named `next`.
 * Without `next` it dismisses the keyboard, and submits the form if `submitOnReturn` is true.
 */
export default function FormField({ form, name, next, submitOnReturn = true, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });

  function handleReturn() {
    if (next) form.setFocus(next);
    else if (submitOnReturn) form.submit();
  }

  const returnKey = props.multiline
    ? null
    : {
        enterKeyHint: next ? 'next' : 'done',
        submitBehavior: next ? 'submit' : 'blurAndSubmit',
        onSubmitEditing: handleReturn,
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
