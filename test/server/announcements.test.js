import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { newUser } from '#domain/accounts/newUser';
import { openKitchen, THURSDAY } from '../support/kitchen.js';
import { allowOffers } from '../support/messages.js';

const WORDS = { title: 'Ponk is back', body: 'All next week.' };

async function openWithReaders(count) {
  const pushed = [];
  const notifier = { send: async (userId) => pushed.push(userId) };
  const kitchen = await openKitchen({ catalogue: false, providers: { notifier } });
  const cook = await kitchen.addPerson({ role: 'kitchen' });
  const reader = { ...newUser({ name: 'Reader' }, THURSDAY), notifPrefs: { promo: true } };
  const readerIds = Array.from({ length: count }, (_, i) => `reader-${i}`).sort();
  await kitchen.store.batch((batch) => readerIds.forEach((id) => batch.set('users', id, reader)));
  const announce = (changes, person = cook) =>
    person.call('sendAnnouncement', { ...WORDS, requestId: randomUUID(), ...changes });
  return { ...kitchen, cook, readerIds, pushed, announce };
}

describe('an announcement', { concurrency: true }, () => {
  test('reaches each of 400 customers who allow offers once, and nobody else', async () => {
    const kitchen = await openWithReaders(400);
    const { store, cook, addPerson, all, runJobs, readerIds } = kitchen;
    await addPerson();
    const leaving = await addPerson();
    await Promise.all([allowOffers(kitchen, leaving), allowOffers(kitchen, cook)]);
    await store.update('users', leaving.uid, { deletionRequestedAt: THURSDAY });
    assert.equal((await cook.call('countAudience')).readers, 400);

    await kitchen.announce();
    await Promise.all([runJobs('retryMessages'), runJobs('retryMessages')]);

    assert.deepEqual((await all('notifications')).map(({ userId }) => userId).sort(), readerIds);
    assert.deepEqual(kitchen.pushed.sort(), readerIds);
    const [{ reached, finishedAt }] = await all('announcements');
    assert.deepEqual([reached, finishedAt, await all('announcementSteps')], [400, THURSDAY, []]);
  });

  test('is sent and counted once when its request is retried', async () => {
    const { announce, all, runJobs, pushed } = await openWithReaders(1);
    const request = { requestId: 'same', title: '  Ponk\n is back ' };
    await Promise.all([announce(request), announce(request)]);
    await announce(request);
    await assert.rejects(announce({ ...request, body: 'Edited' }), { reason: 'already-sent' });
    await runJobs('retryMessages');

    const titles = (await all('notifications')).map(({ title }) => title);
    assert.deepEqual([titles, pushed.length], [['Ponk is back'], 1]);
    assert.equal((await all('staffActions')).length, 1);
    await announce();
  });

  test('is one of at most two a day', async () => {
    const { announce, setClock } = await openWithReaders(1);
    const outcomes = await Promise.allSettled([announce(), announce(), announce()]);
    const refusals = outcomes.flatMap(({ reason: refusal }) => refusal?.reason ?? []);
    assert.deepEqual(refusals, ['too-many']);
    setClock('2027-01-08', '00:01');
    await announce();
  });

  test('is refused for bad input, and with no readers', async () => {
    const { announce, all } = await openWithReaders(0);
    const faults = { title: ' ', body: 'x'.repeat(241), link: 'settings' };
    for (const [field, value] of Object.entries(faults)) {
      await assert.rejects(announce({ [field]: value }), ({ details }) => details.field === field);
    }
    await assert.rejects(announce(), { reason: 'no-readers' });
    assert.deepEqual(await all('announcements'), []);
  });
});
