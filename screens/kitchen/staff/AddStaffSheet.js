import { useWatch } from 'react-hook-form';
import { roleGrantInput, STAFF_ROLES } from '#domain/staff';
import Button from '../../../components/Button';
import FormField from '../../../components/FormField';
import Sheet from '../../../components/Sheet';
import { useConfirm, useToast } from '../../../context/OverlayContext';
import { DISCARD_QUESTION } from '../../../hooks/useLeaveGuard';
import { useServerForm } from '../../../hooks/useServerForm';
import { useGrantRole } from '../../../hooks/useStaff';
import RoleChoice from './RoleChoice';

const BLANK = { phone: '', role: 'rider' };

export default function AddStaffSheet({ onClose }) {
  const toast = useToast();
  const confirm = useConfirm();
  const grant = useGrantRole();
  const form = useServerForm({
    schema: roleGrantInput,
    defaultValues: BLANK,
    action: grant,
    onDone,
    onProblem,
  });
  const { phone, role } = useWatch({ control: form.control });

  function onDone({ message }) {
    onClose();
    toast({ tone: 'good', message });
  }

  function onProblem({ reason, message }) {
    if (reason !== 'is-customer') return false;
    const question = {
      title: 'This is a customer',
      message,
      yes: `Make them ${STAFF_ROLES[role].one}`,
      icon: 'person',
    };
    confirm(question).then(
      (agreed) => agreed && grant.run({ phone, role, evenIfCustomer: true }, { onDone }),
    );
    return true;
  }

  async function close() {
    if (!phone || (await confirm(DISCARD_QUESTION))) onClose();
  }

  return (
    <Sheet
      title="Add someone"
      subtitle="They sign in to Katori with this number."
      onClose={close}
      footer={
        <Button needsConnection label="Add to staff" busy={form.pending} onPress={form.submit} />
      }
    >
      <FormField
        form={form}
        name="phone"
        label="Mobile number"
        prefix="+91"
        inputMode="tel"
        autoComplete="off"
      />
      <RoleChoice value={role} onChange={(picked) => form.setValue('role', picked)} />
    </Sheet>
  );
}
