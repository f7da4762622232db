import { addDays } from '#domain/calendar';
import { buyPass } from '../../dev/seed/purchases.js';
import { addCustomer } from '../support/booking.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { downloadFile, scrollUntilVisible } from '../support/pageActions.js';
import { readPdf } from '../support/pdf.js';
import { drawnPage, leaveUnpaid, openShelf, passCard } from '../support/wallet.js';

const statement = (page) => page.getByTestId('statement-line');

function darkPixelsOn(canvas) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  let dark = 0;
  for (let i = 0; i < data.length; i += 4) if (data[i] < 60 && data[i + 3] > 0) dark += 1;
  return dark;
}

test('every credit and payment is accounted for, live and offline', async ({ page, kitchen }) => {
  const asha = await addCustomer(kitchen);
  await leaveUnpaid(asha, 'fruit-10', true);
  await buyPass(kitchen.backend, asha, 'salad-10');
  await leaveUnpaid(asha, 'fruit-5', false);
  await asha.schedule({ days: [1] });
  await openAs(page, asha, '/wallet');
  await expect(passCard(page, 'Salad 10')).toContainText('Good till Sat 6 Feb8left2booked0used');

  await passCard(page, 'Salad 10').click();
  await expect(statement(page)).toHaveCount(3);
  await asha.extra('2027-01-09', { qty: 3 });
  const { deliveryId } = await asha.act('skipDelivery', '2027-01-11');
  await expect(statement(page)).toHaveText([
    /Skipped Mon 11 Jan\+111:3\d am · You skipped before the cutoff6 left/,
    /Booked Sat 9 Jan−3.*An extra delivery5 left/,
    /Booked Mon 18 Jan−1.*By your schedule8 left/,
    /Booked Mon 11 Jan−1.*By your schedule9 left/,
    /Pass bought\+10.*10 left/,
  ]);

  await statement(page).first().click();
  await expect(page).toHaveURL(`/orders/${deliveryId}`);
  await page.goBack();
  await expect(shown(page, '4 meals would lapse')).toBeVisible();
  await page.getByRole('button', { name: /^Add \w+day/ }).click();
  await expect(shown(page, 'your last bowl comes on')).toBeVisible();
  await button(page, 'Renew · ₹1,850').click();
  await expect(page).toHaveURL('/checkout/salad-10');

  await page.goto('/wallet');
  await openShelf(page, 'Purchases');
  await expect(page.getByTestId('purchase')).toHaveText([
    /Fruit 5₹745.*Checking/,
    /Salad 10₹1,850.*Paid/,
    /Fruit 10₹1,390.*Failed/,
  ]);

  await openShelf(page, 'Passes');
  await expect(passCard(page, 'Salad 10')).toBeVisible();
  await page.context().setOffline(true);
  await passCard(page, 'Salad 10').click();
  await expect(shown(page, 'This needs a connection')).toBeVisible();
  await expect(shown(page, 'Good till Sat 6 Feb')).toBeVisible();
});

test('two years of passes, and a long statement, load as they scroll', async ({
  page,
  kitchen,
}) => {
  const asha = await addCustomer(kitchen);
  for (let i = 0; i < 27; i += 1) {
    await kitchen.setClock(addDays('2025-01-01', i * 26), '10:00');
    await asha.grant('fruit-5');
  }
  await kitchen.setClock('2027-01-07', '11:30');
  await asha.grant('salad-20');
  const everyDay = { days: [1, 2, 3, 4, 5, 6] };
  await asha.schedule(everyDay);
  await asha.call('stopSchedule', { type: 'salad' });
  await asha.schedule(everyDay);

  await openAs(page, asha, '/wallet');
  await passCard(page, 'Salad 20').click();
  await expect(statement(page)).toHaveCount(25);
  await scrollUntilVisible(page, shown(page, 'Pass bought'));
  await expect(statement(page)).toHaveCount(37);

  await page.goBack();
  await expect(shown(page, 'Fruit 5')).toHaveCount(0);
  await button(page, 'Ended passes').click();
  const oldest = page.getByRole('button', { name: /Ended 16 Jan 2025 5 lapsed/ });
  await scrollUntilVisible(page, oldest);
  await oldest.click();
  await expect(shown(page, 'Bought on 1 Jan 2025')).toBeVisible();
});

test('an invoice is drawn, zoomed and downloaded by its owner alone', async ({ page, kitchen }) => {
  const [asha, bina] = [await addCustomer(kitchen), await addCustomer(kitchen)];
  await buyPass(kitchen.backend, asha, 'salad-20', { companyName: '<b>Narmada</b> Textiles' });
  const binas = await buyPass(kitchen.backend, bina, 'fruit-5');
  await openAs(page, asha, '/wallet');
  await openShelf(page, 'Invoices');
  await expect(shown(page, /^KT\//)).toHaveText(['KT/26-27/000001']);
  await shown(page, '<b>Narmada</b> Textiles').click();

  expect(await drawnPage(page).evaluate(darkPixelsOn)).toBeGreaterThan(50_000);
  await drawnPage(page).click();
  expect((await drawnPage(page).boundingBox()).width).toBeGreaterThan(700);

  const file = await downloadFile(page);
  expect(file.name).toBe('Katori-invoice-KT-26-27-000001.pdf');
  await expect(shown(page, 'Saved Katori-invoice-KT-26-27-000001.pdf')).toBeVisible();
  const { text } = await readPdf(file.bytes);
  expect(text).toMatch(/<b>Narmada<\/b> Textiles.*Total paid ₹3,380\.00/);

  await page.goto(`/invoices/${binas.invoiceId}`);
  await expect(shown(page, "This invoice isn't in your wallet")).toBeVisible();
  await page.goto(`/passes/${binas.passId}`);
  await expect(shown(page, "This pass isn't in your wallet")).toBeVisible();
  await button(page, 'Open Wallet').click();
  await expect(passCard(page, 'Salad 20')).toBeVisible();
});
