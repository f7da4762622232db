import { endAfterMove, slotFields, slotInput } from '#domain/catalog/slots';
import { clockTime, counted } from '#domain/wording';
import EditorScreen from '../../../components/EditorScreen';
import FieldPair from '../../../components/FieldPair';
import FormField from '../../../components/FormField';
import Notice from '../../../components/Notice';
import PickerField from '../../../components/PickerField';
import { useEditor, validPart } from '../../../hooks/useEditor';
import { useSaveSlot } from '../../../hooks/useSlots';
import SlotSummary from './SlotSummary';
import TimeSheet from './TimeSheet';
import { useComingLoads } from './useComingLoads';

const USUAL = { start: '12:30', end: '13:30', capacity: 100, cutoffHoursBefore: 12 };

const asTyped = (slot) => ({
  label: '',
  ...slot,
  capacity: String(slot.capacity),
  cutoffHoursBefore: String(slot.cutoffHoursBefore),
});

export default function SlotForm({ title, slot = USUAL }) {
  const form = useEditor({
    schema: slotInput,
    initial: asTyped(slot),
    action: useSaveSlot(),
    savedMessage: 'Time slot saved',
  });
  const { errors } = form.formState;
  const draft = { label: 'New slot', ...slot, ...validPart(slotFields, form.values) };
  const loadsOf = useComingLoads();
  const daysOver = loadsOf?.(draft).filter(({ count }) => count > draft.capacity).length;

  function moveStart(start) {
    form.set('start', start);
    form.set('end', endAfterMove(draft, start));
  }

  const timeField = (name, label, onChange) => (
    <PickerField
      label={label}
      icon="time-outline"
      value={clockTime(draft[name])}
      error={errors[name]}
    >
      {(close) => (
        <TimeSheet title={`${label} at`} value={draft[name]} onChange={onChange} onClose={close} />
      )}
    </PickerField>
  );

  return (
    <EditorScreen form={form} title={title} saveLabel="Save slot">
      <SlotSummary slot={draft} testID="preview" />
      <FormField
        form={form}
        name="label"
        next="capacity"
        label="Name"
        placeholder="Lunch"
        autoCapitalize="words"
      />
      <FieldPair>
        {timeField('start', 'Starts', moveStart)}
        {timeField('end', 'Ends', (end) => form.set('end', end))}
      </FieldPair>
      <FieldPair>
        <FormField
          form={form}
          name="capacity"
          next="cutoffHoursBefore"
          label="Drops a day"
          hint="Desks, not bowls"
          inputMode="numeric"
        />
        <FormField
          form={form}
          name="cutoffHoursBefore"
          label="Cutoff in hours"
          hint="Before it starts"
          inputMode="numeric"
        />
      </FieldPair>
      {daysOver > 0 && (
        <Notice
          tone="warning"
          title={`${counted(daysOver, 'day is', 'days are')} already over this limit`}
          message="Nobody loses their place. A full day takes no new drops."
        />
      )}
      {slot.id && <Notice message="Deliveries already booked keep their times and cutoff." />}
    </EditorScreen>
  );
}
