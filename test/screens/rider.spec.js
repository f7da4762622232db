import { MINUTE } from '#domain/calendar';
import { LOGINS } from '../../dev/logins.js';
import { callerWith, tokenOf } from '../../dev/seed/people.js';
import { button, openAs, shown, test } from '../support/browser.js';
import { capture, captureWhenVisible } from '../support/capture.js';
import { dropNextResponse } from '../support/pageActions.js';
import { refuseLocation, standAt, UP_THE_ROAD } from '../support/ride.js';

const asImran = (demo) => callerWith(demo.backend, tokenOf(LOGINS.rider));

test("a rider's round", async ({ page, context, demo }) => {
  await refuseLocation(page);
  await openAs(page, LOGINS.rider);
  await captureWhenVisible(page, '1 of 5 done', 'rider-drops');
  await button(page, /^Start trip/).click();
  await captureWhenVisible(page, 'Allow location first', 'rider-drops-refused');
  await button(page, 'Not now').click();

  await button(page, /^Zoya/).click();
  await captureWhenVisible(page, 'has no pin', 'rider-drop-packed');
  await button(page, 'Back').click();

  await standAt(page, UP_THE_ROAD);
  await button(page, /^Start trip/).click();
  await button(page, /^Rohan/).click();
  await captureWhenVisible(page, 'Sharing your location', 'rider-drop');
  await button(page, 'Failed').click();
  await page.getByRole('radio', { name: 'Nobody there' }).click();
  await capture(page, 'rider-drop-failed');
  await button(page, 'Close').click();

  await dropNextResponse(page, 'markDelivered');
  await button(page, 'Delivered').click();
  await page.getByRole('radio', { name: 'Reception' }).click();
  await button(page, 'Confirm delivered').click();
  await captureWhenVisible(page, 'may not have been saved', 'rider-drop-unanswered');
  await button(page, 'Close').click();
  await captureWhenVisible(page, 'No longer on your list', 'rider-drop-gone');
  await button(page, 'Back to my drops').click();

  await context.setOffline(true);
  await captureWhenVisible(page, 'Waiting for a signal', 'rider-drops-offline');
  await context.setOffline(false);
  await refuseLocation(page);
  await captureWhenVisible(page, "Customers can't see you", 'rider-drops-blocked');

  for (const { id } of await demo.all('deliveries', { status: 'out_for_delivery' })) {
    await asImran(demo)('markDelivered', { deliveryId: id });
  }
  await captureWhenVisible(page, '5 drops delivered', 'rider-drops-done');
});

test('a rider with nothing to carry', async ({ page, kitchen }) => {
  await openAs(page, await kitchen.addPerson({ role: 'rider' }));
  await captureWhenVisible(page, 'No drops yet', 'rider-drops-empty');
});

test('a customer watching lunch come', async ({ page, demo }) => {
  const [{ id }] = await demo.all('deliveries', { userId: LOGINS.customer.uid, status: 'packed' });
  const seenAt = (at) =>
    demo.store.set('riderLocations', id, { lat: 23.044, lng: 72.497, otherDrops: 2, at });
  await asImran(demo)('startTrip', { deliveryIds: [id] });
  await openAs(page, LOGINS.customer);
  await seenAt(Date.now());
  await captureWhenVisible(page, 'km away', 'customer-home-live');

  await shown(page, 'km away').click();
  await captureWhenVisible(page, '2 other drops', 'customer-order-live');
  await seenAt(Date.now() - 3 * MINUTE);
  await captureWhenVisible(page, 'Location updating', 'customer-order-updating');
});
