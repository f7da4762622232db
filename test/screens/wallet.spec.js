import { LOGINS } from '../../dev/logins.js';
import { buyPass } from '../../dev/seed/purchases.js';
import { addCustomer } from '../support/booking.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { capture } from '../support/capture.js';
import { drawnPage, leaveUnpaid, letDown, openShelf, passCard } from '../support/wallet.js';

test("a regular's wallet", async ({ page, demo }) => {
  await openAs(page, LOGINS.customer, '/wallet');
  await button(page, 'Ended passes').click();
  await capture(page, 'customer-wallet');

  await passCard(page, 'Salad 20').click();
  await expect(page.getByTestId('statement-line').first()).toBeVisible();
  await capture(page, 'customer-pass');

  await button(page, 'Invoice').click();
  await expect(drawnPage(page)).toBeVisible();
  await capture(page, 'customer-invoice');

  await demo.store.update('invoices', page.url().split('/').at(-1), { pdfAt: null });
  await page.reload();
  await expect(shown(page, "We're making your PDF")).toBeVisible();
  await capture(page, 'customer-invoice-being-made');

  await page.goto('/invoices/unknown');
  await expect(button(page, 'Open Wallet')).toBeVisible();
  await capture(page, 'customer-invoice-not-yours');

  await button(page, 'Open Wallet').click();
  await openShelf(page, 'Invoices');
  await expect(shown(page, /^KT\//).first()).toBeVisible();
  await capture(page, 'customer-wallet-invoices');
});

test('a wallet where things went wrong', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen);
  await openAs(page, asha, '/wallet');
  await expect(shown(page, 'No pass yet')).toBeVisible();
  await capture(page, 'customer-wallet-empty');

  await leaveUnpaid(asha, 'salad-10', true);
  await buyPass(kitchen.backend, asha, 'salad-10');
  await leaveUnpaid(asha, 'fruit-5', false);
  await asha.schedule({ days: [1, 5] });
  await letDown(asha, '2027-01-08');
  await expect(passCard(page, 'make-good')).toBeVisible();
  await capture(page, 'customer-wallet-make-good');

  await openShelf(page, 'Purchases');
  await capture(page, 'customer-wallet-purchases');

  await openShelf(page, 'Passes');
  await passCard(page, 'Salad 10').click();
  await expect(shown(page, 'would lapse')).toBeVisible();
  await capture(page, 'customer-pass-lapsing');

  await asha.call('stopSchedule', { type: 'salad' });
  await kitchen.setClock('2027-02-07', '00:05');
  await kitchen.runJobs('expirePasses');
  await page.reload();
  await expect(shown(page, 'Unused when the pass ended')).toBeVisible();
  await capture(page, 'customer-pass-ended');
});
