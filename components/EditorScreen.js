import Button from './Button';
import Screen from './Screen';

/** A page for a `form` from `useEditor`, with its save button pinned. */
export default function EditorScreen({ form, saveLabel, saveDisabled, ...screen }) {
  const save = (
    <Button
      label={saveLabel}
      needsConnection
      disabled={saveDisabled}
      busy={form.pending}
      onPress={form.submit}
    />
  );
  return <Screen footer={save} {...screen} />;
}
