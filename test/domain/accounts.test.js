import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import * as v from 'valibot';
import {
  addressInput,
  addressInWords,
  pinOf,
  servedAreaOf,
  streetInWords,
} from '#domain/accounts/address';
import { mobileNumber, phoneInWords } from '#domain/accounts/phone';
import { profileInput } from '#domain/accounts/profile';
import { codeAfterTyping } from '#domain/accounts/signInCode';

const OFFICE = {
  label: 'Office',
  line1: 'Shivalik Shilp',
  floorDesk: '7th floor, desk 14',
  area: 'Bodakdev',
  pincode: '380054',
  requestId: 'one',
};

const complaintAbout = (schema, input) => v.safeParse(schema, input).issues?.[0].message;

test('a mobile number is the same however it is typed or pasted', () => {
  const national = fc.stringMatching(/^[6-9]\d{9}$/);
  const prefix = fc.constantFrom('', '0', '91', '+91', '+91 ', '0091-', '(+91) ', '\u202a+91 ');
  const gap = fc.constantFrom('', ' ', '-', '.', '\u00a0');
  fc.assert(
    fc.property(national, prefix, gap, (digits, before, between) => {
      const typed = `${before}${digits.slice(0, 5)}${between}${digits.slice(5)} `;
      assert.equal(v.parse(mobileNumber, typed), `+91${digits}`);
    }),
    { seed: 91, numRuns: 2000, examples: [['9198250123', '', '']] },
  );
  assert.equal(phoneInWords(v.parse(mobileNumber, '૯૮૨૫૦ ૧૨૩૪૫')), '+91 98250 12345');
});

test('a number that cannot be texted gets its own reason', () => {
  for (const [typed, complaint] of [
    [' ', 'Enter a mobile number'],
    [9825012345, 'Enter a mobile number'],
    ['98250', 'Enter a 10-digit mobile number'],
    ['98250 123456', 'Enter a 10-digit mobile number'],
    ['call me', 'Enter a 10-digit mobile number'],
    ['+44 7911 123456', 'Enter an Indian mobile number (+91)'],
    ['26850 12345', 'A mobile number starts with 6, 7, 8 or 9'],
  ]) {
    assert.equal(complaintAbout(mobileNumber, typed), complaint);
  }
});

test('the code boxes take typing, deleting, pasting and starting over', () => {
  for (const [code, typed, held] of [
    ['12', '123', '123'],
    ['123', '12', '12'],
    ['12', '12a', '12'],
    ['', '482 913', '482913'],
    ['', '482913 is your Katori code. It works for 5 minutes.', '482913'],
    ['12', '12482913', '482913'],
    ['111111', '1111114', '4'],
    ['111111', '482913', '482913'],
    ['', '૪૮૨', '482'],
  ]) {
    assert.equal(codeAfterTyping(code, typed), held);
  }
});

test('a profile takes a name in any script, and a blank e-mail as none', () => {
  const profile = v.parse(profileInput, { name: '  હેતલ \n શાહ ', email: ' ' });
  assert.deepEqual(profile, { name: 'હેતલ શાહ', email: null });
  assert.equal(complaintAbout(profileInput, { name: '98250' }), 'Enter your name in letters');
});

test('a pin is optional, but whole and in the city', () => {
  assert.equal(pinOf(v.parse(addressInput, OFFICE)), null);
  const pin = { lat: 23.03, lng: 72.51 };
  assert.deepEqual(pinOf(v.parse(addressInput, { ...OFFICE, ...pin })), pin);
  for (const wrong of [
    { lat: 23.03 },
    { lng: 72.51 },
    { lat: 72.51, lng: 23.03 },
    { lat: 0, lng: 0 },
  ]) {
    assert.match(complaintAbout(addressInput, { ...OFFICE, ...wrong }), /inside Ahmedabad/);
  }
});

test('a pincode finds its area however it is spaced', () => {
  const bodakdev = { pincode: '380054', names: ['Bodakdev'] };
  assert.equal(servedAreaOf({ areas: [bodakdev] }, ' 380 054'), bodakdev);
  assert.equal(servedAreaOf({ areas: [bodakdev] }, '38005'), undefined);
  assert.equal(servedAreaOf(null, '380054'), undefined);
});

test('an address in words', () => {
  assert.equal(addressInWords(OFFICE), 'Office · 7th floor, desk 14');
  assert.equal(addressInWords({ ...OFFICE, floorDesk: '' }), 'Office · Shivalik Shilp');
  assert.equal(streetInWords(OFFICE), 'Shivalik Shilp, Bodakdev 380054');
});
