import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantOf } from '#domain/calendar';
import { cutoffInWords, deadline, listed, namedDate, rupees, timeRange } from '#domain/wording';

test('money is grouped the Indian way, with paise only when there are some', () => {
  assert.deepEqual([12345000, 269910, 0, -33800].map(rupees), [
    '₹1,23,450',
    '₹2,699.10',
    '₹0',
    '−₹338',
  ]);
});

test('a time range names am or pm once when it can', () => {
  assert.equal(timeRange({ start: '12:30', end: '13:30' }), '12:30 – 1:30 pm');
  assert.equal(timeRange({ start: '11:00', end: '12:00' }), '11 am – 12 pm');
});

test('a deadline in the small hours is tonight', () => {
  const said = (at, now) => deadline(instantOf(...at), instantOf(...now));
  assert.equal(said(['2027-01-08', '00:30'], ['2027-01-07', '11:30']), '12:30 am tonight');
  assert.equal(said(['2027-01-08', '00:30'], ['2027-01-08', '00:10']), '12:30 am tonight');
  assert.equal(said(['2027-01-09', '00:30'], ['2027-01-08', '00:10']), '12:30 am tomorrow');
  assert.equal(said(['2027-01-07', '21:00'], ['2027-01-07', '11:30']), '9 pm tonight');
  assert.equal(said(['2027-01-11', '04:00'], ['2027-01-07', '11:30']), '4 am on Mon 11 Jan');
});

test("a later delivery's cutoff in the small hours is named by the night before", () => {
  const said = (...at) => cutoffInWords(instantOf(...at), instantOf('2027-01-07', '23:50'));
  assert.equal(said('2027-01-12', '00:30'), '12:30 am on Mon night');
  assert.equal(said('2027-01-08', '00:30'), '12:30 am tonight');
  assert.equal(said('2027-01-11', '21:00'), '9 pm on Mon 11 Jan');
  assert.equal(said('2027-01-07', '00:30'), '12:30 am today');
});

test('near dates and lists read as speech', () => {
  assert.equal(namedDate('2027-01-08', '2027-01-07'), 'Tomorrow, Fri 8 Jan');
  assert.equal(namedDate('2027-01-11', '2027-01-07'), 'Mon 11 Jan');
  assert.equal(listed(['Mon', 'Wed', 'Fri']), 'Mon, Wed and Fri');
});
