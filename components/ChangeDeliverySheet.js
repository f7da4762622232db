import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch } from 'react-hook-form';
import { changeDelivery } from '#domain/booking/deliveryChanges';
import { changeInput } from '#domain/booking/inputs';
import { placeProblem } from '#domain/booking/places';
import { counted, shortDate } from '#domain/wording';
import { useConfirm } from '../context/OverlayContext';
import { useBookWithPlaces } from '../hooks/useBook';
import { useChangeDelivery } from '../hooks/useDeliveries';
import { useDeliveryPreview } from '../hooks/useDeliveryPreview';
import { DISCARD_QUESTION } from '../hooks/useLeaveGuard';
import { useReportToast } from '../hooks/useReportToast';
import AddAddressButton from './AddAddressButton';
import AddressOptions from './AddressOptions';
import BowlsRow from './BowlsRow';
import Button from './Button';
import ListCard from './ListCard';
import Loaded from './Loaded';
import PreviewWarnings from './PreviewWarnings';
import RiderNoteField from './RiderNoteField';
import Section from './Section';
import Sheet from './Sheet';
import SkeletonCards from './SkeletonCards';
import SlotChips from './SlotChips';

function costInWords(more) {
  if (more > 0) return counted(more, 'more credit');
  return more < 0 ? `${counted(-more, 'credit')} back` : null;
}

/** Changes one open delivery's slot, bowls, address or note, and leaves its schedule alone. */
export default function ChangeDeliverySheet({ delivery, onClose }) {
  const { id: deliveryId, date, slotId, qty, addressId, riderNote } = delivery;
  const query = useBookWithPlaces();
  const change = useChangeDelivery();
  const showReport = useReportToast();
  const confirm = useConfirm();
  const form = useForm({
    resolver: valibotResolver(changeInput),
    defaultValues: { deliveryId, slotId, qty, addressId, riderNote: riderNote ?? '' },
  });
  const { isDirty, dirtyFields } = form.formState;
  const values = useWatch({ control: form.control });
  const outcome = useDeliveryPreview(changeDelivery, query.data, values);
  const bind = (name) => ({
    value: values[name],
    onChange: (value) => form.setValue(name, value, { shouldDirty: true }),
  });

  async function leave() {
    if (!dirtyFields.riderNote || (await confirm(DISCARD_QUESTION))) onClose();
  }

  function onDone(report) {
    onClose();
    showReport(report);
  }
  const submit = form.handleSubmit((changes) =>
    change.run({ ...changes, whenShort: outcome.whenShort }, { onDone }),
  );

  return (
    <Sheet
      title={`Change ${shortDate(date)}`}
      subtitle="Only this delivery changes"
      onClose={leave}
      footer={
        <Button
          needsConnection
          label="Save changes"
          busy={change.pending}
          disabled={!isDirty || !outcome?.report}
          onPress={submit}
        />
      }
    >
      <Loaded queries={[query]} skeleton={<SkeletonCards heights={[76, 72, 100, 76]} />}>
        {({ world }) => (
          <>
            <SlotChips
              slots={world.slots}
              problemWith={(slot) => slot.id !== slotId && placeProblem(world, date, slot)}
              {...bind('slotId')}
            />
            <PreviewWarnings outcome={outcome} />
            <ListCard>
              <BowlsRow detail={costInWords((outcome.report?.qty ?? qty) - qty)} {...bind('qty')} />
            </ListCard>
            <Section title="Deliver to">
              <AddressOptions addresses={world.addresses} {...bind('addressId')} />
              <AddAddressButton addressCount={world.addresses.length} />
            </Section>
            <RiderNoteField form={{ ...form, submit }} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
