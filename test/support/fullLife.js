// One customer who has used all of Katori, through its real calls, with an operator and a rider.
import { randomUUID } from 'node:crypto';
import { seedMenu } from '../../dev/seed/menu.js';
import { callerWith, tokenOf } from '../../dev/seed/people.js';
import { buyPass } from '../../dev/seed/purchases.js';
import { addCustomer } from './booking.js';
import { addStaff, FRIDAY } from './day.js';
import { openKitchen, THURSDAY } from './kitchen.js';
import { askForExport } from './privacy.js';
import { codeSentTo } from './signIn.js';

const PHONE = '+919824077123';
const GOOGLE = { providerId: 'google.com', uid: 'google-z', email: 'z.at.google@example.com' };
const COMPANY = { companyName: 'Quettawala Textiles', gstin: '24AAACC1206D1ZM' };
export const HER_PINCODE = '380015';
const DESK = {
  label: 'My studio',
  line1: 'Xanadu Chambers',
  floorDesk: 'Loft nine',
  area: 'Judges Bungalow Lane',
  lat: 23.031337,
  lng: 72.513579,
};

/** What must be in her export, and must not outlive her account. */
export const HER_MARKS = [
  'Zarinabanu',
  'Quettawala',
  PHONE.slice(3),
  'z.typed@example.com',
  GOOGLE.email,
  COMPANY.gstin,
  ...Object.values(DESK).map((value) => JSON.stringify(value)),
];

async function signUp(kitchen) {
  await kitchen.call('requestOtp', { phone: PHONE });
  await kitchen.call('verifyOtp', { phone: PHONE, code: await codeSentTo(kitchen, PHONE) });
  const { uid } = await kitchen.auth.getUserByPhoneNumber(PHONE);
  await kitchen.auth.updateUser(uid, { providerToLink: GOOGLE });
  const send = callerWith(kitchen.backend, tokenOf({ uid, phone: PHONE }));
  const call = (name, data) => send(name, { requestId: randomUUID(), ...data });
  await call('saveProfile', { name: 'Zarinabanu Quettawala', email: 'z.typed@example.com' });
  return { uid, call };
}

async function buyAndBook(kitchen, her, { nirav }) {
  const { addressId } = await her.call('saveAddress', { ...DESK, pincode: HER_PINCODE });
  const { passId } = await buyPass(kitchen, her, 'salad-20', {
    couponCode: 'WELCOME10',
    ...COMPANY,
  });
  const unwanted = await buyPass(kitchen, her, 'fruit-5');
  const reason = 'Zarinabanu rang to ask';
  await nirav.call('voidPass', { passId: unwanted.passId, refundPaise: 100_00, reason });
  await nirav.call('extendPass', { passId, lastDate: '2027-03-20', note: reason });

  const bowl = {
    type: 'salad',
    slotId: 'lunch',
    qty: 1,
    addressId,
    riderNote: 'Ask for Zarinabanu',
  };
  await her.call('saveSchedule', { ...bowl, days: [1, 5], startDate: FRIDAY });
  await her.call('addExtraDelivery', { ...bowl, date: FRIDAY, slotId: 'evening' });
  const unwantedExtra = await her.call('addExtraDelivery', { ...bowl, date: '2027-01-16' });
  await nirav.call('cancelOrders', { deliveryIds: [unwantedExtra.deliveryId], note: reason });
}

/** By Friday noon one of her bowls is delivered, rated and reported, and another is on the road. */
export async function liveFully() {
  const kitchen = await openKitchen({ providers: { mail: { send: async () => {} } } });
  await seedMenu(kitchen.store, THURSDAY);
  const staff = await addStaff(kitchen);
  const neighbour = await addCustomer(kitchen, ['salad-20']);
  await neighbour.schedule();
  const her = await signUp(kitchen);
  await buyAndBook(kitchen, her, staff);

  await kitchen.setClock(FRIDAY, '12:00');
  const drops = await kitchen.all('deliveries', { userId: her.uid, date: FRIDAY });
  const [{ id: deliveryId }, { id: stillOut }] = drops;
  await staff.sendOut(drops);
  // The rider's phone writes this itself, under the rules.
  const position = { deliveryId: stillOut, lat: 23.024681, lng: 72.502468, at: THURSDAY };
  await kitchen.store.set('riderLocations', stillOut, position);
  await staff.imran.call('callCustomer', { deliveryId });
  await staff.imran.call('markDelivered', { deliveryId });
  await her.call('rateDelivery', { deliveryId, stars: 2 });
  await her.call('reportProblem', {
    deliveryId,
    topic: 'other',
    details: 'Not Ms Quettawala’s bowl',
  });
  await kitchen.runJobs('retryInvoices', 'retryMessages');
  await staff.nirav.call('answerReport', {
    deliveryId,
    makeGood: true,
    reply: 'Sorry, Zarinabanu',
  });
  await askForExport(her);
  await kitchen.runJobs('retryExports');
  return { kitchen, her, neighbour, position, ...staff };
}
