import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { businessInput } from '#domain/catalog/business';
import { instantOf } from '#domain/calendar';
import { isInCity } from '#domain/city';
import { couponInput, couponStateOf } from '#domain/billing/couponTerms';
import { getClosedMessage } from '#domain/catalog/closedDays';
import { areaOf, CITY_PINCODES } from '#domain/catalog/pincodeDirectory';
import { productInput } from '#domain/catalog/products';
import { pincodesInput } from '#domain/catalog/serviceArea';
import { readinessOf } from '#domain/catalog/setup';
import {
  comingLoadsOf,
  slotCutoffInWords,
  daysOverfilled,
  endAfterMove,
  slotInput,
} from '#domain/catalog/slots';

const requestId = 'r1';
const FORMS = {
  pass: {
    schema: productInput,
    typed: {
      type: 'salad',
      name: ' Salad  10',
      meals: '10',
      validityDays: '30 days',
      pricePaise: 'Rs. 1,850/-',
      active: true,
      requestId,
    },
    cleaned: { name: 'Salad 10', meals: 10, validityDays: 30, pricePaise: 185000 },
    bad: [
      [{ pricePaise: '-1850' }, 'pricePaise', 'Keep the price between ₹1 and ₹1,00,000'],
      [{ meals: '99999' }, 'meals', 'Keep the meals between 1 and 200'],
      [{ meals: '100', validityDays: '3' }, 'validityDays', '100 meals need at least 20 days'],
      [{ name: ' ' }, 'name', 'Enter the name'],
    ],
  },
  slot: {
    schema: slotInput,
    typed: {
      label: 'Lunch',
      start: '12:30',
      end: '13:30',
      capacity: '1,200',
      cutoffHoursBefore: '12',
      requestId,
    },
    cleaned: { capacity: 1200, cutoffHoursBefore: 12 },
    bad: [
      [{ end: '11:00' }, 'end', 'A slot must end after it starts'],
      [{ end: '12:30' }, 'end', 'A slot must end after it starts'],
      [{ start: '25:00' }, 'start', 'Pick when it starts'],
      [{ capacity: '0' }, 'capacity', 'Keep the drops between 1 and 5,000'],
    ],
  },
  coupon: {
    schema: couponInput,
    typed: {
      code: ' team200 ',
      kind: 'flat',
      value: '₹150',
      minPaise: '',
      maxUses: '50',
      perUserLimit: '1',
      validTo: '2027-01-31',
      requestId,
    },
    cleaned: { code: 'TEAM200', value: 15000, minPaise: 0 },
    bad: [
      [{ kind: 'percent', value: '150%' }, 'value', 'Keep the percent between 1 and 100'],
      [{ kind: 'percent' }, 'value', 'Enter the percent as a number'],
      [{ value: '10%' }, 'value', 'Enter the discount in rupees, like 1,850 or 99.50'],
      [{ code: 'a/b' }, 'code', 'A coupon code has only letters and digits, with no spaces'],
      [{ validTo: '2027-02-30' }, 'validTo', 'Pick the last day'],
    ],
  },
  business: {
    schema: businessInput,
    typed: {
      name: 'Katori',
      address: '12 Road,\nBodakdev',
      gstin: '24aakfk 0000k1zt',
      fssai: '1072 6000 0000 01',
      sac: '996331',
      gstPercent: '5%',
      supportPhone: '098250-00000',
      supportEmail: '',
    },
    cleaned: {
      address: '12 Road, Bodakdev',
      gstin: '24AAKFK0000K1ZT',
      fssai: '10726000000001',
      gstPercent: 5,
      supportPhone: '+919825000000',
      supportEmail: null,
    },
    bad: [
      [{ gstin: '27AAPFU0939F1ZV' }, 'gstin', 'Enter your Gujarat GSTIN, which starts with 24'],
      [{ fssai: '12345' }, 'fssai', 'An FSSAI number has 14 digits'],
      [{ gstPercent: '500' }, 'gstPercent', 'Keep the rate between 0 and 40'],
    ],
  },
  'service area': {
    schema: pincodesInput,
    typed: { pincodes: '380 054, 380009\r\n380015 380 006;380-054\t૩૮૦૦૦૭.' },
    cleaned: { pincodes: ['380054', '380009', '380015', '380006', '380007'] },
    bad: [
      [{ pincodes: '380054 38001' }, 'pincodes', '"38001" isn\'t a 6-digit pincode'],
      [
        { pincodes: '400001' },
        'pincodes',
        "400001 isn't in Ahmedabad, where they start 380 or 382",
      ],
      [{ pincodes: ' , ' }, 'pincodes', 'Enter the pincodes'],
      [{ pincodes: [{}] }, 'pincodes', 'Enter the pincodes'],
    ],
  },
};

for (const [name, { schema, typed, cleaned, bad }] of Object.entries(FORMS)) {
  test(`the ${name} form cleans what was typed, and its output passes again unchanged`, () => {
    const output = v.parse(schema, typed);
    assert.deepEqual(output, { ...output, ...cleaned });
    assert.deepEqual(v.parse(schema, output), output);
  });

  test(`the ${name} form names each fault at its field`, () => {
    for (const [change, field, message] of bad) {
      const [issue] = v.safeParse(schema, { ...typed, ...change }).issues;
      assert.deepEqual([v.getDotPath(issue), issue.message], [field, message]);
    }
  });
}

test('every listed pincode can be served, and has a name and a centre in the city', () => {
  assert.deepEqual(v.parse(pincodesInput, { pincodes: CITY_PINCODES }).pincodes, CITY_PINCODES);
  for (const area of CITY_PINCODES.map(areaOf))
    assert.ok(area.names[0] && isInCity(area), area.pincode);
});

const LUNCH = { id: 'lunch', start: '12:30', end: '13:30', cutoffHoursBefore: 12, capacity: 10 };

test('a cutoff is told by the clock, and a moved slot keeps its length within the day', () => {
  assert.equal(slotCutoffInWords(LUNCH), '12:30 am the night before');
  assert.equal(slotCutoffInWords({ ...LUNCH, start: '16:00' }), '4 am the same day');
  assert.equal(slotCutoffInWords({ ...LUNCH, start: '09:00' }), '9 pm the day before');
  assert.equal(slotCutoffInWords({ ...LUNCH, cutoffHoursBefore: 48 }), '12:30 pm 2 days before');
  assert.equal(endAfterMove(LUNCH, '16:15'), '17:15');
  assert.equal(endAfterMove(LUNCH, '23:00'), '23:45');
});

test('a replacement is overfilled only on days whose drops can still move', () => {
  const evening = { ...LUNCH, id: 'evening', start: '16:00' };
  const loads = (date, ...counts) =>
    counts.map((count, i) => ({ date, count, slotId: ['lunch', 'evening'][i] }));
  const slotLoads = [
    ...loads('2027-01-07', 9, 9),
    ...loads('2027-01-08', 6, 5),
    ...loads('2027-01-09', 5, 5),
  ];
  const loadsOf = (slot) => comingLoadsOf(slot, { slotLoads, closedDays: [] }, '2027-01-07');
  assert.equal(loadsOf(LUNCH).length, 12);
  assert.equal(daysOverfilled(LUNCH, evening, loadsOf, instantOf('2027-01-07', '11:30')), 1);
});

test('a coupon runs through its last day, unless its uses are taken or held', () => {
  const coupon = { validTo: '2027-01-07', used: 1, held: 0, maxUses: 2 };
  assert.equal(couponStateOf(coupon, '2027-01-07'), 'live');
  assert.equal(couponStateOf({ ...coupon, held: 1 }, '2027-01-07'), 'claimed');
  assert.equal(couponStateOf(coupon, '2027-01-08'), 'ended');
});

test("what is retired, off sale or emptied doesn't make a kitchen ready", () => {
  const readiness = readinessOf({
    business: { name: 'Katori' },
    serviceArea: { areas: [] },
    slots: [{ active: false }],
    products: [{ active: false }],
    menuDays: [{ itemIds: [] }],
    riders: [],
  });
  assert.deepEqual(Object.values(readiness), Array(6).fill(false));
});

test('only a closed day or a Sunday has a closed message', () => {
  const closedDays = [{ date: '2027-01-14', reason: 'Uttarayan' }];
  assert.equal(getClosedMessage('2027-01-14', closedDays), 'The kitchen is closed (Uttarayan).');
  assert.equal(getClosedMessage('2027-01-17', closedDays), "We don't deliver on Sundays.");
  assert.equal(getClosedMessage('2027-01-15', closedDays), null);
});
