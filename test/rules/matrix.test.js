import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOLDINGS } from '../../functions/src/privacy/holdings.js';
import { DESK } from '../support/ride.js';
import { openRules } from '../support/rules.js';

const { as, put } = await openRules();

const EVERYONE = Object.keys(as);
const SIGNED_IN = EVERYONE.filter((who) => !['signedOut', 'byPassword'].includes(who));

const readBy = (...people) => ({ get: people, list: people });
const OWN = readBy('owner');
const CATALOGUE = { ...readBy(...SIGNED_IN), listAll: SIGNED_IN };
const KITCHENS = { ...readBy('kitchen'), listAll: ['kitchen'] };
const SERVERS = {};

/** Who may do what to a record of the owner's, which `rider` is out with. Nobody may do the rest. */
const MATRIX = {
  users: { get: ['owner'], update: ['owner'] },
  addresses: OWN,
  passes: OWN,
  creditEntries: OWN,
  schedules: OWN,
  payments: OWN,
  invoices: OWN,
  invoiceFiles: OWN,
  creditNotes: OWN,
  dataRequests: OWN,
  exportParts: { get: ['owner'] },
  notifications: { ...OWN, update: ['owner'] },
  reports: { ...KITCHENS, ...readBy('owner', 'kitchen') },
  deliveries: { ...KITCHENS, ...readBy('owner', 'kitchen', 'rider') },
  riderLocations: { get: ['owner'], create: ['rider'], update: ['rider'] },

  menuItems: CATALOGUE,
  menuDays: CATALOGUE,
  fruitFacts: CATALOGUE,
  passProducts: CATALOGUE,
  timeSlots: CATALOGUE,
  slotLoads: CATALOGUE,
  closedDays: CATALOGUE,
  settings: CATALOGUE,

  announcements: KITCHENS,
  coupons: KITCHENS,
  dishRatings: KITCHENS,

  announcementSteps: SERVERS,
  books: SERVERS,
  creditNoteCounters: SERVERS,
  dailyCaps: SERVERS,
  invoiceCounters: SERVERS,
  jobRequests: SERVERS,
  menuChanges: SERVERS,
  outbox: SERVERS,
  outboxBundles: SERVERS,
  photos: SERVERS,
  signInCodes: SERVERS,
  staffActions: SERVERS,
  staffInvites: SERVERS,
};

const OUT = { userId: 'owner', riderId: 'rider', status: 'out_for_delivery' };
const CHANGES = { users: { theme: 'dark' }, riderLocations: { otherDrops: 2 } };

const recordIn = ({ id: collection }, id) =>
  collection === 'riderLocations' ? { deliveryId: id, ...DESK, at: new Date() } : OUT;

// The record's id is its owner's, as a profile's is.
const ATTEMPTS = {
  get: (collection) => collection.doc('owner').get(),
  list: (collection) =>
    Object.entries(OUT)
      .reduce((query, [field, value]) => query.where(field, '==', value), collection)
      .get(),
  listAll: (collection) => collection.get(),
  create: (collection, who) => collection.doc(`by-${who}`).set(recordIn(collection, `by-${who}`)),
  update: (collection) => collection.doc('owner').update(CHANGES[collection.id] ?? { read: true }),
  delete: (collection) => collection.doc('owner').delete(),
};

async function whoCan(people, name, attempt) {
  const outcomes = people.map((who) =>
    attempt(as[who].collection(name), who).then(
      () => [who],
      (error) => (error.code === 'permission-denied' ? [] : Promise.reject(error)),
    ),
  );
  return (await Promise.all(outcomes)).flat();
}

await put(
  Object.fromEntries(
    ['owner', ...EVERYONE.map((who) => `by-${who}`)].map((id) => [`deliveries/${id}`, OUT]),
  ),
);

test('every collection has a row', () =>
  assert.deepEqual(Object.keys(MATRIX).sort(), Object.keys(HOLDINGS).sort()));

for (const [name, row] of Object.entries({ ...MATRIX, anyOtherPath: SERVERS })) {
  test(name, async () => {
    if (name !== 'users') await put({ [`${name}/owner`]: recordIn({ id: name }, 'owner') });
    const found = {};
    for (const [action, attempt] of Object.entries(ATTEMPTS)) {
      const people = await whoCan(EVERYONE, name, attempt);
      if (people.length) found[action] = people;
    }
    assert.deepEqual(found, row);
  });
}

test('someone who is leaving, or who came in by password, has lost even their own records', async () => {
  const lapsed = ['leaving', 'byPassword'];
  const names = Object.keys(MATRIX).filter((name) => MATRIX[name].get?.includes('owner'));
  for (const name of names.filter((one) => one !== 'users' && MATRIX[one] !== CATALOGUE)) {
    await put(
      Object.fromEntries(lapsed.map((userId) => [`${name}/${userId}`, { ...OUT, userId }])),
    );
    const able = await whoCan(lapsed, name, (collection, who) => collection.doc(who).get());
    assert.deepEqual(able, [], name);
  }
});
