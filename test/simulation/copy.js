import assert from 'node:assert/strict';
import { watchWrites } from '../support/writes.js';

const COLLECTIONS = [
  ...['users', 'addresses', 'timeSlots', 'closedDays', 'menuItems', 'menuDays'],
  ...['books', 'passes', 'creditEntries', 'schedules', 'deliveries', 'slotLoads'],
  ...['coupons', 'payments', 'devOrders', 'invoices', 'invoiceCounters'],
  ...['creditNotes', 'creditNoteCounters', 'reports', 'dishRatings'],
];

const byId = (a, b) => (a.id < b.id ? -1 : 1);

/**
 * A kitchen's `records`, by collection. Reading them all after every step would take most of a run,
 * so `refresh` reads back only those that were written to.
 */
export async function openCopy(kitchen) {
  const read = async (name) => [name, (await kitchen.all(name)).sort(byId)];
  const readAll = async () => Object.fromEntries(await Promise.all(COLLECTIONS.map(read)));
  const records = await readAll();

  let written = {};
  watchWrites(kitchen.store, (name, id) => records[name] && (written[name] ??= new Set()).add(id));

  return {
    records,

    async refresh() {
      for (const [name, fresh] of Object.entries(await kitchen.store.getEach(written))) {
        const untouched = records[name].filter(({ id }) => !written[name].has(id));
        records[name] = [...untouched, ...fresh].sort(byId);
      }
      written = {};
    },

    assertMissedNothing: async () => assert.deepEqual(records, await readAll()),
  };
}
