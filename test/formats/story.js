// Four days in a small kitchen, lived through the real calls, that leave something in every collection.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { datesFrom, isSunday } from '#domain/calendar';
import { readTable } from '../../dev/data/readTable.js';
import { LOGINS } from '../../dev/logins.js';
import { menuItemOf, RECIPES } from '../../dev/menu/recipes.js';
import { HETAL_OFFICE, REGULARS } from '../../dev/seed/historyPeople.js';
import { buyPass } from '../../dev/seed/purchases.js';
import { recordMenuChange } from '../../functions/src/catalog/followMenu.js';
import { createFormatCheck } from '../../functions/src/platform/dataFormat.js';
import { payWrongly } from '../support/people.js';
import { UP_THE_ROAD } from '../support/ride.js';

const DAYS = datesFrom('2027-01-04', 13).filter((date) => !isSunday(date));
const [MONDAY, TUESDAY, , THURSDAY, FRIDAY] = DAYS;

const request = (person, name, data) => person.call(name, { ...data, requestId: randomUUID() });

async function publishMenu(nirav) {
  const swatch = sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } });
  const base64 = (await swatch.jpeg().toBuffer()).toString('base64');
  const { photoUrl } = await nirav.call('uploadPhoto', { base64 });
  for (const recipe of RECIPES.filter(({ id }) => ['tofu-tikka', 'apple-akhrot'].includes(id))) {
    await request(nirav, 'saveDish', { ...menuItemOf(recipe), photoUrl, addDates: DAYS });
  }
  const fact = readTable('fruit-facts.csv').find(({ name }) => name === 'Apple');
  await request(nirav, 'saveFruitFact', fact);
}

async function subscribe(kitchen, details, address, order) {
  const person = await kitchen.addPerson(details);
  const { addressId } = await request(person, 'saveAddress', address);
  await buyPass(kitchen, person, 'salad-10', order);
  const lunch = { type: 'salad', slotId: 'lunch', qty: 1, addressId };
  await person.call('saveSchedule', { ...lunch, days: [2, 4], startDate: TUESDAY });
  return { ...person, lunch };
}

async function sendOut(kitchen, { nirav, imran }, date) {
  await kitchen.setClock(date, '12:20');
  const deliveryIds = (await kitchen.all('deliveries', { date })).map(({ id }) => id);
  await nirav.call('moveOrders', { deliveryIds, to: 'preparing' });
  await nirav.call('moveOrders', { deliveryIds, to: 'packed' });
  await nirav.call('assignRider', { deliveryIds, riderId: imran.uid });
  await imran.call('startTrip', { deliveryIds });
  await kitchen.setClock(date, '12:40');
  return deliveryIds;
}

export async function liveFourDays(kitchen) {
  const { store } = kitchen;
  const deliveryOf = async ({ uid }, date) => ({
    deliveryId: (await kitchen.all('deliveries', { userId: uid, date }))[0].id,
  });
  await createFormatCheck(store)();
  await kitchen.setClock(MONDAY, '08:00');
  const nirav = await kitchen.addPerson(LOGINS.kitchen);
  const imran = await kitchen.addPerson(LOGINS.rider);
  await nirav.call('grantRole', { phone: LOGINS.secondRider.phone, role: 'rider' });
  await publishMenu(nirav);

  const hetal = await subscribe(kitchen, LOGINS.customer, HETAL_OFFICE, { couponCode: 'TEAM200' });
  await kitchen.runJobs('retryInvoices');
  await buyPass(kitchen, hetal, 'fruit-5');
  await request(hetal, 'addExtraDelivery', { ...hetal.lunch, type: 'fruit', date: FRIDAY, qty: 2 });
  await hetal.call('skipDelivery', await deliveryOf(hetal, '2027-01-12'));
  const { passId } = await buyPass(kitchen, hetal, 'fruit-10');
  await nirav.call('voidPass', { passId, refundPaise: 139000, reason: 'Bought by mistake' });
  const rohan = await subscribe(kitchen, REGULARS[0].person, REGULARS[0].address);
  await payWrongly(kitchen, rohan, 33800);

  for (const deliveryId of await sendOut(kitchen, { nirav, imran }, TUESDAY)) {
    await imran.call('markDelivered', { deliveryId, deliveredTo: 'desk' });
  }
  await hetal.call('rateDelivery', { ...(await deliveryOf(hetal, TUESDAY)), stars: 5 });
  await rohan.call('reportProblem', { ...(await deliveryOf(rohan, TUESDAY)), topic: 'damaged' });
  await nirav.call('closeDay', { date: '2027-01-14', reason: 'Uttarayan' });
  await request(nirav, 'requestExport');
  await request(imran, 'requestExport');
  await (await kitchen.addPerson(REGULARS[1].person)).call('requestDeletion');
  await kitchen.runJobs('retryExports', 'retryMessages');

  // The rest is left half done, as a deploy would find it.
  for (const deliveryId of await sendOut(kitchen, { nirav, imran }, THURSDAY)) {
    const at = await kitchen.providers.clock.now();
    await store.set('riderLocations', deliveryId, {
      deliveryId,
      ...UP_THE_ROAD,
      at,
      otherDrops: 1,
    });
  }
  await store.update('users', hetal.uid, { 'notifPrefs.promo': true });
  await request(nirav, 'sendAnnouncement', { title: 'Kite week', body: 'Til bowls are back.' });
  await store.transact((tx) => recordMenuChange(tx, [FRIDAY]));
  await kitchen.call('requestOtp', { phone: rohan.phone });
}
