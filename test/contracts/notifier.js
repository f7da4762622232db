import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { HOUR } from '#domain/calendar';

const newPush = (link) => ({
  id: `${randomUUID()}_reminder_${randomUUID()}`,
  title: 'પોંક is back: ₹200 off',
  body: '<b>Asha’s</b> "favourite" & more',
  link,
});

/**
 * What the server counts on in a push provider. `userIds` are two users with a registered phone,
 * and `received(userId)` lists the `{ id, kind, title, body, link }` that reached theirs.
 */
export function notifierContract(name, { provider, userIds: [one, other], received }) {
  const send = (userId, push) =>
    provider.send(userId, 'delivery', { ...push, staleAt: Date.now() + HOUR });

  const copiesOf = async (push, userId) =>
    (await received(userId))
      .filter(({ id }) => id === push.id)
      .map(({ id, kind, title, body, link }) => ({ id, kind, title, body, link }));

  describe(`${name} keeps the push provider's contract`, () => {
    test('a push reaches only its own user, unchanged, with or without a link', async () => {
      for (const push of [newPush('schedule?type=salad'), newPush(null)]) {
        await send(one, push);
        assert.deepEqual(await copiesOf(push, one), [{ ...push, kind: 'delivery' }]);
        assert.deepEqual(await copiesOf(push, other), []);
      }
    });

    test('a user with no registered phone is no failure, since a retry would not help', () =>
      assert.doesNotReject(send(randomUUID(), newPush(null))));
  });
}
