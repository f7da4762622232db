import { buyPass } from '../../dev/seed/purchases.js';
import { addCustomer } from '../support/booking.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { assertBooksBalance } from '../support/ledger.js';
import { getRadio } from '../support/locators.js';
import { downloadFile } from '../support/pageActions.js';
import { readPdf } from '../support/pdf.js';
import { addOperator, deliver, payTwice, payWrongly } from '../support/people.js';
import { order } from '../support/shop.js';
import { openShelf, passCard } from '../support/wallet.js';

const tap = (page, name) => page.getByRole('button', { name }).click();

test('a customer rates and reports, the kitchen makes it good, and the answer shows', async ({
  page,
  secondDevice,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, ['salad-5']);
  await asha.extra('2027-01-08');
  await kitchen.setClock('2027-01-08', '14:00');
  const deliveryId = await deliver(kitchen, asha, '2027-01-08');
  await openAs(page, asha, `/orders/${deliveryId}`);
  await getRadio(page, '2 stars').click();
  await expect(shown(page, 'Not great · Thank you')).toBeVisible();

  await tap(page, 'Report a problem');
  await field(page, 'Details').fill('<b>Limp</b> leaves');
  await tap(page, 'Send to the kitchen');
  await expect(shown(page, 'Choose what went wrong')).toBeVisible();
  await getRadio(page, 'Not fresh').click();
  await tap(page, 'Send to the kitchen');
  await expect(shown(page, "The kitchen's answer will appear here.")).toBeVisible();

  await openAs(secondDevice, await addOperator(kitchen), '/reports');
  await expect(secondDevice.getByTestId('report')).toContainText('<b>Limp</b> leaves');
  await button(secondDevice, 'Make good').click();
  await field(secondDevice, 'Your reply').fill('Sorry, we have changed our supplier.');
  await tap(secondDevice, 'Give back 1 credit');
  await expect(shown(secondDevice, 'Nobody is waiting')).toBeVisible();

  await expect(shown(page, 'Sorry, we have changed our supplier.').first()).toBeVisible();
  await expect(shown(page, '1 credit made good')).toBeVisible();
  await assertBooksBalance(kitchen);
});

test('a pass is extended and voided, and its credit note reaches the register and the wallet', async ({
  page,
  secondDevice,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen, [], { name: 'આશા મહેતા', phone: '+919825012345' });
  await buyPass(kitchen, asha, 'salad-20');
  await openAs(page, await addOperator(kitchen), '/customers');
  await field(page, 'Mobile number').fill('098250-12345');
  await tap(page, 'Find customer');
  await passCard(page, 'Salad 20').click();
  await tap(page, /^Extend/);
  await getRadio(page, 'Sat 20 Mar').click();
  await field(page, 'Note').fill('Travelling');
  await tap(page, 'Extend to Sat 20 Mar');
  await expect(passCard(page, 'Good till Sat 20 Mar')).toBeVisible();

  await tap(page, 'Void and refund');
  await field(page, 'Money returned').fill('4,000');
  await field(page, 'Reason').fill('Moved to Surat');
  await tap(page, 'Void and issue credit note');
  await expect(shown(page, 'They paid ₹3,380, so return no more than that')).toBeVisible();
  await field(page, 'Money returned').fill('₹3380.00');
  await tap(page, 'Void and issue credit note');
  await expect(page.getByTestId('statement-line').first()).toContainText('Pass refunded');

  await page.goto('/sales');
  await expect(page.getByTestId('sales-totals')).toContainText('1 refund−₹3,380');
  const register = await downloadFile(page);
  expect(register.name).toBe('Katori-sales-2027-01.csv');
  expect(register.bytes.toString()).toMatch(
    /^\ufeff"Date".*"CN\/26-27\/000001".*આશા મહેતા.*,-3380\.00,/s,
  );

  await openAs(secondDevice, asha, '/wallet');
  await openShelf(secondDevice, 'Invoices');
  await tap(secondDevice, 'Salad 20 refund');
  const note = await downloadFile(secondDevice);
  expect(note.name).toBe('Katori-credit-note-CN-26-27-000001.pdf');
  expect((await readPdf(note.bytes)).text).toMatch(/Moved to Surat.*Total returned ₹3,380\.00/);
});

test('money that came after its payer left is voided for that reason', async ({
  page,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen);
  const { orderId } = await order(asha);
  await asha.call('requestDeletion');
  await kitchen.providers.payments.settle(orderId, 'paid');
  await kitchen.runJobs('settleOpenOrders');
  await openAs(page, await addOperator(kitchen), '/payment-reviews');
  await tap(page, 'Void it and refund');
  await expect(field(page, 'Reason')).toHaveValue('Paid after leaving');
});

test('a double payment and a wrong amount are settled', async ({ page, kitchen }) => {
  const [asha, bina] = [await addCustomer(kitchen), await addCustomer(kitchen)];
  await payTwice(kitchen, asha);
  await payWrongly(kitchen, bina, 300000);
  await openAs(page, await addOperator(kitchen), '/payment-reviews');
  await expect(button(page, /^Asha Mehta/)).toHaveCount(2);
  await tap(page, 'I collected the other ₹380');
  await tap(page, 'Yes, give the pass');
  await expect(page.getByTestId('payment-review')).toHaveCount(1);
  await tap(page, 'Void it and refund ₹3,380');
  await tap(page, 'Void and issue credit note');
  await expect(shown(page, 'Every payment adds up')).toBeVisible();
  expect([await asha.creditsLeft(), await bina.creditsLeft()]).toEqual([20, 20]);
});
