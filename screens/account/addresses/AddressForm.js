import { useState } from 'react';
import { addressInput } from '#domain/accounts/address';
import Button from '../../../components/Button';
import FormField from '../../../components/FormField';
import Screen from '../../../components/Screen';
import { useToast } from '../../../context/OverlayContext';
import { useSaveAddress } from '../../../hooks/useAddresses';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useRequestId } from '../../../hooks/useRequestId';
import { useServerForm } from '../../../hooks/useServerForm';
import { useSettings } from '../../../hooks/useSettings';
import AreaFields from './AreaFields';
import LabelField from './LabelField';
import { USUAL_LABELS } from './labels';
import PinField from './PinField';

const BLANK = { line1: '', floorDesk: '', pincode: '', area: '', lat: null, lng: null };

const unusedLabel = (saved) =>
  USUAL_LABELS.find(({ value }) => !saved.some(({ label }) => label === value))?.value ?? '';

/** Edits `address`, or adds one to those already `saved`. */
export default function AddressForm({ title, address, saved, onLeave }) {
  const toast = useToast();
  const serviceArea = useSettings('serviceArea').data;
  const [requestId] = useRequestId();
  const [defaultValues] = useState({ ...BLANK, label: unusedLabel(saved), ...address, requestId });
  const form = useServerForm({
    schema: addressInput,
    defaultValues,
    action: useSaveAddress(),
    onDone: finish,
  });
  const markSaved = useLeaveGuard(form.formState.isDirty);

  function finish() {
    markSaved();
    toast({ tone: 'good', message: 'Address saved' });
    onLeave();
  }

  return (
    <Screen
      title={title}
      subtitle={address ? 'Orders past their cutoff keep the old one.' : 'Where do we deliver?'}
      aside={!saved.length && <Button compact kind="quiet" label="Later" onPress={onLeave} />}
      footer={
        <Button label="Save address" needsConnection busy={form.pending} onPress={form.submit} />
      }
    >
      <LabelField form={form} initial={defaultValues.label} />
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
    </Screen>
  );
}
