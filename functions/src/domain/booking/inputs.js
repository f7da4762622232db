import * as v from 'valibot';
import { DELIVERY_WEEKDAYS } from '../calendar.js';
import { bowlType, date, form, id, line, optional, requestId, wholeNumber } from '../fields.js';

export const MAX_QTY = 5;

const qty = wholeNumber(1, MAX_QTY, `Choose a quantity of 1 to ${MAX_QTY} bowls`);
const slotId = id('Pick a time slot');
const addressId = id('Pick an address');
const deliveryId = id('Pick a delivery');
const riderNote = optional(line('the note', 140));
const whenShort = optional(v.picklist(['ask', 'take', 'cap'], 'Choose ask, take or cap'));

const isDeliveryDay = (day) => DELIVERY_WEEKDAYS.includes(day);

// Each is checked whole, so that a fault is reported at the field and not at one of its entries.
const days = v.pipe(
  v.array(v.unknown(), 'Pick at least one day'),
  v.nonEmpty('Pick at least one day'),
  v.everyItem(isDeliveryDay, 'We deliver Monday to Saturday'),
  v.transform((picked) => DELIVERY_WEEKDAYS.filter((day) => picked.includes(day))),
);

const addressByDay = v.custom(
  (sent) => v.is(v.record(v.picklist(DELIVERY_WEEKDAYS.map(String)), addressId), sent),
  'Pick a saved address for each day from Monday to Saturday',
);

export const scheduleInput = form({
  type: bowlType,
  days,
  slotId,
  qty,
  addressId,
  startDate: date('Pick a real start date'),
  addressByDay: optional(addressByDay),
  riderNote,
});

export const scheduleTypeInput = form({ type: bowlType });

export const pauseInput = v.pipe(
  form({
    type: bowlType,
    from: date('Pick the first day of the pause'),
    to: date('Pick the last day of the pause'),
  }),
  v.forward(
    v.check(({ from, to }) => from <= to, "A pause can't end before it starts"),
    ['to'],
  ),
);

export const riderNoteInput = form({ riderNote });

export const deliveryInput = form({ deliveryId });

export const unskipInput = form({ deliveryId, whenShort });

export const extraInput = form({
  type: bowlType,
  date: date(),
  slotId,
  qty,
  addressId,
  riderNote,
  whenShort,
  requestId,
});

/** A field that is left out stays as it is. A blank note removes the note. */
export const changeInput = form({
  deliveryId,
  slotId: v.optional(slotId),
  qty: v.optional(qty),
  addressId: v.optional(addressId),
  riderNote: v.optional(riderNote),
  whenShort,
});

/** What `saveSchedule` would take to leave `schedule` as it is. */
export const settingsOf = (schedule) => ({
  type: schedule.type,
  days: schedule.days,
  slotId: schedule.slotId,
  qty: schedule.qty,
  addressId: schedule.addressId,
  startDate: schedule.startDate,
  addressByDay: Object.fromEntries(
    Object.entries(schedule.addressByDay ?? {}).filter(
      ([day, other]) => schedule.days.includes(Number(day)) && other !== schedule.addressId,
    ),
  ),
  riderNote: schedule.riderNote ?? null,
});
