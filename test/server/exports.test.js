import assert from 'node:assert/strict';
import { test } from 'node:test';
import { definitions } from '../../functions/src/definitions.js';
import { contextOf } from '../../functions/src/platform/invoke.js';
import { openWithSchedule } from '../support/booking.js';
import { openKitchen } from '../support/kitchen.js';
import { askForExport, failingOnce, textOfExport } from '../support/privacy.js';

const trigger = async (backend, exportId) =>
  definitions.triggers.makeExport.run(await contextOf(backend), exportId);

async function afterAsking() {
  const kitchen = await openKitchen({ catalogue: false });
  const asha = await kitchen.addPerson();
  const { exportId } = await askForExport(asha, 'first');
  const status = async () => (await kitchen.store.get('dataRequests', exportId)).status;
  return { kitchen, asha, exportId, status };
}

test('repeated triggers and jobs make one file and one message', async () => {
  const { kitchen, exportId, status } = await afterAsking();
  assert.equal(await status(), 'pending');
  const again = () => trigger(kitchen.backend, exportId);
  await Promise.all([again(), again(), kitchen.runJobs('retryExports')]);
  await again();

  assert.equal(await status(), 'ready');
  assert.equal((await kitchen.all('exportParts')).length, 1);
  await kitchen.runJobs('retryMessages');
  const inbox = await kitchen.all('notifications');
  assert.deepEqual(
    inbox.map(({ title, link }) => [title, link]),
    [['Your data is ready', 'my-data']],
  );
});

test('a person gets three copies a day, and a repeated request uses none of them', async () => {
  const { kitchen, asha, exportId } = await afterAsking();
  assert.equal((await askForExport(asha)).exportId, exportId);
  for (const copies of [2, 3]) {
    await kitchen.runJobs('retryExports');
    await Promise.all([askForExport(asha), askForExport(asha), askForExport(asha)]);
    assert.equal((await kitchen.all('dataRequests')).length, copies);
  }
  await kitchen.runJobs('retryExports');
  await assert.rejects(askForExport(asha), {
    message: 'You can ask for 3 copies a day. Please try again tomorrow.',
  });
  assert.equal((await askForExport(asha, 'first')).exportId, exportId);
  assert.notEqual((await askForExport(await kitchen.addPerson(), 'first')).exportId, exportId);

  await kitchen.setClock('2027-01-08', '00:00');
  await askForExport(asha);
  await assert.rejects(asha.call('requestExport', {}), { reason: 'bad-input' });
  await assert.rejects(askForExport(kitchen), { reason: 'signed-out' });
});

test('an attempt that fails stays pending, tells nobody, and is made again by the job', async () => {
  const { kitchen, exportId, status } = await afterAsking();
  await assert.rejects(trigger(failingOnce(kitchen.backend, 'batch', 1), exportId));
  await kitchen.runJobs('retryExports');
  assert.equal(await status(), 'pending', 'For all the job knows, the first is still running');
  assert.deepEqual(await kitchen.all('outbox'), []);

  await kitchen.setClock('2027-01-07', '11:35');
  await kitchen.runJobs('retryExports');
  assert.equal(JSON.parse(await textOfExport(kitchen, exportId)).profile[0].name, 'Asha Mehta');

  await kitchen.setClock('2027-01-15', '00:00');
  await kitchen.runJobs('removeOldExports');
  assert.deepEqual(await kitchen.all('exportParts'), [], "The failed attempt's part goes too");
});

test('a copy is removed after 7 days, and no sooner', async () => {
  const { kitchen, status } = await afterAsking();
  await kitchen.runJobs('retryExports');
  for (const [time, expected] of [
    ['11:29', ['ready', 1]],
    ['11:30', ['done', 0]],
  ]) {
    await kitchen.setClock('2027-01-14', time);
    await kitchen.runJobs('removeOldExports');
    assert.deepEqual([await status(), (await kitchen.all('exportParts')).length], expected);
  }
});

test('three years of daily bowls span several documents, and come back whole', async () => {
  const { kitchen, asha } = await openWithSchedule();
  const booked = await asha.deliveries();
  const riderNote = 'રિસેપ્શન પર મૂકી દેજો 🥗'.repeat(4);
  const ids = Array.from({ length: 3 * 312 }, (_, day) => `day-${day}`);
  await kitchen.store.batch((batch) =>
    ids.forEach((id) =>
      batch.set('deliveries', id, { ...booked[0], status: 'delivered', riderNote }),
    ),
  );
  const { exportId } = await askForExport(asha);
  await trigger(kitchen.backend, exportId);

  const sizes = (await kitchen.all('exportParts')).map(({ text }) => Buffer.byteLength(text));
  assert.ok(sizes.length > 1 && Math.max(...sizes) < 1_000_000, `Parts of ${sizes} bytes`);
  const text = await textOfExport(kitchen, exportId);
  assert.equal((await kitchen.store.get('dataRequests', exportId)).bytes, Buffer.byteLength(text));
  const noted = JSON.parse(text).deliveries.filter((one) => one.riderNote === riderNote);
  assert.deepEqual(noted.map(({ id }) => id).sort(), ids.sort());
});
