import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import * as v from 'valibot';
import { companyForm } from '#domain/billing/checkout';
import { couponCode, whyNotCoupon } from '#domain/billing/coupons';
import { gstin } from '#domain/billing/gstin';
import { canInvoice, financialYearOf, invoiceNumber } from '#domain/billing/invoiceRecord';
import { perBowlPaise, quoteOf, savingPercent } from '#domain/billing/pricing';
import { getUnusedPaise } from '#domain/billing/refunds';
import { taxIn } from '#domain/billing/tax';

const SEEDED = { seed: 2027 };
const paise = fc.integer({ min: 0, max: 10_000_000 });
const messageOf = (schema, input) => v.safeParse(schema, input).issues?.[0].message;

test('₹2,999 less 10% is 269910 = 257058 + 6426 + 6426 paise', () => {
  const { amountPaise } = quoteOf({ pricePaise: 299900 }, { kind: 'percent', value: 10 });
  assert.equal(amountPaise, 269910);
  assert.deepEqual(taxIn(amountPaise, 5), {
    taxablePaise: 257058,
    cgstPaise: 6426,
    sgstPaise: 6426,
    gstPaise: 12852,
  });
});

test('a percent is rounded down, and a flat coupon stops at the price', () => {
  assert.equal(quoteOf({ pricePaise: 999 }, { kind: 'percent', value: 15 }).discountPaise, 149);
  assert.deepEqual(quoteOf({ pricePaise: 999 }, { code: 'BIG', kind: 'flat', value: 5000 }), {
    couponCode: 'BIG',
    discountPaise: 999,
    amountPaise: 0,
  });
});

test('discount, taxable value and taxes are whole paise that add up to the price', () => {
  const coupons = fc.oneof(
    fc.record({ kind: fc.constant('percent'), value: fc.integer({ min: 1, max: 100 }) }),
    fc.record({ kind: fc.constant('flat'), value: paise }),
  );
  const addsUp = (pricePaise, coupon, rate) => {
    const { discountPaise, amountPaise } = quoteOf({ pricePaise }, coupon);
    const { taxablePaise, cgstPaise, sgstPaise } = taxIn(amountPaise, rate);
    const parts = [discountPaise, taxablePaise, cgstPaise, sgstPaise];
    assert.ok(parts.every((part) => Number.isInteger(part) && part >= 0));
    assert.equal(discountPaise + taxablePaise + cgstPaise + sgstPaise, pricePaise);
    assert.ok(Math.abs(cgstPaise - (taxablePaise * rate) / 200) < 1);
  };
  fc.assert(fc.property(paise, coupons, fc.constantFrom(0, 5, 18), addsUp), SEEDED);
});

test('savings compare a bowl with the dearest one, and are never overstated', () => {
  const products = [
    { meals: 5, pricePaise: 99500 },
    { meals: 10, pricePaise: 185000 },
    { meals: 10, pricePaise: 179100 },
    { meals: 30, pricePaise: 478000 },
  ];
  assert.deepEqual(
    products.map((product) => savingPercent(product, products)),
    [0, 7, 10, 19],
  );
  assert.equal(perBowlPaise(products[3]), 15900);
});

test('each reason to refuse a coupon has its own message', () => {
  const coupon = { validTo: '2027-01-07', minPaise: 1000, maxUses: 5, perUserLimit: 2 };
  const why = (changes, use) =>
    whyNotCoupon(
      { ...coupon, used: 3, held: 1, ...changes },
      { today: '2027-01-07', pricePaise: 1000, timesUsed: 1, ...use },
    );
  assert.equal(why(), null);
  assert.equal(whyNotCoupon(null, {}), "We don't know that code. Check the spelling.");
  assert.equal(why({}, { today: '2027-01-08' }), 'This coupon expired on 7 Jan 2027');
  assert.equal(why({ perUserLimit: 1 }), "You've already used this coupon");
  assert.equal(why({}, { timesUsed: 2 }), "You've already used this coupon 2 times");
  assert.equal(why({ held: 2 }), 'This coupon has been fully claimed');
  assert.equal(why({}, { pricePaise: 999 }), 'This coupon needs a pass of ₹10 or more');
});

test('a coupon code ignores case and outer spaces, and can never be a path', () => {
  assert.equal(v.parse(couponCode, '  welcome૧૦\n'), 'WELCOME10');
  assert.equal(messageOf(couponCode, ' '), 'Enter a coupon code');
  for (const typed of ['a/b', '..', '__x__', 'TEAM 200']) {
    assert.match(messageOf(couponCode, typed), /only letters and digits/);
  }
});

test('a GSTIN is read however it is typed, and any one wrong character is caught', () => {
  const right = '27AAPFU0939F1ZV';
  assert.equal(v.parse(gstin, ' 27 aapfu-0939f 1zv '), right);
  assert.match(messageOf(gstin, right.slice(1)), /15 characters/);
  for (const [place, original] of [...right].entries()) {
    for (const character of '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'.replace(original, '')) {
      const typo = right.slice(0, place) + character + right.slice(place + 1);
      assert.equal(v.safeParse(gstin, typo).success, false, typo);
    }
  }
});

test('company details are optional, but a GSTIN needs its company', () => {
  assert.deepEqual(v.parse(companyForm, { companyName: ' ' }), { companyName: null, gstin: null });
  assert.match(messageOf(companyForm, { gstin: '27AAPFU0939F1ZV' }), /Enter the company/);
});

test('the financial year turns on 1 April, and a number fits 16 characters', () => {
  assert.equal(financialYearOf('2027-03-31'), '26-27');
  assert.equal(financialYearOf('2027-04-01'), '27-28');
  assert.equal(invoiceNumber('26-27', 1), 'KT/26-27/000001');
  assert.equal(invoiceNumber('26-27', 9_999_999).length, 16);
});

test('an invoice needs every business detail', () => {
  const business = { name: 'K', address: 'A', gstin: 'G', fssai: 'F', sac: 'S', gstPercent: 0 };
  assert.equal(canInvoice(business), true);
  assert.equal(canInvoice(null), false);
  for (const field of Object.keys(business)) {
    assert.equal(canInvoice({ ...business, [field]: null }), false, field);
  }
});

test("the value of a pass's unused meals is rounded up to the paisa", () => {
  assert.equal(getUnusedPaise({ paidPaise: 478000, creditsTotal: 30 }, 2), 446134);
});
