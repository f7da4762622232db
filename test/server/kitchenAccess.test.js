import assert from 'node:assert/strict';
import { test } from 'node:test';
import { definitions } from '../../functions/src/definitions.js';
import { openWithOperator } from '../support/manage.js';

const { kitchen, nirav } = await openWithOperator();
const customer = await kitchen.addPerson();
const rider = await kitchen.addPerson({ role: 'rider' });
const removed = await kitchen.addPerson({ role: 'kitchen' });
await nirav.call('removeRole', { userId: removed.uid });

const reasonFor = (person, name) =>
  person.call(name, {}).then(
    () => 'none',
    ({ reason }) => reason,
  );

const kitchenCalls = Object.entries(definitions.calls).filter(
  ([, { access }]) => access.includes('kitchen') && !access.includes('customer'),
);
assert.ok(kitchenCalls.length > 30);

for (const [name, { access }] of kitchenCalls) {
  test(`${name} is closed to all but those in its role`, async () => {
    assert.equal(await reasonFor(kitchen, name), 'signed-out');
    for (const outsider of [customer, removed, ...(access.includes('rider') ? [] : [rider])]) {
      assert.equal(await reasonFor(outsider, name), 'not-allowed');
    }
    assert.match(await reasonFor(nirav, name), /^(none|bad-input)$/);
  });
}
