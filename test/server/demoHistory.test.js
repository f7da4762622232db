import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantOf } from '#domain/calendar';
import { isOpen } from '#domain/statuses';
import { LOGINS } from '../../dev/logins.js';
import { seedHistory } from '../../dev/seed/history.js';
import { openKitchen } from '../support/kitchen.js';
import { assertBooksBalance } from '../support/ledger.js';

for (const [weekday, today] of [
  ['Wednesday', '2027-01-06'],
  ['Saturday', '2027-01-09'],
]) {
  test(`a demo that starts on a ${weekday} has a delivery to try every check on`, async () => {
    const now = instantOf(today, '11:30');
    const kitchen = await openKitchen();
    const { uid: userId } = await kitchen.addPerson(LOGINS.customer);
    await seedHistory(kitchen.backend, now);

    const deliveries = await kitchen.all('deliveries', { userId });
    const todays = deliveries.filter(({ date }) => date === today);
    assert.deepEqual(todays.map((one) => [one.status, one.riderName, isOpen(one, now)]).sort(), [
      ['packed', 'Imran', false],
      ['scheduled', null, false],
    ]);
    assert.ok(deliveries.some((one) => one.status === 'scheduled' && isOpen(one, now)));
    assert.ok(deliveries.some((one) => one.status === 'delivered' && one.isExtra));
    assert.deepEqual(
      (await kitchen.all('passes', { userId })).map((pass) => `${pass.name} ${pass.status}`).sort(),
      ['Fruit 10 active', 'Salad 10 expired', 'Salad 20 active'],
    );
    assert.equal((await kitchen.all('invoices', { userId })).length, 3);
    await assertBooksBalance(kitchen);
  });
}
