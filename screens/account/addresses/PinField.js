import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { pinOf, servedAreaOf } from '#domain/accounts/address';
import Button from '../../../components/Button';
import FieldError from '../../../components/FieldError';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useServices } from '../../../context/PlatformContext';
import MyLocationButton from './MyLocationButton';
import PinPreview from './PinPreview';
import PinSheet from './PinSheet';

export default function PinField({ form, serviceArea }) {
  const { control } = form;
  const hasMap = Boolean(useServices().MapView);
  const [lat, lng, pincode] = useWatch({ control, name: ['lat', 'lng', 'pincode'] });
  const { errors, dirtyFields } = useFormState({ control });
  const [placing, setPlacing] = useState(false);
  const pin = pinOf({ lat, lng });
  const centre = pin ?? pinOf(servedAreaOf(serviceArea, pincode) ?? {});
  const frame = centre ? [centre] : [];

  function openMap() {
    Keyboard.dismiss();
    setPlacing(true);
  }

  function setPin(next) {
    form.setValue('lng', next?.lng ?? null, { shouldDirty: true });
    form.setValue('lat', next?.lat ?? null, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Stack gap={8}>
      <Row gap={6} align="baseline" wrap>
        <Text type="label">Map pin</Text>
        <Text type="small" color="soft">
          optional, helps your rider
        </Text>
      </Row>
      {hasMap && <PinPreview pin={pin} frame={frame} onPress={openMap} />}
      <FieldError message={errors.lat?.message} />
      {pin && dirtyFields.pincode && !dirtyFields.lat && (
        <Notice
          tone="warning"
          message="The pincode changed. Is the pin still in the right place?"
        />
      )}
      <MyLocationButton onFound={setPin}>
        {pin && (
          <Button
            compact
            kind="outline"
            label="Remove pin"
            style={{ flexGrow: 1 }}
            onPress={() => setPin(null)}
          />
        )}
      </MyLocationButton>
      {placing && (
        <PinSheet pin={pin} frame={frame} onChange={setPin} onClose={() => setPlacing(false)} />
      )}
    </Stack>
  );
}
