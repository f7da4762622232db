// Every route of the app, in each of the states that every screen must have.
import { LOGINS } from '../../dev/logins.js';
import { buyPass } from '../../dev/seed/purchases.js';
import { callerWith, tokenOf } from '../../dev/seed/people.js';
import { wipe } from '../../dev/seed/wipe.js';
import { REQUEST_TIMEOUT_MS } from '../../utils/timeout.js';
import { test } from '../support/browser.js';
import { PHONE, roomyIfQuick, SMALL_PHONE } from '../support/capture.js';
import { comeToRest, doubleText, withholdData } from '../support/inPage.js';
import { THURSDAY } from '../support/kitchen.js';
import { lengthenNames } from '../support/longNames.js';
import { banner } from '../support/offline.js';
import { FLOWS, tour } from '../support/tour.js';

const DATE = '2027-01-07';
const LEAVER = { uid: 'leaver', name: 'Asha Mehta' };
const VISITORS = { ...LOGINS, signIn: {}, setup: { uid: 'newcomer' }, leaving: LEAVER };

const withheld = (fails) => ({
  viewport: PHONE,
  before: (page) => page.addInitScript(withholdData, { fails, timeoutMs: REQUEST_TIMEOUT_MS }),
});
const LOADING = { name: 'loading', ...withheld(false), neverLoads: true };
const ERROR = { name: 'error', ...withheld(true) };
const OFFLINE = {
  name: 'offline-unsaved',
  ...withheld(false),
  async after(page) {
    // A phone has the app's own pictures, which a browser must first fetch.
    await page.evaluate(comeToRest);
    await page.context().setOffline(true);
    await banner(page).waitFor();
  },
};
const EMPTY = { name: 'bare', viewport: PHONE };
const LARGE_TEXT = {
  name: 'doubled-text',
  viewport: roomyIfQuick(PHONE),
  before: (page) => page.addInitScript(doubleText),
};
const LONG_NAMES = { name: 'long-names', viewport: roomyIfQuick(SMALL_PHONE) };

/** A record for each of the routes' parameters. Where the kitchen has none, the link is a dead one. */
async function paramsIn(kitchen) {
  const userId = LOGINS.customer.uid;
  const idIn = async (collection, equals) =>
    (await kitchen.all(collection, { userId, ...equals }))[0]?.id ?? 'gone';
  const passId = await idIn('passes', { productId: 'salad-20' });
  return {
    addressId: await idIn('addresses', { isDefault: true }),
    code: 'TEAM200',
    creditNoteId: await idIn('creditNotes'),
    customerId: userId,
    date: DATE,
    deliveryId: await idIn('deliveries', { date: DATE, type: 'salad' }),
    invoiceId: passId,
    itemId: 'tofu-tikka',
    orderId: passId,
    passId,
    productId: 'salad-20',
    slotId: 'lunch',
  };
}

async function tourEveryFlow(browser, kitchen, states) {
  const params = await paramsIn(kitchen);
  async function tourFlow(flow) {
    const { uid } = VISITORS[flow.name];
    const token = uid && (await kitchen.auth.createCustomToken(uid));
    for (const state of states) await tour(browser, flow, state, { token, params });
  }
  await Promise.all(FLOWS.map(tourFlow));
}

async function addComerAndGoer(kitchen) {
  await kitchen.auth.createUser({ ...VISITORS.setup, phoneNumber: '+919898099999' });
  const leaver = await kitchen.addPerson(LEAVER);
  await leaver.call('requestDeletion');
}

test.use({ screenshot: 'off' });
test.describe.configure({ timeout: 1_800_000 });

test('every screen with nothing to show', async ({ browser, kitchen }) => {
  await wipe(kitchen.backend);
  await kitchen.providers.clock.set(THURSDAY);
  for (const role of ['customer', 'kitchen', 'rider']) await kitchen.addPerson(LOGINS[role]);
  await addComerAndGoer(kitchen);
  await tourEveryFlow(browser, kitchen, [EMPTY, LOADING, ERROR, OFFLINE]);
});

test('every screen with too much to show', async ({ browser, demo }) => {
  const as = (login) => ({ ...login, call: callerWith(demo.backend, tokenOf(login)) });
  const { passId } = await buyPass(demo.backend, as(LOGINS.customer), 'fruit-5');
  const refund = { passId, refundPaise: 745_00, reason: 'Bought by mistake' };
  await as(LOGINS.kitchen).call('voidPass', refund);
  await addComerAndGoer(demo);
  await tourEveryFlow(browser, demo, [LARGE_TEXT]);

  await lengthenNames(demo);
  await tourEveryFlow(browser, demo, [LONG_NAMES]);
});
