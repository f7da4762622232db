// These look at the whole database rather than at a list, so a forgotten collection fails them.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { mapLeaves } from '#domain/mapLeaves';
import { HOLDINGS } from '../../functions/src/privacy/holdings.js';
import { FRIDAY } from '../support/day.js';
import { HER_MARKS, HER_PINCODE, liveFully } from '../support/fullLife.js';
import {
  askForExport,
  collectionsOf,
  everythingIn,
  mentioning,
  textOfExport,
} from '../support/privacy.js';

const { kitchen, her, neighbour, position, nirav, imran } = await liveFully();
const STAFF_FIELDS = ['riderId', 'riderName', 'staffId', 'answererId', 'answeredBy'];

const marksOf = ({ uid, name, phone }) => [uid, ...name.split(' '), phone.slice(3)];
// A short name can turn up by chance in a file's bytes, or in a random id.
const withoutNoise = (text) => text.replace(/[A-Za-z0-9+/]{20,}/g, '');
const marksIn = (text, marks) => marks.filter((mark) => withoutNoise(text).includes(mark));

async function exportOf(person) {
  const { exportId } = await askForExport(person);
  await kitchen.runJobs('retryExports');
  return textOfExport(kitchen, exportId);
}

/** A record as the store gives it, less what names the staff. */
function comparable(record) {
  const asStored = (value, key) =>
    typeof value === 'string' && /^at$|At$/.test(key) ? Date.parse(value) : value;
  const hers = (key, value) => (STAFF_FIELDS.includes(key) ? undefined : value);
  return JSON.parse(JSON.stringify(mapLeaves(record, asStored), hers));
}

test('every collection in the code, the rules or the database is in the table of holdings', async () => {
  const root = new URL('../../', import.meta.url);
  const namesIn = (path, pattern) =>
    [...readFileSync(new URL(path, root), 'utf8').matchAll(pattern)].map(([, name]) => name);
  const sources = readdirSync(new URL('functions/src', root), { recursive: true });
  const names = new Set([
    ...sources
      .filter((path) => path.endsWith('.js'))
      .flatMap((path) =>
        namesIn(`functions/src/${path}`, /\.(?:create|set|merge|swap|query)\(\s*'([a-z]\w+)'/g),
      ),
    ...namesIn('firestore.rules', /match \/(\w+)\/\{\w+\} /g),
    ...collectionsOf(await everythingIn(kitchen)),
  ]);
  assert.deepEqual(
    [...names].filter((name) => !HOLDINGS[name]),
    ['Auth'],
  );
});

test("a customer's export holds every record about her, and nothing about anyone else", async () => {
  const hers = mentioning(await everythingIn(kitchen), [her.uid, ...HER_MARKS]);
  // An invitation ends when its profile begins, and a position is the rider's.
  const unfilled = Object.keys(HOLDINGS).filter(
    (name) => HOLDINGS[name].length && !collectionsOf(hers).includes(name),
  );
  assert.deepEqual(unfilled, ['staffInvites', 'riderLocations'], 'liveFully() must fill the rest');

  const text = await exportOf(her);
  const { about, signIn, ...sections } = JSON.parse(text);
  assert.equal(about.madeAt, '2027-01-08T06:30:00.000Z');
  for (const { collection, record } of hers.filter((one) => one.collection !== 'Auth')) {
    const copy = sections[HOLDINGS[collection]?.[0]?.section]?.find(({ id }) => id === record.id);
    assert.ok(copy, `${collection}/${record.id} is not in the export`);
    const { text: _earlierCopy, nextUrl, ...outline } = record;
    assert.deepEqual(comparable(copy), comparable(collection === 'exportParts' ? outline : record));
  }
  assert.deepEqual(marksIn(text, HER_MARKS), HER_MARKS);
  const others = [nirav, imran, neighbour].flatMap(marksOf);
  assert.deepEqual(marksIn(text, [...others, String(position.lat)]), []);
});

test("a rider's and an operator's exports hold their own work, and nothing about anyone else", async () => {
  const [riders, operators] = [await exportOf(imran), await exportOf(nirav)];
  const { dropsYouCarried, yourPosition, reportsOnYourDrops } = JSON.parse(riders);
  assert.deepEqual(dropsYouCarried.map(({ status }) => status).sort(), [
    'delivered',
    'out_for_delivery',
  ]);
  assert.equal(yourPosition[0].lat, position.lat);
  assert.deepEqual(reportsOnYourDrops, [{ date: FRIDAY, topic: 'other' }]);
  const actions = await kitchen.all('staffActions', { staffId: nirav.uid });
  assert.equal(JSON.parse(operators).whatYouDidInTheKitchen.length, actions.length);

  assert.deepEqual(marksIn(riders, [...HER_MARKS, ...marksOf(nirav)]), []);
  assert.deepEqual(marksIn(operators, [...HER_MARKS, ...marksOf(imran)]), []);
  assert.ok(!(riders + operators).includes(her.uid));
});

test('a removed rider and operator are named nowhere, though their work stays', async () => {
  await kitchen.addPerson({ role: 'kitchen', name: 'Heir Apparent' });
  await kitchen.setClock('2027-01-09', '09:00');
  for (const leaver of [imran, nirav]) await leaver.call('requestDeletion');
  await kitchen.setClock('2027-02-07', '02:30');
  await kitchen.runJobs('removeAccounts');

  const marks = [imran, nirav].flatMap(marksOf);
  const left = (await everythingIn(kitchen)).filter(({ json }) => marksIn(json, marks).length);
  assert.deepEqual(collectionsOf(left), []);
  const [report] = await kitchen.all('reports');
  assert.deepEqual([report.answeredBy, report.reply], ['The kitchen', 'Sorry, Zarinabanu']);
});

test('after her removal, only invoices and credit notes say who she was', async () => {
  await her.call('requestDeletion');
  const before = await everythingIn(kitchen);
  await kitchen.setClock('2027-03-08', '02:30');
  assert.deepEqual(await kitchen.runJobs('removeAccounts'), {
    removeAccounts: { done: 1, failed: 0 },
  });
  const after = await everythingIn(kitchen);

  assert.deepEqual(collectionsOf(mentioning(after, [...HER_MARKS, 'Xanadu'])), [
    'creditNotes',
    'invoices',
  ]);
  assert.deepEqual(collectionsOf(mentioning(after, [`"${HER_PINCODE}"`])), ['settings']);
  const recordsOf = (found, ...names) =>
    found.filter(({ collection }) => names.includes(collection)).map(({ record }) => record);
  const leadingToHer = [her.uid, ...recordsOf(after, 'invoices').map(({ id }) => id)];
  const taxRecords = ['creditNotes', 'invoiceFiles', 'invoices'];
  assert.deepEqual(collectionsOf(mentioning(after, leadingToHer)), [...taxRecords, 'payments']);

  assert.deepEqual(recordsOf(after, ...taxRecords), recordsOf(before, ...taxRecords));
  const figuresOf = (found) =>
    recordsOf(found, 'payments', 'deliveries').map((one) => [
      one.id,
      one.amountPaise,
      one.qty,
      one.rating,
    ]);
  assert.deepEqual(figuresOf(after), figuresOf(before));
  assert.deepEqual(recordsOf(after, 'riderLocations'), []);
  assert.deepEqual(mentioning(after, [neighbour.uid]), mentioning(before, [neighbour.uid]));
});
