import { useFormState } from 'react-hook-form';
import { useConfirm } from '../context/OverlayContext';
import { DISCARD_QUESTION } from '../hooks/useLeaveGuard';
import Button from './Button';
import Sheet from './Sheet';

/**
 * A Sheet for a `form` from `useServerForm`, which asks before it drops what was typed.
 * `submit` is the props of its pinned button.
 */
export default function FormSheet({ form, submit, onClose, ...sheet }) {
  const { isDirty } = useFormState({ control: form.control });
  const confirm = useConfirm();

  async function leave() {
    if (!isDirty || (await confirm(DISCARD_QUESTION))) onClose();
  }

  return (
    <Sheet
      onClose={leave}
      footer={<Button needsConnection busy={form.pending} onPress={form.submit} {...submit} />}
      {...sheet}
    />
  );
}
