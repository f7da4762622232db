import assert from 'node:assert/strict';
import { hasSpentCredits } from '#domain/booking/book';
import { addDays } from '#domain/calendar';
import { FAIL_REASONS } from '#domain/fulfilment/failReasons';
import { SETTLEMENTS } from '#domain/billing/refunds';
import { isUnfinished } from '#domain/statuses';
import { extensionRange } from '#domain/support/support';
import { pickFrom } from '../support/bookingSteps.js';
import { SPROUT_CHAAT } from '../support/menuEditor.js';
import { onOneOf } from './customerActs.js';

export const MONEY_JOBS = ['settleOpenOrders', 'recheckFailedOrders'];
export const NIGHT_JOBS = ['settleOpenOrders', 'expirePasses', 'removeAccounts', 'bookSchedules'];
const OTHER_JOBS = ['refundClosedDays', 'followMenu', 'warnOfCredits', 'remindOfCutoffs'];

export async function runWholeJobs(kitchen, names) {
  for (const [name, tally] of Object.entries(await kitchen.runJobs(...names))) {
    assert.ok(!tally?.failed, `${name} could not finish`);
  }
}

/** The operator calls `name` about a record that `suits`, with the input that `inputOf` makes. */
const about = (collection, suits, name, inputOf) => (scene, dice) =>
  onOneOf(
    scene.records[collection].filter((record) => suits(record, scene)),
    dice,
    (record) => scene.staff.nirav.call(name, inputOf(record, dice, scene)),
  );

/** The staff do `work(staff, orders)` on all the deliveries that `suit`. */
const onAll = (suit, work) => (scene) => {
  const orders = scene.records.deliveries.filter((delivery) => suit(delivery, scene));
  return orders.length > 0 && (() => work(scene.staff, orders));
};

const any = () => true;
const isDue = (one, { now }) => isUnfinished(one) && one.cutoffAt <= now;
const isToMake = (one, scene) => isDue(one, scene) && one.date >= scene.today;
const isOut = ({ status }) => status === 'out_for_delivery';
const canEnd = (one, { today }) => isOut(one) || (isUnfinished(one) && one.date < today);
const failReasonOf = ({ size }) => pickFrom(Object.keys(FAIL_REASONS), { pick: size });

export const KITCHEN_ACTS = {
  runJob: ({ kitchen }, dice) =>
    onOneOf([...MONEY_JOBS, ...NIGHT_JOBS, ...OTHER_JOBS], dice, (name) =>
      runWholeJobs(kitchen, [name]),
    ),

  pack: onAll(isToMake, (staff, orders) => staff.pack(orders)),
  sendOut: onAll(isToMake, (staff, orders) => staff.sendOut(orders)),
  deliver: onAll(canEnd, (staff, orders) => staff.move(orders, 'delivered')),
  failDrop: about('deliveries', canEnd, 'moveOrders', ({ id }, dice) => ({
    deliveryIds: [id],
    to: 'failed',
    failReason: failReasonOf(dice),
  })),
  endAsRider: ({ records, staff }, dice) =>
    onOneOf(records.deliveries.filter(isOut), dice, ({ id }) =>
      staff.imran.call(dice.ahead % 2 ? 'markDelivered' : 'markFailed', {
        deliveryId: id,
        failReason: failReasonOf(dice),
      }),
    ),
  cancelOrder: about('deliveries', isUnfinished, 'cancelOrders', ({ id }) => ({
    deliveryIds: [id],
  })),

  makeGood: about(
    'deliveries',
    (one, { now, today }) => hasSpentCredits(one, now) && one.date >= addDays(today, -7),
    'makeDeliveryGood',
    ({ id }) => ({ deliveryId: id, note: 'It was spilt' }),
  ),
  answerReport: about(
    'reports',
    ({ status }) => status === 'open',
    'answerReport',
    ({ id }, { ahead }) => ({ deliveryId: id, makeGood: ahead > 4, reply: 'We are sorry' }),
  ),
  extendPass: about('passes', any, 'extendPass', (pass, { ahead }, { now }) => ({
    passId: pass.id,
    lastDate: addDays(extensionRange(pass, now).min, ahead),
    note: 'They were away',
  })),
  voidPass: about(
    'passes',
    ({ isMakeGood, status }) => !isMakeGood && status !== 'expired',
    'voidPass',
    ({ id }, { size }, { records }) => ({
      passId: id,
      refundPaise: records.invoices.find((invoice) => invoice.id === id).totalPaise,
      reason: 'Bought by mistake',
      evenIfUsed: size % 2 === 0,
    }),
  ),
  settleReview: about(
    'payments',
    ({ needsReview }) => needsReview,
    'settlePaymentReview',
    ({ id }, dice) => ({ paymentId: id, settledAs: pickFrom(Object.keys(SETTLEMENTS), dice) }),
  ),

  closeDay:
    ({ staff, today }, { ahead }) =>
    () =>
      staff.nirav.call('closeDay', { date: addDays(today, ahead % 8), reason: 'Heavy rain' }),
  reopenDay: about(
    'closedDays',
    ({ date }, { today }) => date >= today,
    'reopenDay',
    (day) => day,
  ),

  crowd: about('timeSlots', any, 'saveSlot', (slot, { qty, size }, { requestId }) => ({
    ...slot,
    capacity: qty,
    cutoffHoursBefore: 2 * size,
    requestId,
  })),
  retireOrRestoreSlot({ records: { timeSlots }, staff: { nirav } }, dice) {
    const retired = timeSlots.find(({ active }) => !active);
    if (retired) return () => nirav.call('restoreSlot', { slotId: retired.id });
    return onOneOf(timeSlots, dice, async ({ id }) => {
      const retirement = { slotId: id, replacementId: dice.slotId };
      while (!(await nirav.call('retireSlot', retirement)).finished);
    });
  },

  saveDish({ records, staff, today, requestId }, { type, size, ahead }) {
    const name = `${type} ${size % 3}`;
    const dish = {
      ...SPROUT_CHAAT,
      id: records.menuItems.find((item) => item.name === name)?.id,
      allergens: size % 2 ? ['milk'] : [],
      addDates: [addDays(today, ahead % 4)],
    };
    return () => staff.nirav.call('saveDish', { ...dish, type, name, requestId });
  },
  planDish: about('menuItems', any, 'planDish', ({ id, type }, { ahead }, { today }) => ({
    itemId: id,
    type,
    date: addDays(today, ahead % 8),
  })),
};
