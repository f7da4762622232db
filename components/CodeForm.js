import { useController } from 'react-hook-form';
import { phoneInWords } from '#domain/accounts/phone';
import { CODE_LENGTH, codeInput } from '#domain/accounts/signInCode';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useCountdown } from '../hooks/useCountdown';
import { useServerForm } from '../hooks/useServerForm';
import Button from './Button';
import CodeInput from './CodeInput';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/** Takes the code that was `sent`, `{ phone, resendAt }`, and submits it with its last digit. */
export default function CodeForm({ sent, label, resending, onResend, onChangeNumber, ...server }) {
  const { phone, resendAt } = sent;
  const wait = useCountdown(resendAt);
  useAndroidBack(onChangeNumber);
  const form = useServerForm({ schema: codeInput, defaultValues: { phone, code: '' }, ...server });
  const {
    field: { ref, value },
    fieldState: { error },
  } = useController({ control: form.control, name: 'code' });

  function change(code) {
    if (form.pending || code === value) return;
    form.setValue('code', code);
    form.clearErrors();
    if (code.length === CODE_LENGTH) form.submit();
  }

  return (
    <Stack>
      <Stack gap={2}>
        <Text type="title" role="heading" aria-level={2}>
          Enter your code
        </Text>
        <Text color="soft">
          We texted it to <Text type="strong">{phoneInWords(phone)}</Text>
        </Text>
      </Stack>
      <CodeInput ref={ref} value={value} onChange={change} error={error?.message} />
      <Button label={label} needsConnection busy={form.pending} onPress={form.submit} />
      <Row justify="space-between" gap={0} wrap>
        <Button compact kind="quiet" label="Change number" onPress={onChangeNumber} />
        <Button
          compact
          needsConnection
          kind="quiet"
          label={wait ? `Resend in 0:${String(wait).padStart(2, '0')}` : 'Resend code'}
          disabled={wait > 0}
          busy={resending}
          onPress={onResend}
        />
      </Row>
    </Stack>
  );
}
