import { scheduleOf } from '#domain/booking/book';
import { slotOf } from '#domain/booking/places';
import { isSlotFull } from '#domain/booking/scheduleChanges';
import { describeAddresses } from '#domain/booking/scheduleWords';
import { slotCutoffInWords } from '#domain/catalog/slots';
import AddressRow from '../../../components/AddressRow';
import BowlsRow from '../../../components/BowlsRow';
import ListCard from '../../../components/ListCard';
import RiderNoteRow from '../../../components/RiderNoteRow';
import SlotChips from '../../../components/SlotChips';
import AddressByDay from './AddressByDay';
import DayToggles from './DayToggles';
import StartRow from './StartRow';

export default function ScheduleFields({ book, world, settings, onEdit }) {
  const { slots, addresses } = world;
  const schedule = scheduleOf(book, settings.type);
  const running = schedule?.active ? schedule : null;
  const slot = slotOf(world, settings.slotId);
  const bind = (name) => ({
    value: settings[name],
    onChange: (value) => onEdit({ [name]: value }),
  });
  const isFull = ({ id: slotId }) =>
    slotId !== running?.slotId && isSlotFull(book, world, { ...settings, slotId });

  return (
    <>
      <DayToggles qty={settings.qty} {...bind('days')} />
      <SlotChips
        slots={slots}
        aside={slot && `Skip by ${slotCutoffInWords(slot)}`}
        problemWith={(slot) => isFull(slot) && 'full'}
        {...bind('slotId')}
      />
      <ListCard>
        <BowlsRow title="Bowls each time" {...bind('qty')} />
        <AddressRow
          addresses={addresses}
          summary={describeAddresses(addresses, settings)}
          {...bind('addressId')}
        >
          <AddressByDay addresses={addresses} settings={settings} onEdit={onEdit} />
        </AddressRow>
        <StartRow
          world={world}
          slotId={settings.slotId}
          running={Boolean(running)}
          {...bind('startDate')}
        />
        <RiderNoteRow {...bind('riderNote')} />
      </ListCard>
    </>
  );
}
