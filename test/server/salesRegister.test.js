import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { buyPass } from '../../dev/seed/purchases.js';
import { openKitchen } from '../support/kitchen.js';
import { addOperator } from '../support/people.js';

async function registerOf(operator, month) {
  const { text } = await operator.call('getSalesRegister', { month });
  assert.ok(text.startsWith('\ufeff"Date"'), 'Excel needs the byte order mark');
  return parse(text, { bom: true, columns: true });
}

test('a month runs from midnight to midnight in India, and a refund counts when it is made', async () => {
  const kitchen = await openKitchen();
  const [nirav, asha] = [await addOperator(kitchen), await kitchen.addPerson()];
  async function buyAt(date, time, productId) {
    await kitchen.setClock(date, time);
    return buyPass(kitchen, asha, productId);
  }
  const { passId } = await buyAt('2027-01-31', '23:59', 'salad-5');
  await buyAt('2027-02-01', '00:00', 'salad-20');
  await nirav.call('voidPass', { passId, refundPaise: '995', reason: 'Bought by mistake' });
  await buyAt('2027-02-28', '23:59', 'salad-10');
  await buyAt('2027-03-01', '00:00', 'salad-10');

  const rows = await registerOf(nirav, '2027-02');
  const columns = ['Date', 'Number', 'Original invoice', 'Taxable value', 'CGST', 'SGST', 'Total'];
  assert.deepEqual(
    rows.map((row) => columns.map((column) => row[column]).join()),
    [
      '2027-02-01,KT/26-27/000002,,3219.04,80.48,80.48,3380.00',
      '2027-02-28,KT/26-27/000003,,1761.90,44.05,44.05,1850.00',
      '2027-02-01,CN/26-27/000001,KT/26-27/000001,-947.62,-23.69,-23.69,-995.00',
    ],
  );
  const periodsOf = ({ periods }) =>
    periods.map(({ to, count }) => `${to.slice(8)}:${count}`).join(' ');
  const february = await nirav.call('getSales', { month: '2027-02' });
  assert.deepEqual(february.net, {
    totalPaise: 423500,
    taxablePaise: 403332,
    cgstPaise: 10084,
    sgstPaise: 10084,
  });
  assert.deepEqual(
    february.passes.map(({ name }) => name),
    ['Salad 20', 'Salad 10'],
  );
  assert.equal(periodsOf(february), '07:1 14:0 21:0 28:1');
  const january = await nirav.call('getSales', { month: '2027-01' });
  assert.deepEqual(
    [january.net.totalPaise, periodsOf(january)],
    [99500, '07:0 14:0 21:0 28:0 31:1'],
  );
  const march = await nirav.call('getSales', { month: '2027-03' });
  assert.equal(periodsOf(march), '01:1 02:0 03:0 04:0 05:0 06:0 07:0');

  assert.deepEqual(await registerOf(nirav, '2026-12'), []);
  await assert.rejects(nirav.call('getSales', { month: '2027-13' }), { message: 'Pick a month' });
});

test('what people typed stays text in a spreadsheet', async () => {
  const kitchen = await openKitchen();
  const nirav = await addOperator(kitchen);
  const hetal = await kitchen.addPerson({ name: 'હેતલ શાહ' });
  const risky = ['=SUM(A1:A9)', '+91 Traders', '-Minus Ltd', '@Home Decor', '24/7'];
  const plain = 'Shah, "Sons" & Co';
  for (const companyName of [...risky, plain]) {
    await buyPass(kitchen, hetal, 'salad-5', { companyName });
  }
  const rows = await registerOf(nirav, '2027-01');
  assert.deepEqual(
    rows.map((row) => row.Company),
    [...risky.map((name) => `'${name}`), plain],
  );
  assert.equal(rows[0].Customer, 'હેતલ શાહ');
});
