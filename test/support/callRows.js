// Every callable, with who may make it and an input that works.
import { readFileSync } from 'node:fs';
import { tokenOf } from '../../dev/seed/people.js';
import { buyPass } from '../../dev/seed/purchases.js';
import { addCustomer, OFFICE } from './booking.js';
import { addStaff } from './day.js';
import { addChef, SPROUT_CHAAT } from './menuEditor.js';
import { allowOffers } from './messages.js';
import { jan } from './paperBook.js';
import { order } from './shop.js';
import { codeSentTo } from './signIn.js';

const OWNER = ['owner'];
const CUSTOMERS = ['owner', 'other'];
const RIDER = ['rider'];
const RIDERS = ['rider', 'otherRider'];
const KITCHEN = ['kitchen'];
// Someone whose role was removed is a customer again, with no pass or schedule.
const SHOPPERS = [...CUSTOMERS, 'removedKitchen', 'removedRider'];
const STAYING = [...SHOPPERS, ...RIDERS, ...KITCHEN];
const SIGNED_IN = [...STAYING, 'leaving'];
const ANYONE = [...SIGNED_IN, 'signedOut', 'byPassword'];

const phone = '+919825012345';

export async function addEveryone(kitchen) {
  const staff = await addStaff(kitchen);
  const people = {
    owner: await addCustomer(kitchen, ['salad-20']),
    other: await addCustomer(kitchen, ['salad-20']),
    rider: staff.imran,
    otherRider: staff.kajal,
    kitchen: await addChef(kitchen),
    removedKitchen: await kitchen.addPerson({ role: 'kitchen' }),
    removedRider: await kitchen.addPerson({ role: 'rider' }),
    leaving: await kitchen.addPerson(),
  };
  for (const { uid } of [people.removedKitchen, people.removedRider]) {
    await staff.nirav.call('removeRole', { userId: uid });
  }
  await people.leaving.call('requestDeletion');
  await people.other.schedule();
  await allowOffers(kitchen, people.other);

  const tokens = {
    ...Object.fromEntries(Object.entries(people).map(([who, person]) => [who, tokenOf(person)])),
    signedOut: undefined,
    byPassword: { ...tokenOf(people.kitchen), firebase: { sign_in_provider: 'password' } },
  };
  return { staff, people, tokens };
}

/** Gives the owner a record in each state that some call acts on. It ends on a Saturday morning. */
async function fillBooks(kitchen, { staff, people: { owner, kitchen: chef } }) {
  const { passId } = await buyPass(kitchen, owner, 'fruit-5');
  const { passId: creditNoteId } = await buyPass(kitchen, owner, 'fruit-10');
  await chef.call('voidPass', { passId: creditNoteId, refundPaise: 100, reason: 'A mistake' });
  const { orderId } = await order(owner);
  await kitchen.store.update('payments', passId, { problem: 'paid-twice', needsReview: true });

  await owner.schedule({ days: [1, 2, 5, 6] });
  await owner.act('skipDelivery', jan(12));
  const [delivered, extra] = [await owner.extra(jan(8)), await owner.extra(jan(13))];
  const [out, packed, open, skipped] = await owner.deliveries({ isExtra: false });
  await kitchen.setClock(jan(8), '10:00');
  await staff.sendOut([out, { id: delivered.deliveryId }]);
  await staff.imran.call('markDelivered', delivered);
  await kitchen.setClock(jan(9), '10:00');
  await staff.pack([packed]);
  await staff.assign([packed]);
  await owner.call('reportProblem', { deliveryId: out.id, topic: 'missing' });

  await kitchen.call('requestOtp', { phone });
  const naming = ({ id, deliveryId = id }) => ({ deliveryId, deliveryIds: [deliveryId] });
  const drops = Object.entries({ delivered, extra, out, packed, open, skipped });
  return {
    ...Object.fromEntries(drops.map(([state, drop]) => [state, naming(drop)])),
    ...{ passId, creditNoteId, orderId },
    itemId: await chef.save({ addDates: [jan(11)] }),
    spareItemId: await chef.save({ name: 'Spare Chaat' }),
    code: await codeSentTo(kitchen, phone),
  };
}

/** `{ name: [who may, input] }`. The input may be a function of the caller's token. */
export async function callRowsFor(kitchen, cast) {
  const { delivered, extra, out, packed, open, skipped, ...ids } = await fillBooks(kitchen, cast);
  const { passId, creditNoteId, orderId, itemId, spareItemId, code } = ids;
  const { owner, otherRider } = cast.people;
  const { addressId } = owner;
  const stored = kitchen.store.get;
  const type = 'salad';
  const bowl = { type, slotId: 'lunch', qty: 1, addressId };
  const [date, month, note] = [jan(15), '2027-01', 'A note'];

  return {
    getServerTime: [ANYONE],
    requestOtp: [ANYONE, { phone: '98250 54321' }],
    verifyOtp: [ANYONE, { phone, code }],
    linkPhone: [STAYING, (token) => ({ phone: token?.phone_number, code })],
    saveProfile: [STAYING, { name: 'Bina Shah' }],
    requestExport: [STAYING, {}],
    previewDeletion: [SIGNED_IN],
    requestDeletion: [SIGNED_IN],
    keepAccount: [SIGNED_IN],

    saveAddress: [OWNER, { ...OFFICE, id: addressId }],
    setDefaultAddress: [OWNER, { addressId }],
    deleteAddress: [OWNER, { addressId: await owner.addAddress({ label: 'Home' }) }],

    quoteOrder: [SHOPPERS, { productId: 'salad-5', couponCode: 'WELCOME10' }],
    createOrder: [SHOPPERS, { productId: 'salad-5' }],
    confirmPayment: [OWNER, { orderId }],
    getCreditNotePdf: [[...OWNER, ...KITCHEN], { creditNoteId }],

    saveSchedule: [OWNER, { ...bowl, days: [1], startDate: date }],
    pauseSchedule: [CUSTOMERS, { type, from: jan(11), to: date }],
    resumeSchedule: [CUSTOMERS, { type }],
    stopSchedule: [CUSTOMERS, { type }],
    addExtraDelivery: [OWNER, { ...bowl, date }],
    skipDelivery: [OWNER, open],
    unskipDelivery: [OWNER, skipped],
    changeDelivery: [OWNER, { ...open, qty: 2 }],
    cancelDelivery: [OWNER, extra],
    rateDelivery: [OWNER, { ...delivered, stars: 4 }],
    reportProblem: [OWNER, { ...delivered, topic: 'late' }],

    countMyDrops: [RIDERS],
    startTrip: [RIDER, packed],
    callCustomer: [RIDER, packed],
    markDelivered: [RIDER, out],
    markFailed: [RIDER, { ...out, failReason: 'damaged' }],

    moveOrders: [KITCHEN, { ...packed, to: 'out_for_delivery' }],
    assignRider: [KITCHEN, { ...packed, riderId: otherRider.uid }],
    cancelOrders: [KITCHEN, packed],
    countBowlsAhead: [KITCHEN],
    printPrepSheet: [KITCHEN, { date }],
    closeDay: [KITCHEN, { date, reason: note }],
    reopenDay: [KITCHEN, { date }],

    saveDish: [KITCHEN, { ...SPROUT_CHAAT, id: itemId, addDates: [date] }],
    deleteDish: [KITCHEN, { itemId: spareItemId }],
    planDish: [KITCHEN, { date, type, itemId }],
    copyWeek: [KITCHEN, { from: jan(11), to: jan(18) }],
    uploadPhoto: [KITCHEN, { base64: readFileSync('dev/favicon.png', 'base64') }],
    saveFruitFact: [KITCHEN, { name: 'Kiwi', fact: note }],
    deleteFruitFact: [KITCHEN, { factId: 'kiwi' }],

    saveProduct: [KITCHEN, await stored('passProducts', 'salad-5')],
    saveSlot: [KITCHEN, await stored('timeSlots', 'lunch')],
    retireSlot: [KITCHEN, { slotId: 'lunch', replacementId: 'evening' }],
    restoreSlot: [KITCHEN, { slotId: 'lunch' }],
    saveCoupon: [KITCHEN, await stored('coupons', 'TEAM200')],
    endCoupon: [KITCHEN, { code: 'TEAM200' }],
    addPincodes: [KITCHEN, { pincodes: ['382999'] }],
    removePincodes: [KITCHEN, { pincodes: [OFFICE.pincode] }],
    saveBusiness: [KITCHEN, await stored('settings', 'business')],
    getKitchenFigures: [KITCHEN],

    listStaff: [KITCHEN],
    grantRole: [KITCHEN, { phone: '98250 67890', role: 'rider' }],
    removeRole: [KITCHEN, { userId: otherRider.uid }],
    listStaffActions: [KITCHEN, {}],

    findCustomer: [KITCHEN, { phone: owner.phone }],
    getRecentBuyers: [KITCHEN],
    getCustomer: [KITCHEN, { customerId: owner.uid }],
    getPassStatement: [KITCHEN, { passId }],
    answerReport: [KITCHEN, { ...out, makeGood: true }],
    makeDeliveryGood: [KITCHEN, { ...delivered, note }],
    extendPass: [KITCHEN, { passId, lastDate: jan(31), note }],
    voidPass: [KITCHEN, { passId, refundPaise: 100, reason: note }],
    settlePaymentReview: [KITCHEN, { paymentId: passId, settledAs: 'kept' }],
    getSales: [KITCHEN, { month }],
    getSalesRegister: [KITCHEN, { month }],

    countAudience: [KITCHEN],
    sendAnnouncement: [KITCHEN, { title: 'Ponk is back', body: note }],
  };
}
