import { useNavigation } from '@react-navigation/native';
import { addressInput } from '#domain/accounts/address';
import Button from '../../../components/Button';
import EditorScreen from '../../../components/EditorScreen';
import FormField from '../../../components/FormField';
import { useSaveAddress } from '../../../hooks/useAddresses';
import { useEditor } from '../../../hooks/useEditor';
import { useSettings } from '../../../hooks/useSettings';
import AreaFields from './AreaFields';
import LabelField from './LabelField';
import { USUAL_LABELS } from './labels';
import PinField from './PinField';

const BLANK = { line1: '', floorDesk: '', pincode: '', area: '', lat: null, lng: null };

const unusedLabel = (saved) =>
  USUAL_LABELS.find(({ value }) => !saved.some(({ label }) => label === value))?.value ?? '';

/** Edits `address`, or adds one to those already `saved`. */
export default function AddressForm({ title, address, saved }) {
  const navigation = useNavigation();
  const serviceArea = useSettings('serviceArea').data;
  const form = useEditor({
    schema: addressInput,
    initial: { ...BLANK, label: unusedLabel(saved), ...address },
    action: useSaveAddress(),
    savedMessage: 'Address saved',
  });

  return (
    <EditorScreen
      form={form}
      title={title}
      subtitle={address ? 'Orders past their cutoff keep the old one.' : 'Where do we deliver?'}
      aside={
        !saved.length && <Button compact kind="quiet" label="Later" onPress={navigation.goBack} />
      }
      saveLabel="Save address"
    >
      <LabelField form={form} />
      <FormField
        form={form}
        name="line1"
        next="floorDesk"
        label="Building"
        placeholder="Company, building and street"
        autoComplete="address-line1"
        autoCapitalize="words"
      />
      <FormField
        optional
        form={form}
        name="floorDesk"
        next="pincode"
        label="Floor and desk"
        placeholder="Floor, desk or flat number"
      />
      <AreaFields form={form} serviceArea={serviceArea} />
      <PinField form={form} serviceArea={serviceArea} />
    </EditorScreen>
  );
}
