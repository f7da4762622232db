// An act takes a scene and its dice. It gives a function that sends the same request each time it is
// called, or nothing when the kitchen holds nothing to do it to.
import { addDays, DAY } from '#domain/calendar';
import { RECHECK_DAYS } from '#domain/billing/checkout';
import { OFFICE } from '../support/booking.js';
import { inputFor, OPERATIONS, pickFrom } from '../support/bookingSteps.js';

const COUPONS = [null, null, null, null, 'WELCOME10', 'TEAM200', 'ONTHEHOUSE'];

/** Picks one of `records` for `send`. */
export function onOneOf(records, dice, send) {
  const record = pickFrom(records, dice);
  return record && (() => send(record));
}

function book({ customer, own, now, today, requestId }, dice) {
  const deliveries = own('deliveries').filter(({ date }) => date >= today);
  const input = inputFor(dice, { deliveries }, { now, addresses: own('addresses') });
  return () => customer.call(dice.name, { ...input, requestId });
}

/** Places an order. Unless it is free, `then(scene, orderId)` says what happens at the provider. */
const ordering = (then) => (scene, dice) => async () => {
  const { orderId, status } = await scene.customer.call('createOrder', {
    productId: `${dice.type}-${[5, 10, 20][dice.size % 3]}`,
    couponCode: pickFrom(COUPONS, dice),
    requestId: scene.requestId,
  });
  if (status !== 'paid') await then(scene, orderId);
};

const settling =
  (outcome) =>
  async ({ kitchen, customer }, orderId) => {
    await kitchen.providers.payments.settle(orderId, outcome);
    await customer.call('confirmPayment', { orderId });
  };

export const CUSTOMER_ACTS = {
  ...Object.fromEntries(Object.keys(OPERATIONS).map((name) => [name, book])),

  buy: ordering(settling('paid')),
  failToPay: ordering(settling('failed')),
  walkAway: ordering(() => {}),
  payWrongAmount: ordering(async (scene, orderId) => {
    await scene.kitchen.store.update('devOrders', `order_${orderId}`, { amountPaise: 100_000 });
    await settling('paid')(scene, orderId);
  }),

  payLate: ({ kitchen, records, now }, dice) =>
    onOneOf(
      records.payments.filter(
        ({ status, createdAt }) => status !== 'paid' && now - createdAt < RECHECK_DAYS * DAY,
      ),
      dice,
      ({ id }) => kitchen.providers.payments.settle(id, 'paid'),
    ),

  saveAddress({ customer, own, requestId }, dice) {
    const id = pickFrom([...own('addresses'), null], dice)?.id;
    const address = { ...OFFICE, id, floorDesk: `Desk ${dice.size}`, requestId };
    return () => customer.call('saveAddress', address);
  },

  deleteAddress({ customer, own }, dice) {
    const [first, ...others] = own('addresses');
    return onOneOf(others, dice, ({ id }) =>
      customer.call('deleteAddress', { addressId: first.id, replacementId: id }),
    );
  },

  rateDelivery: ({ customer, own }, dice) =>
    onOneOf(
      own('deliveries').filter(({ status }) => status === 'delivered'),
      dice,
      ({ id }) => customer.call('rateDelivery', { deliveryId: id, stars: dice.qty }),
    ),

  reportProblem: ({ customer, own, today }, dice) =>
    onOneOf(
      own('deliveries').filter(({ date }) => date <= today && date >= addDays(today, -2)),
      dice,
      ({ id }) => customer.call('reportProblem', { deliveryId: id, topic: 'missing' }),
    ),

  requestDeletion:
    ({ customer }) =>
    () =>
      customer.call('requestDeletion'),

  keepAccount: ({ leavers }, dice) => onOneOf(leavers, dice, ({ call }) => call('keepAccount')),
};
