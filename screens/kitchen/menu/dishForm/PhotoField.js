import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { NOT_A_PHOTO, PHOTO_LIMITS, photoInput } from '#domain/menuEditing/photo';
import Badge from '../../../../components/Badge';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import DishPicture from '../../../../components/DishPicture';
import FieldError from '../../../../components/FieldError';
import IconButton from '../../../../components/IconButton';
import Row from '../../../../components/Row';
import Stack from '../../../../components/Stack';
import Text from '../../../../components/Text';
import { useServices } from '../../../../context/PlatformContext';

const CAMERA_DENIED = "Katori isn't allowed to use the camera. Allow it in your phone's settings.";
const CAMERA_FAILED = "The camera didn't give us a photo. Choose one instead.";

/** Uploads a photo as soon as it is picked, so that what shows is what customers will see. */
export default function PhotoField({ form: { control, setError, clearErrors }, upload }) {
  const { photoPicker } = useServices();
  const type = useWatch({ control, name: 'type' });
  const { field, fieldState } = useController({ control, name: 'photoUrl' });
  const refuse = (message) => setError('photoUrl', { message });

  function send(base64) {
    if (base64 === null) return;
    const { issues } = v.safeParse(photoInput, { base64 });
    if (issues) return refuse(issues[0].message);
    clearErrors('photoUrl');
    upload.run(
      { base64 },
      {
        onDone: ({ photoUrl }) => field.onChange(photoUrl),
        onProblem({ message, canRetry }) {
          if (!canRetry) refuse(message);
          return !canRetry;
        },
      },
    );
  }

  const choose = () => photoPicker.choose().then(send, () => refuse(NOT_A_PHOTO));

  async function take() {
    if (await photoPicker.askForCamera())
      photoPicker.take().then(send, () => refuse(CAMERA_FAILED));
    else refuse(CAMERA_DENIED);
  }

  const source = { compact: true, needsConnection: true, kind: 'soft', style: styles.source };
  return (
    <Card flush>
      <DishPicture
        full
        item={{ type, photoUrl: field.value }}
        style={styles.picture}
        plateStyle={[styles.plate, !field.value && styles.standIn]}
      />
      <Stack gap={8} style={styles.controls}>
        {upload.pending ? (
          <Button {...source} busy label="Uploading" />
        ) : (
          <Row gap={8} wrap>
            <Button {...source} icon="images-outline" label="Choose photo" onPress={choose} />
            <Button {...source} icon="camera-outline" label="Camera" onPress={take} />
          </Row>
        )}
        {fieldState.error ? (
          <FieldError message={fieldState.error.message} />
        ) : (
          <Text type="small" color="soft" align="center">
            {PHOTO_LIMITS}
          </Text>
        )}
      </Stack>
      {field.value ? (
        <IconButton
          icon="trash-outline"
          label="Remove photo"
          style={styles.corner}
          onPress={() => field.onChange(null)}
        />
      ) : (
        <Badge raised tone={type} label="No photo yet" style={styles.corner} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 1.8 },
  plate: { height: '92%' },
  standIn: { opacity: 0.35 },
  controls: { padding: 12 },
  source: { flexGrow: 1 },
  corner: { position: 'absolute', top: 10, right: 10 },
});
