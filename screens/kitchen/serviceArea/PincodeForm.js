import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { areaOf } from '#domain/catalog/pincodeDirectory';
import { pincodeList, pincodesInput } from '#domain/catalog/serviceArea';
import { counted } from '#domain/wording';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import FormField from '../../../components/FormField';
import Row from '../../../components/Row';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServerForm } from '../../../hooks/useServerForm';
import { useAddPincodes } from '../../../hooks/useSettings';
import { getFontScale } from '../../../utils/fontScale';

const BLANK = { pincodes: '' };
const readSoFar = v.fallback(pincodeList, []);

/** A box to paste pincodes into, which names each area as it is read. */
export default function PincodeForm({ served, onAdded }) {
  const form = useServerForm({
    schema: pincodesInput,
    defaultValues: BLANK,
    action: useAddPincodes(),
    onDone,
  });
  const read = v.parse(readSoFar, useWatch({ control: form.control, name: 'pincodes' }));
  const fresh = read.filter((pincode) => !served.includes(pincode));
  useLeaveGuard(form.formState.isDirty);

  function onDone(result, input) {
    form.reset();
    onAdded(result, input);
  }

  return (
    <Card>
      <FormField
        multiline
        form={form}
        name="pincodes"
        label="Pincodes"
        placeholder="Type or paste, with commas, spaces or line breaks"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        style={{ minHeight: 72 * getFontScale() }}
      />
      {read.length > 0 && (
        <Row gap={6} wrap>
          {read.map((pincode) =>
            fresh.includes(pincode) ? (
              <Badge
                key={pincode}
                tone="good"
                icon="add"
                label={`${pincode} ${areaOf(pincode).names[0] ?? ''}`.trim()}
              />
            ) : (
              <Badge key={pincode} tone="neutral" label={`${pincode} already served`} />
            ),
          )}
        </Row>
      )}
      <Button
        compact
        needsConnection
        label={fresh.length ? `Add ${counted(fresh.length, 'pincode')}` : 'Add pincodes'}
        busy={form.pending}
        onPress={form.submit}
      />
    </Card>
  );
}
