import { refuseStaleSave } from '../domain/catalog/revisions.js';
import { Refusal } from '../domain/refusal.js';
import { slotCutoffInWords, slotChoiceInput, slotInput } from '../domain/catalog/slots.js';
import { counted, timeRange } from '../domain/wording.js';
import { recordStaffAction } from '../platform/audit.js';
import { saveListed } from './saveListed.js';

// Customers know a slot by its times alone.
function refuseTwin(slot, others) {
  const twin = others.find(({ start, end }) => start === slot.start && end === slot.end);
  if (twin)
    throw new Refusal('taken', `${twin.label} already runs ${timeRange(slot)}`, { field: 'end' });
}

/** Deliveries keep the times and cutoff they were booked with, and their places. */
export const saveSlot = {
  access: ['kitchen'],
  input: slotInput,
  async run(ctx, { id, requestId, revision, ...slot }) {
    const slotId = await saveListed(ctx, 'timeSlots', { id, requestId }, (tx, found) => {
      refuseStaleSave(found.before, { requestId, revision }, 'time slot');
      refuseTwin(slot, found.others);
      tx.set('timeSlots', found.id, {
        active: true,
        ...found.before,
        ...slot,
        revision: requestId,
      });
      const terms = `${timeRange(slot)}, ${counted(slot.capacity, 'drop')}, cutoff ${slotCutoffInWords(slot)}`;
      const summary = `${found.before ? 'Edited' : 'Added'} the ${slot.label} slot: ${terms}`;
      recordStaffAction(tx, ctx, { action: 'saveSlot', summary });
    });
    return { slotId };
  },
};

export const restoreSlot = {
  access: ['kitchen'],
  input: slotChoiceInput,
  async run(ctx, { slotId }) {
    await saveListed(ctx, 'timeSlots', { id: slotId }, (tx, { before: slot, others }) => {
      if (slot.active) return;
      refuseTwin(slot, others);
      tx.update('timeSlots', slotId, { active: true, movingToId: null });
      recordStaffAction(tx, ctx, {
        action: 'restoreSlot',
        summary: `Offered the ${slot.label} slot again`,
      });
    });
  },
};
