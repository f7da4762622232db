import { useState } from 'react';
import { SECOND } from '#domain/calendar';
import { codeRequestInput, RESEND_WAIT } from '#domain/accounts/signInCode';
import { useServerForm } from '../hooks/useServerForm';
import { useRequestCode } from '../hooks/useSession';
import Button from './Button';
import CodeForm from './CodeForm';
import FormField from './FormField';
import Stack from './Stack';

const sentTo = (phone, wait = RESEND_WAIT) => ({ phone, resendAt: Date.now() + wait });

/**
 * Asks for a number and then its code, and runs `action` with both. `label` names that last step,
 * and `intro` and `children` show above and below the number.
 */
export default function PhoneProof({ action, label, onDone, intro, children }) {
  const [sent, setSent] = useState(null);
  const request = useRequestCode();
  const onSent = (result, { phone }) => setSent(sentTo(phone));

  // A code went out moments ago and still works, so ask for that one.
  function resumeIfSent({ reason, phone, waitSeconds }) {
    if (reason === 'too-soon') setSent(sentTo(phone, waitSeconds * SECOND));
    return reason === 'too-soon';
  }

  const form = useServerForm({
    schema: codeRequestInput,
    defaultValues: { phone: '' },
    action: request,
    onDone: onSent,
    onProblem: resumeIfSent,
  });

  function returnIfNumberRefused({ field, message }) {
    if (field !== 'phone') return false;
    setSent(null);
    form.setError('phone', { message });
    return true;
  }

  if (sent) {
    return (
      <CodeForm
        key={sent.resendAt}
        sent={sent}
        label={label}
        action={action}
        onDone={onDone}
        onProblem={returnIfNumberRefused}
        resending={request.pending}
        onResend={() => request.run(sent, { onDone: onSent, onProblem: resumeIfSent })}
        onChangeNumber={() => setSent(null)}
      />
    );
  }
  return (
    <Stack>
      {intro}
      <FormField
        form={form}
        name="phone"
        label="Mobile number"
        prefix="+91"
        placeholder="10 digits"
        inputMode="tel"
        autoComplete="tel"
      />
      <Button label="Send code" needsConnection busy={form.pending} onPress={form.submit} />
      {children}
    </Stack>
  );
}
