import { moveOffSlot } from '../booking/upkeep.js';
import { cutoffOf } from '../domain/booking/places.js';
import { Refusal } from '../domain/refusal.js';
import { slotRetirementInput } from '../domain/catalog/slots.js';
import { isOpen } from '../domain/statuses.js';
import { recordStaffAction } from '../platform/audit.js';

// Few enough that a call answers well inside the app's 15 seconds.
const CUSTOMERS_PER_CALL = 25;

const inSlot = (store, collection, slotId) => store.query(collection).where('slotId', '==', slotId);
const customersOf = (records) => [...new Set(records.map(({ userId }) => userId))];

async function openDeliveriesIn({ store, now }, slotId) {
  const coming = inSlot(store, 'deliveries', slotId).where('cutoffAt', '>', new Date(now));
  return (await store.find(coming)).filter((delivery) => isOpen(delivery, now));
}

async function isInUse(ctx, slotId) {
  const running = inSlot(ctx.store, 'schedules', slotId).where('active', '==', true);
  return (await ctx.store.count(running)) > 0 || (await openDeliveriesIn(ctx, slotId)).length > 0;
}

// Under the lock nobody can be moved into a slot that another operator has just retired.
async function lockReplacement(tx, { slotId, replacementId }) {
  const replacement = await tx.get('timeSlots', replacementId);
  if (replacement?.active && replacementId !== slotId) return replacement;
  throw new Refusal('bad-input', 'Choose another slot that is on offer.', {
    field: 'replacementId',
  });
}

/** Takes the slot off offer, and gives its replacement or null. */
const withdraw = (ctx, { slotId, replacementId }) =>
  ctx.store.transact(async (tx) => {
    const slot = await tx.get('timeSlots', slotId);
    if (!slot) throw new Refusal('not-found', "That time slot doesn't exist.");
    const replacement = replacementId && (await lockReplacement(tx, { slotId, replacementId }));
    if (!replacement && (await isInUse(ctx, slotId))) {
      throw new Refusal('in-use', 'Customers use this slot. Choose another for them.');
    }
    tx.update('timeSlots', slotId, { active: false, movingToId: replacementId });
    if (slot.active) {
      const moving = replacement ? `, moving its customers to ${replacement.label}` : '';
      recordStaffAction(tx, ctx, {
        action: 'retireSlot',
        summary: `Retired the ${slot.label} slot${moving}`,
      });
    }
    return replacement;
  });

// Schedules take most deliveries with them, so the longer list is read only once they have gone.
async function nextToMove(ctx, slotId, replacement) {
  const { store, now } = ctx;
  const schedules = await store.find(inSlot(store, 'schedules', slotId).limit(CUSTOMERS_PER_CALL));
  if (schedules.length) return customersOf(schedules);
  const open = await openDeliveriesIn(ctx, slotId);
  const movable = open.filter(({ date }) => now < cutoffOf(date, replacement));
  return customersOf(movable).slice(0, CUSTOMERS_PER_CALL);
}

/** Moves some customers each time. Call it until `finished`; till then the slot has `movingToId`. */
export const retireSlot = {
  access: ['kitchen'],
  input: slotRetirementInput,
  async run(ctx, input) {
    const { slotId } = input;
    const replacement = await withdraw(ctx, input);
    const userIds = replacement ? await nextToMove(ctx, slotId, replacement) : [];
    for (const userId of userIds) {
      await ctx.store.transact(async (tx) =>
        moveOffSlot(ctx, tx, { userId, slotId, replacement: await lockReplacement(tx, input) }),
      );
    }
    const finished = userIds.length === 0;
    if (finished) await ctx.store.update('timeSlots', slotId, { movingToId: null });
    return { customers: userIds.length, finished };
  },
};
