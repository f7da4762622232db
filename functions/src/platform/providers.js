// The interfaces that a deployment plugs its vendors into; docs/providers.md has their contracts.
// Until one is plugged in, the action that needs it fails closed.
import { Refusal } from '../domain/refusal.js';

const notSetUp = (message) => async () => {
  throw new Refusal('not-set-up', message);
};

export const unpluggedProviders = {
  /** `createOrder({ orderId, amountPaise })` gives `{ gatewayOrderId }`.
   *  `checkOrder(gatewayOrderId)` gives `{ status: 'paid' | 'pending' | 'failed', amountPaise }`. */
  payments: {
    createOrder: notSetUp("Payments aren't set up yet"),
    checkOrder: notSetUp("Payments aren't set up yet"),
  },
  /** `send(phone, body)` */
  sms: { send: notSetUp("Sign-in by text message isn't set up yet") },
  /** `send(userId, kind, body)` */
  notifier: { send: notSetUp("Push notifications aren't set up yet") },
  /** `connect(riderPhone, customerPhone)` rings both without showing either number. */
  callBridge: { connect: notSetUp("Calls aren't set up yet") },
};

export const systemClock = { now: async () => Date.now() };
