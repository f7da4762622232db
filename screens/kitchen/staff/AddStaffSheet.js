import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { roleGrantInput } from '#domain/accounts/staff';
import FormField from '../../../components/FormField';
import FormSheet from '../../../components/FormSheet';
import Notice from '../../../components/Notice';
import { useToast } from '../../../context/OverlayContext';
import { useServerForm } from '../../../hooks/useServerForm';
import { useGrantRole } from '../../../hooks/useStaff';
import RoleChoice from './RoleChoice';

const BLANK = { phone: '', role: 'rider', evenIfCustomer: false };

export default function AddStaffSheet({ onClose }) {
  const toast = useToast();
  const [warning, setWarning] = useState(null);
  const form = useServerForm({
    schema: roleGrantInput,
    defaultValues: BLANK,
    action: useGrantRole(),
    onDone,
    onProblem,
  });
  const { role, evenIfCustomer } = useWatch({ control: form.control });

  function onDone({ message }) {
    onClose();
    toast({ tone: 'good', message });
  }

  function onProblem({ reason, message }) {
    if (reason !== 'is-customer') return false;
    setWarning(message);
    form.setValue('evenIfCustomer', true);
    return true;
  }

  // A warning about one number says nothing of the next.
  function changePhone(typed) {
    form.setValue('evenIfCustomer', false);
    form.setValue('phone', typed, { shouldDirty: true });
    form.clearErrors('phone');
  }

  return (
    <FormSheet
      title="Add someone"
      subtitle="They sign in with this number."
      form={form}
      submit={{ label: evenIfCustomer ? 'Add them anyway' : 'Add to staff' }}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="phone"
        label="Mobile number"
        prefix="+91"
        inputMode="tel"
        autoComplete="off"
        readOnly={form.pending}
        onChangeText={changePhone}
        // The role follows, so the Done key only dismisses the keyboard.
        submitOnReturn={false}
      />
      {evenIfCustomer && <Notice tone="warning" title="Is this who you mean?" message={warning} />}
      <RoleChoice value={role} onChange={(picked) => form.setValue('role', picked)} />
    </FormSheet>
  );
}
