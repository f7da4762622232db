import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#domain/calendar';
import { runJobs } from '../../dev/functions/runJobs.js';
import { buyPass } from '../../dev/seed/purchases.js';
import { definitions } from '../../functions/src/definitions.js';
import { addCustomer } from '../support/booking.js';
import { FRIDAY } from '../support/day.js';
import { openKitchen } from '../support/kitchen.js';
import { assertBooksBalance } from '../support/ledger.js';
import { SPROUT_CHAAT } from '../support/menuEditor.js';
import { assertSalesBalance } from '../support/sales.js';
import { confirm, order } from '../support/shop.js';
import { failingOn } from '../support/writes.js';

const CUSTOMERS = 3;

const buy = (person, kitchen) => buyPass(kitchen, person, 'salad-10');
const askForExport = (person) => person.call('requestExport', { requestId: 'one' });

async function bookFriday(person, kitchen) {
  await buy(person, kitchen);
  await person.extra(FRIDAY);
}

const payUnseen = (gaveUp) => async (person, kitchen) => {
  const placed = await order(person, { couponCode: 'WELCOME10' });
  await confirm(person, placed, { gaveUp });
  await kitchen.providers.payments.settle(placed.orderId, 'paid');
};

const counting =
  (collection, counts = () => true) =>
  async (kitchen) =>
    (await kitchen.all(collection)).filter(counts).length;

const goneFrom = (collection, counts) => async (kitchen) =>
  CUSTOMERS - (await counting(collection, counts)(kitchen));

const queued = (prefix) => counting('outbox', ({ key }) => key.startsWith(prefix));

/** What `each` customer does, what happens `next`, how much `later` it runs, and how many are `served`. */
const JOBS = {
  settleOpenOrders: { each: payUnseen(false), served: counting('passes') },
  recheckFailedOrders: { each: payUnseen(true), served: counting('passes') },
  retryInvoices: { each: buy, served: ({ providers }) => providers.mail.send.mock.callCount() },
  expirePasses: { each: buy, later: 31 * DAY, served: queued('lapsed') },
  warnOfCredits: { each: buy, later: 25 * DAY, served: queued('lapsing') },
  remindOfCutoffs: { each: bookFriday, later: 7 * HOUR, served: queued('reminder') },
  retryMessages: { each: buy, served: goneFrom('outboxBundles') },
  retryExports: { each: askForExport, served: counting('exportParts') },
  bookSchedules: {
    each: (person, kitchen) => buy(person, kitchen).then(() => person.schedule({ days: [1] })),
    later: 7 * DAY,
    served: counting('deliveries', ({ date }) => date === '2027-01-25'),
  },
  refundClosedDays: {
    each: bookFriday,
    next: ({ store }) => store.set('closedDays', FRIDAY, { date: FRIDAY, reason: 'A flood' }),
    served: counting('passes', ({ isMakeGood }) => isMakeGood),
  },
  followMenu: {
    each: bookFriday,
    next: ({ store }) =>
      store.batch((batch) => {
        batch.set('menuItems', 'chaat', { ...SPROUT_CHAAT, photoUrl: null, fruitNames: [] });
        batch.set('menuDays', FRIDAY, { date: FRIDAY, itemIds: ['chaat'] });
        batch.set('menuChanges', 'one', { dates: [FRIDAY] });
      }),
    served: counting('deliveries', ({ dish }) => dish),
  },
  clearOldMessages: {
    each: buy,
    next: (kitchen) => kitchen.runJobs('retryMessages'),
    later: 61 * DAY,
    served: goneFrom('notifications'),
  },
  removeOldExports: {
    each: askForExport,
    next: (kitchen) => kitchen.runJobs('retryExports'),
    later: 8 * DAY,
    served: goneFrom('dataRequests', ({ fileUrl }) => fileUrl),
  },
  removeAccounts: {
    each: (person, kitchen) =>
      bookFriday(person, kitchen).then(() => person.call('requestDeletion')),
    later: 29 * DAY,
    served: goneFrom('users'),
  },
};

test('every job has a row', () =>
  assert.deepEqual(Object.keys(JOBS).sort(), Object.keys(definitions.jobs).sort()));

for (const [name, { each, next, later = 0, served }] of Object.entries(JOBS)) {
  test(`${name} resumes after being killed, and logs and passes over what it can't do`, async (t) => {
    const kitchen = await openKitchen({ providers: { mail: { send: t.mock.fn() } } });
    const { store, providers } = kitchen;
    for (let i = 0; i < CUSTOMERS; i += 1) {
      await each(await addCustomer(kitchen, [], { email: 'asha@example.com' }), kitchen);
    }
    await next?.(kitchen);
    const wait = async (time) => providers.clock.set((await providers.clock.now()) + time);
    await wait(later);

    /** Runs the job a record to a page, with the commits that `fail`, and gives what it logged. */
    async function run(fail) {
      await wait(10 * MINUTE);
      const faulty = { ...failingOn(store, fail), pages: (query) => store.pages(query, 1) };
      const { mock } = t.mock.method(process.stderr, 'write', () => true);
      await runJobs({ ...kitchen.backend, store: faulty }, [name]).finally(() => mock.restore());
      return mock.calls.map((call) => call.arguments[0]).join('');
    }

    await run((commit) => commit > 1);
    assert.ok((await served(kitchen)) <= 1);

    assert.match(await run((commit) => commit === 1), /could not finish \S+/);
    assert.ok((await served(kitchen)) >= CUSTOMERS - 1);

    for (const time of ['first', 'second']) {
      assert.doesNotMatch(await run(() => false), /could not finish/);
      assert.equal(await served(kitchen), CUSTOMERS, `after the ${time} whole run`);
    }
    await assertBooksBalance(kitchen);
    await assertSalesBalance(kitchen);
  });
}
