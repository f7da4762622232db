import { LOGINS } from '../../dev/logins.js';
import { buyPass } from '../../dev/seed/purchases.js';
import { addCustomer } from '../support/booking.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { capture, captureWhenVisible } from '../support/capture.js';
import { addOperator, payTwice, payWrongly } from '../support/people.js';
import { order } from '../support/shop.js';
import { openShelf, passCard } from '../support/wallet.js';

test('looking after a customer', async ({ page, demo: _demo }) => {
  await openAs(page, LOGINS.kitchen, '/customers');
  await captureWhenVisible(page, 'Hetal Shah', 'kitchen-customers');
  await button(page, /^Hetal Shah/).click();
  await captureWhenVisible(page, /^Joined/, 'kitchen-customer');
  await passCard(page, 'Salad 20').click();
  await captureWhenVisible(page, 'By your schedule', 'kitchen-customer-pass');
  await button(page, /^Extend/).click();
  await page.getByRole('radio', { name: 'Sat 27 Feb' }).click();
  await field(page, 'Note').fill('Away for a wedding');
  await capture(page, 'kitchen-customer-pass-extend');
  await button(page, 'Extend to Sat 27 Feb').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto(`/customers/${LOGINS.customer.uid}`);
  await openShelf(page, 'Deliveries');
  await captureWhenVisible(page, 'This week', 'kitchen-customer-deliveries');
  await button(page, /^Make good/)
    .first()
    .click();
  await captureWhenVisible(page, 'Make it good', 'kitchen-customer-make-good');
  await button(page, 'Close').click();
  await openShelf(page, 'Log');
  await captureWhenVisible(page, 'Away for a wedding', 'kitchen-customer-log');
});

test('problem reports', async ({ page, demo: _demo }) => {
  await openAs(page, LOGINS.kitchen, '/reports');
  await captureWhenVisible(page, 'Spilt or damaged', 'kitchen-reports');
  await button(page, 'Reply').click();
  await captureWhenVisible(page, 'Your reply', 'kitchen-reports-reply');
  await button(page, 'Close').click();
  await button(page, 'Make good').click();
  await captureWhenVisible(page, 'Make it good', 'kitchen-reports-answer');
  await button(page, 'Give back 2 credits').click();
  await captureWhenVisible(page, 'Nobody is waiting', 'kitchen-reports-empty');
  await openShelf(page, 'Answered');
  await captureWhenVisible(page, 'It came late', 'kitchen-reports-answered');
});

test('the books', async ({ page, demo }) => {
  await payTwice(demo, await addCustomer(demo));
  await payWrongly(demo, await demo.addPerson({ name: 'Bina Vora' }), 300000);
  await openAs(page, LOGINS.kitchen, '/payment-reviews');
  await captureWhenVisible(page, 'Void it and refund', 'kitchen-payment-reviews');
  await button(page, /^They keep the pass/).click();
  await captureWhenVisible(page, 'Leave it with them?', 'kitchen-payment-reviews-confirm');
  await button(page, 'Not now').click();
  await button(page, /^I collected the other/).click();
  await captureWhenVisible(page, 'Yes, give the pass', 'kitchen-payment-reviews-collected');
  await button(page, 'Not now').click();
  await button(page, /^Void it/).click();
  await field(page, 'Refund reference').fill('UTR 700712345678');
  await capture(page, 'kitchen-void-pass');
  await button(page, 'Void and issue credit note').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/sales');
  await captureWhenVisible(page, 'Day by day', 'kitchen-sales');
  await button(page, /^Salad 20 refund/).click();
  await expect(page.frameLocator('iframe[title^="Credit note"]').getByRole('img')).toBeVisible();
  await capture(page, 'kitchen-credit-note');
  await button(page, 'Back').click();
  await button(page, 'Previous month').click();
  await captureWhenVisible(page, 'Week by week', 'kitchen-sales-weeks');
  await button(page, 'Previous month').click();
  await captureWhenVisible(page, 'No sales in November 2026', 'kitchen-sales-empty');
});

test('a payment that arrived after a deletion request', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen);
  const { orderId } = await order(asha);
  await asha.call('requestDeletion');
  await kitchen.providers.payments.settle(orderId, 'paid');
  await kitchen.runJobs('settleOpenOrders');
  await openAs(page, await addOperator(kitchen), '/payment-reviews');
  await captureWhenVisible(page, 'Void it and refund', 'kitchen-payment-reviews-after-leaving');
  await button(page, /^Asha Mehta/).click();
  await captureWhenVisible(page, /to be deleted$/, 'kitchen-customer-leaving');
});

test('a refund in the wallet', async ({ page, kitchen }) => {
  const [asha, nirav] = [await addCustomer(kitchen), await addOperator(kitchen)];
  const { passId } = await buyPass(kitchen, asha, 'salad-20');
  await nirav.call('voidPass', { passId, refundPaise: '3380', reason: 'Moved to Surat' });
  await openAs(page, asha, `/passes/${passId}`);
  await captureWhenVisible(page, 'Pass refunded', 'customer-pass-refunded');
  await page.goto('/wallet');
  await openShelf(page, 'Invoices');
  await captureWhenVisible(page, 'Salad 20 refund', 'customer-wallet-credit-note');
});

test('after a delivery', async ({ page, demo }) => {
  const [{ id: deliveryId }] = await demo.all('deliveries', {
    userId: LOGINS.customer.uid,
    date: '2027-01-05',
  });
  await openAs(page, LOGINS.customer, `/orders/${deliveryId}`);
  await captureWhenVisible(page, 'How was your bowl?', 'customer-order-rate');
  await page.getByRole('radio', { name: '3 stars' }).click();
  await button(page, /^Report a problem/).click();
  await page.getByRole('radio', { name: 'Not fresh' }).click();
  await field(page, 'Details').fill('The lettuce had wilted.');
  await capture(page, 'customer-order-report');
  await button(page, 'Send to the kitchen').click();
  await expect(shown(page, 'Your report')).toBeVisible();
  const mala = await addOperator(demo, 'Mala Joshi');
  await mala.call('answerReport', {
    deliveryId,
    makeGood: true,
    reply: 'Sorry, Hetal. The next one is on us.',
  });
  await page.reload();
  await captureWhenVisible(page, '1 credit made good', 'customer-order-answered');
});
