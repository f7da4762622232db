import { addDays, dateOf } from '../../functions/src/domain/calendar.js';
import { areaOf, CITY_PINCODES } from '../../functions/src/domain/catalog/pincodeDirectory.js';

const product = (type, name, meals, validityDays, price) => ({
  type,
  name,
  meals,
  validityDays,
  pricePaise: price * 100,
  active: true,
});

const slot = (label, start, end, capacity) => ({
  label,
  start,
  end,
  cutoffHoursBefore: 12,
  capacity,
  active: true,
});

const PRODUCTS = {
  'salad-5': product('salad', 'Salad 5', 5, 15, 995),
  'salad-10': product('salad', 'Salad 10', 10, 30, 1850),
  'salad-20': product('salad', 'Salad 20', 20, 60, 3380),
  'fruit-5': product('fruit', 'Fruit 5', 5, 15, 745),
  'fruit-10': product('fruit', 'Fruit 10', 10, 30, 1390),
  'fruit-20': product('fruit', 'Fruit 20', 20, 60, 2580),
};

const SLOTS = {
  morning: slot('Morning', '09:00', '10:00', 80),
  lunch: slot('Lunch', '12:30', '13:30', 200),
  evening: slot('Evening', '16:00', '17:00', 80),
};

const BUSINESS = {
  name: 'Katori Foods LLP',
  address: '12 Sindhu Bhavan Road, Bodakdev, Ahmedabad 380054',
  gstin: '24AAKFK0000K1ZT',
  fssai: '10726000000001',
  sac: '996331',
  gstPercent: 5,
  supportPhone: '+919825000000',
  supportEmail: 'hello@katori.example',
};

function couponsFrom(today) {
  const usual = { minPaise: 0, maxUses: 500, used: 0, held: 0, perUserLimit: 1 };
  const validTo = addDays(today, 365);
  return [
    { ...usual, code: 'WELCOME10', kind: 'percent', value: 10, validTo },
    {
      ...usual,
      code: 'TEAM200',
      kind: 'flat',
      value: 20000,
      minPaise: 150000,
      perUserLimit: 3,
      validTo,
    },
    { ...usual, code: 'ONTHEHOUSE', kind: 'percent', value: 100, maxUses: 20, validTo },
    { ...usual, code: 'DIWALI15', kind: 'percent', value: 15, validTo: addDays(today, -60) },
  ];
}

/** All that a kitchen sets up before its first sale, bar the menu. */
export const seedCatalogue = (store, now) =>
  store.batch((batch) => {
    batch.set('settings', 'business', BUSINESS);
    batch.set('settings', 'serviceArea', { areas: CITY_PINCODES.map(areaOf) });
    Object.entries(PRODUCTS).forEach(([id, data]) => batch.set('passProducts', id, data));
    Object.entries(SLOTS).forEach(([id, data]) => batch.set('timeSlots', id, data));
    couponsFrom(dateOf(now)).forEach((coupon) => batch.set('coupons', coupon.code, coupon));
  });
