import { dateOf, weekOf } from '../domain/calendar.js';
import * as changes from '../domain/menuEditing/changes.js';
import * as inputs from '../domain/menuEditing/inputs.js';
import { recordStaffAction } from '../platform/audit.js';
import { idForRequest } from '../platform/requestIds.js';
import { applyMenuChange, recordMenuChange } from './followMenu.js';
import { createSweepSignal, requestJob } from './jobRequests.js';
import { keepPhoto } from './photos.js';

// A booking locks the days and dishes that it reads, so it lands wholly before an edit or after it.
async function readMenu(tx, today, alsoDates) {
  const coming = (name) => tx.find(tx.query(name).where('date', '>=', today));
  const [items, menuDays, closedDays, past] = await Promise.all([
    tx.find(tx.query('menuItems')),
    coming('menuDays'),
    coming('closedDays'),
    tx.getEach({ menuDays: alsoDates.filter((date) => date < today) }),
  ]);
  return { today, items, closedDays, menuDays: [...past.menuDays, ...menuDays] };
}

/** Commits a pure `change` to the menu, and then brings the deliveries of its days up to date. */
async function editMenu(ctx, change, input, alsoDates = []) {
  const signal = createSweepSignal();
  const { message, menuChange } = await ctx.store.transact(async (tx) => {
    const menu = await readMenu(tx, dateOf(ctx.now), alsoDates);
    const { saved, removed, days, summary } = change(menu, input);
    const dates = days.map(({ date }) => date);
    if (saved) {
      const before = menu.items.find(({ id }) => id === saved.id);
      if (saved.photoUrl && saved.photoUrl !== before?.photoUrl)
        await keepPhoto(tx, saved.photoUrl);
      tx.set('menuItems', saved.id, saved);
      dates.push(...changes.plannedDatesOf(menu, saved.id));
    }
    if (removed) tx.remove('menuItems', removed.id);
    days.forEach((day) => tx.set('menuDays', day.date, day));
    if (saved || removed || days.length)
      recordStaffAction(tx, ctx, { action: change.name, summary });
    return { message: summary, menuChange: dates.length ? recordMenuChange(tx, dates) : null };
  });
  const isComplete = !menuChange || (await applyMenuChange(ctx, menuChange, signal));
  if (isComplete) return { message };
  await requestJob(ctx.store, 'followMenu');
  return { message: `${message}. Booked orders will follow in a few minutes.` };
}

async function saveDish(ctx, dish) {
  const newId = idForRequest(ctx.caller.uid, dish.requestId);
  const answer = await editMenu(ctx, changes.saveDish, { ...dish, newId });
  return { ...answer, itemId: dish.id ?? newId };
}

const access = ['kitchen'];

export const menuCalls = {
  saveDish: { access, input: inputs.dishInput, run: saveDish },
  deleteDish: {
    access,
    input: inputs.deleteDishInput,
    run: (ctx, input) => editMenu(ctx, changes.deleteDish, input),
  },
  planDish: {
    access,
    input: inputs.planDishInput,
    run: (ctx, input) => editMenu(ctx, changes.planDish, input),
  },
  copyWeek: {
    access,
    input: inputs.copyWeekInput,
    run: (ctx, input) => editMenu(ctx, changes.copyWeek, input, weekOf(input.from)),
  },
};
