// The kitchen's only way to a customer's profile, passes and statement.
import { phoneInWords } from '../domain/accounts/phone.js';
import { Refusal } from '../domain/refusal.js';
import { UNFINISHED } from '../domain/statuses.js';
import { foundFor } from '../platform/found.js';

const RECENT_INVOICES = 20;
const LATEST_PASSES = 100;
const LATEST_ACTIONS = 50;
const STATEMENT_PAGE = 50;

const contactOf = ({ id, name, phone, email, createdAt, deletionRequestedAt }) => ({
  id,
  name,
  phone,
  email,
  createdAt,
  deletionRequestedAt,
});

export async function findCustomer({ store }, { phone }) {
  const [user] = await store.find(store.query('users').where('phone', '==', phone).limit(1));
  if (user) return { customerId: user.id };
  const message = `Nobody has signed up with ${phoneInWords(phone)}`;
  throw new Refusal('not-found', message, { field: 'phone' });
}

/** The people behind the latest invoices, each with what they last bought. */
export async function getRecentBuyers({ store }) {
  const invoices = await store.find(
    store.query('invoices').orderBy('issuedAt', 'desc').limit(RECENT_INVOICES),
  );
  const { users } = await store.getEach({ users: invoices.flatMap(({ userId }) => userId ?? []) });
  const buyers = users.map((user) => {
    const { item, issuedAt } = invoices.find(({ userId }) => userId === user.id);
    return { ...contactOf(user), passName: item.name, passType: item.type, boughtAt: issuedAt };
  });
  return { buyers };
}

async function passesOf(store, customerId) {
  const own = store.query('passes').where('userId', '==', customerId);
  const passes = await store.find(own.orderBy('expiresAt', 'desc').limit(LATEST_PASSES));
  const { payments } = await store.getEach({
    payments: passes.flatMap(({ paymentId }) => paymentId ?? []),
  });
  return passes.map((pass) => ({
    ...pass,
    paidPaise: payments.find(({ id }) => id === pass.paymentId)?.amountPaise ?? null,
  }));
}

async function actionsFor(store, customerId) {
  const own = store.query('staffActions').where('customerId', '==', customerId);
  const actions = await store.find(own.orderBy('at', 'desc').limit(LATEST_ACTIONS));
  const { users } = await store.getEach({ users: actions.flatMap(({ staffId }) => staffId ?? []) });
  return actions.map((action) => ({
    ...action,
    staffName: users.find(({ id }) => id === action.staffId)?.name ?? null,
  }));
}

export async function getCustomer({ store, caller }, { customerId }) {
  const deliveries = store.query('deliveries').where('userId', '==', customerId);
  const [user, passes, unfinished, actions] = await Promise.all([
    store.get('users', customerId),
    passesOf(store, customerId),
    store.find(deliveries.where('status', 'in', UNFINISHED).select('status', 'cutoffAt', 'draws')),
    actionsFor(store, customerId),
  ]);
  return { contact: contactOf(foundFor(caller, user, 'customer')), passes, unfinished, actions };
}

/** A page of a pass's lines, newest first, from just under the line numbered `before`. */
export async function getPassStatement({ store, caller }, { passId, before }) {
  const pass = foundFor(caller, await store.get('passes', passId), 'pass');
  const entries = await store.find(
    store
      .query('creditEntries')
      .where('passId', '==', passId)
      .where('userId', '==', pass.userId)
      .where('seq', '<', before ?? pass.entryCount + 1)
      .orderBy('seq', 'desc')
      .limit(STATEMENT_PAGE),
  );
  return { entries };
}
