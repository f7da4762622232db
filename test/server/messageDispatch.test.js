import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#domain/calendar';
import { definitions } from '../../functions/src/definitions.js';
import { contextOf } from '../../functions/src/platform/invoke.js';
import { queueMessage } from '../../functions/src/platform/outbox.js';
import { unpluggedProviders } from '../../functions/src/platform/providers.js';
import { openKitchen, THURSDAY } from '../support/kitchen.js';

const NEWS = { key: 'news', kind: 'delivery', title: 'Title', body: 'Body', link: 'orders/one' };
const refuse = () => Promise.reject(new Error('The vendor is down'));

/** A kitchen whose notifier records each try, and answers the nth with `answer(n)`. */
async function open(answer = async () => {}) {
  const tries = [];
  const send = (...sent) => answer(tries.push(sent));
  const kitchen = await openKitchen({ catalogue: false, providers: { notifier: { send } } });
  const { store, backend } = kitchen;
  const { uid } = await kitchen.addPerson();
  return {
    ...kitchen,
    uid,
    tries,
    queue: (...messages) =>
      store.batch((batch) =>
        messages.forEach((one) => queueMessage(batch, THURSDAY, { ...NEWS, userId: uid, ...one })),
      ),
    trigger: async ({ id }) => definitions.triggers.sendMessages.run(await contextOf(backend), id),
    async retryAfter(...spans) {
      for (const span of spans) {
        backend.providers.clock.set(THURSDAY + span);
        await kitchen.runJobs('retryMessages');
      }
    },
  };
}

describe('dispatch', { concurrency: true }, () => {
  test('a message is filed and pushed once, however many runs meet it', async () => {
    const { uid, tries, queue, trigger, retryAfter, all } = await open();
    await queue({});
    const [bundle] = await all('outboxBundles');
    await Promise.all([trigger(bundle), trigger(bundle), retryAfter(0), retryAfter(0)]);
    await trigger(bundle);
    await retryAfter(HOUR);

    const { title, body, link } = NEWS;
    const push = { id: `${uid}_news`, title, body, link, staleAt: THURSDAY + DAY };
    assert.deepEqual(tries, [[uid, 'delivery', push]]);
    const inbox = await all('notifications');
    assert.deepEqual(
      inbox.map((entry) => [entry.userId, entry.title, entry.link, entry.read]),
      [[uid, title, link, false]],
    );
    assert.deepEqual([await all('outbox'), await all('outboxBundles')], [[], []]);
  });

  test('a key that is queued again is not told again, and stays read', async () => {
    const { uid, tries, queue, retryAfter, all, store } = await open();
    await queue({});
    await retryAfter(0);
    await store.update('notifications', `${uid}_news`, { read: true });
    await queue({ title: 'Again' });
    await retryAfter(HOUR);

    const [{ title, read }] = await all('notifications');
    assert.deepEqual([tries.length, title, read, await all('outbox')], [1, 'Title', true, []]);
  });

  test('one commit of 450 messages wakes one trigger, which sends them all', async () => {
    const { tries, queue, trigger, all } = await open();
    await queue(...Array.from({ length: 450 }, (_, i) => ({ key: `news-${i}` })));
    const bundles = await all('outboxBundles');
    assert.equal(bundles.length, 1);
    await trigger(bundles[0]);
    assert.deepEqual([tries.length, new Set(tries.map(([, , { id }]) => id)).size], [450, 450]);
  });

  test('a kind that is switched off reaches neither inbox nor phone; promo starts off', async () => {
    const { uid, tries, queue, retryAfter, all, store } = await open();
    await store.update('users', uid, { 'notifPrefs.delivery': false });
    await queue(...['delivery', 'account', 'promo'].map((kind) => ({ key: kind, kind })));
    await retryAfter(0);

    const filed = (await all('notifications')).map(({ kind }) => kind);
    assert.deepEqual([filed, tries.map(([, kind]) => kind)], [['account'], ['account']]);
    assert.deepEqual(await all('outbox'), []);
  });

  test('nothing goes to someone who asked for deletion, or who is gone', async () => {
    const { uid, tries, queue, retryAfter, all, store } = await open();
    await queue({}, { userId: 'removed' });
    await store.update('users', uid, { deletionRequestedAt: THURSDAY });
    await retryAfter(0);
    assert.deepEqual([tries, await all('notifications'), await all('outbox')], [[], [], []]);
  });

  test('a failed push is in the inbox at once, and is retried once though two jobs overlap', async () => {
    const { tries, queue, retryAfter, all } = await open(async (n) => n === 1 && refuse());
    await queue({});
    await retryAfter(0, MINUTE);
    assert.deepEqual([tries.length, (await all('notifications')).length], [1, 1]);

    await Promise.all([retryAfter(2 * MINUTE), retryAfter(2 * MINUTE)]);
    await retryAfter(HOUR);
    assert.deepEqual(tries, [tries[0], tries[0]]);
  });

  test('a push that hangs holds up no other, and is retried', async () => {
    const { tries, queue, retryAfter } = await open(async (n) => n === 1 && new Promise(() => {}));
    await queue({ key: 'a', title: 'Hangs' }, { key: 'b', title: 'Goes' });
    await retryAfter(0, 2 * MINUTE, HOUR);
    assert.deepEqual(
      tries.map(([, , { title }]) => title),
      ['Hangs', 'Goes', 'Hangs'],
    );
  });

  test('a vendor that stays down gets six tries', async () => {
    const { tries, queue, retryAfter } = await open(refuse);
    await queue({});
    await retryAfter(...[0, 1, 2, 3, 4, 5, 6, 7].map((hours) => hours * HOUR));
    assert.equal(tries.length, 6);
  });

  test('with no vendor set up, the inbox works and nothing is retried', async () => {
    const { tries, queue, retryAfter, all } = await open(unpluggedProviders.notifier.send);
    await queue({});
    await retryAfter(0, HOUR);
    assert.deepEqual([tries.length, (await all('notifications')).length], [1, 1]);
  });

  test('news that went stale, was read, or was switched off meanwhile is not retried', async () => {
    const { uid, tries, queue, retryAfter, all, store } = await open(refuse);
    await queue({ key: 'stale', staleAt: THURSDAY + HOUR }, {}, { key: 'off', kind: 'account' });
    await retryAfter(0);
    await store.update('notifications', `${uid}_news`, { read: true });
    await store.update('users', uid, { 'notifPrefs.account': false });
    await retryAfter(HOUR);
    assert.deepEqual([tries.length, (await all('notifications', { pushAt: null })).length], [3, 3]);
  });

  test('news that is stale before its first try is filed, and cleared after 60 days', async () => {
    const { tries, queue, retryAfter, all, runJobs } = await open();
    await queue({});
    await retryAfter(60 * DAY);
    await runJobs('clearOldMessages');
    assert.deepEqual([tries.length, (await all('notifications')).length], [0, 1]);

    await retryAfter(61 * DAY);
    await runJobs('clearOldMessages');
    assert.deepEqual(await all('notifications'), []);
  });
});
