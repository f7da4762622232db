import { error as logError } from 'firebase-functions/logger';
import { sumOf } from '../domain/booking/book.js';
import { expirePasses } from '../domain/booking/passChanges.js';
import { DAILY_RUN_TIME } from '../domain/booking/planner.js';
import { closeBook, dailyRun } from '../domain/booking/upkeep.js';
import { sweep } from '../platform/sweep.js';
import { changeBook, changeBooks } from './changeBook.js';
import { planningNeeds, readSlots } from './world.js';

const SCHEDULES_PER_PAGE = 1000;
const BOOKS_PER_COMMIT = 50;

const unlessLeaving = (book, world) =>
  (world.customer?.deletionRequestedAt ? closeBook : dailyRun)(book, world);

// Every book wants the same few counters, so commits take turns, with many books in each.
// While one is under way, the books for the next are read.
async function bookSchedules(ctx) {
  const { store } = ctx;
  const slots = await readSlots(store);
  const totals = { done: 0, failed: 0, booked: 0 };

  async function runFor(userIds, turn) {
    const change = {
      scopes: userIds.map((userId) => ({ userId })),
      slots: turn.then(() => slots),
      operation: unlessLeaving,
      needs: planningNeeds,
    };
    try {
      const reports = await store.transact((tx) => changeBooks(ctx, tx, change));
      totals.done += reports.length;
      totals.booked += sumOf(reports, ({ booked = 0 }) => booked);
    } catch (error) {
      if (userIds.length > 1) {
        // One bad book must hold up no other.
        for (const userId of userIds) await runFor([userId], turn);
      } else {
        totals.failed += 1;
        logError(`bookSchedules could not finish ${userIds[0]}`, error);
      }
    }
  }

  let underWay = Promise.resolve();
  const running = store.query('schedules').where('active', '==', true).select('userId');
  for await (const page of store.pages(running, SCHEDULES_PER_PAGE)) {
    const userIds = [...new Set(page.map(({ userId }) => userId))];
    while (userIds.length) {
      const next = runFor(userIds.splice(0, BOOKS_PER_COMMIT), underWay);
      await underWay;
      underWay = next;
    }
  }
  await underWay;
  return totals;
}

function expireDuePasses(ctx) {
  const { store, now } = ctx;
  const query = store
    .query('passes')
    .where('status', 'in', ['active', 'exhausted'])
    .where('expiresAt', '<', new Date(now));
  return sweep(store, { name: 'expirePasses', query }, ({ id, userId, type }) => {
    const scope = { userId, type, passIds: [id] };
    return store.transact((tx) => changeBook(ctx, tx, { scope, operation: expirePasses }));
  });
}

export const jobs = {
  expirePasses: { schedule: 'every day 00:05', run: expireDuePasses },
  bookSchedules: { schedule: `every day ${DAILY_RUN_TIME}`, run: bookSchedules },
};
