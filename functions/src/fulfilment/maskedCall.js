import { error as logError } from 'firebase-functions/logger';
import pTimeout, { TimeoutError } from 'p-timeout';
import { dateOf, SECOND } from '../domain/calendar.js';
import { isReady } from '../domain/fulfilment/drops.js';
import { Refusal } from '../domain/refusal.js';
import { checkDailyCaps, returnDailyUse } from '../platform/dailyCaps.js';

const CALLS_PER_DROP = 5;
const CALLS_PER_RIDER = 60;
const RINGS_FOR = 30 * SECOND;
const PATIENCE = { milliseconds: 8 * SECOND };

const capsOf = (riderId, deliveryId) => [
  {
    key: `calls about ${deliveryId}`,
    limit: CALLS_PER_DROP,
    message: `This customer has been called ${CALLS_PER_DROP} times. Ask at reception.`,
  },
  {
    key: `calls by ${riderId}`,
    limit: CALLS_PER_RIDER,
    message: `You've made ${CALLS_PER_RIDER} calls today. Ask the kitchen to call.`,
  },
];

/** Counts the call and gives the number to ring, or null while the last call is still ringing. */
async function claimCall({ store, caller, now }, tx, deliveryId) {
  const drop = await tx.peek('deliveries', deliveryId);
  if (drop?.riderId !== caller.uid || drop.date !== dateOf(now) || !isReady(drop)) {
    throw new Refusal('not-found', "You can call only about today's drops that you're carrying.");
  }
  if (drop.calledAt && now - drop.calledAt < RINGS_FOR) return null;
  const customer = await store.get('users', drop.userId);
  if (!customer?.phone) {
    throw new Refusal('no-phone', `We have no number for ${drop.firstName}. Ask at reception.`);
  }
  const countCall = await checkDailyCaps(tx, now, capsOf(caller.uid, deliveryId));
  countCall();
  tx.swap('deliveries', deliveryId, { calledAt: now });
  return customer.phone;
}

async function unclaimCall({ caller, now }, tx, deliveryId) {
  for (const cap of capsOf(caller.uid, deliveryId)) await returnDailyUse(tx, now, cap);
  tx.update('deliveries', deliveryId, { calledAt: null });
}

/** Has the bridge ring a rider and their customer. Neither number goes back to the app. */
export async function callCustomer(ctx, { deliveryId }) {
  const { store, providers, caller } = ctx;
  if (!caller.user.phone)
    throw new Refusal('no-phone', 'Add your mobile number in Settings first.');
  const phone = await store.transact((tx) => claimCall(ctx, tx, deliveryId));
  if (!phone) return;
  try {
    await pTimeout(providers.callBridge.connect(caller.user.phone, phone), PATIENCE);
  } catch (error) {
    // A bridge that is only slow may still ring, so that call stays counted.
    if (!(error instanceof TimeoutError)) {
      await store.transact((tx) => unclaimCall(ctx, tx, deliveryId));
    }
    if (error instanceof Refusal) throw error;
    logError('The call bridge did not connect', error);
    throw new Refusal('provider-down', "The call didn't go through. Try again in a minute.");
  }
}
