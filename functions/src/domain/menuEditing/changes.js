// The kitchen's edits. Each takes a menu, `{ today, items, menuDays, closedDays }`, and gives the
// `days` to write, any item `saved` or `removed`, and a `summary` of what was done.
import { BOWL_NAMES } from '../bowls.js';
import { weekOf } from '../calendar.js';
import { closureOn, requireComingDay } from '../catalog/closedDays.js';
import { refuseStaleSave } from '../catalog/revisions.js';
import { Refusal } from '../refusal.js';
import { dayAndMonth, listed, shortDate } from '../wording.js';

export function dishesOn({ items, menuDays }, date) {
  const itemIds = menuDays.find((day) => day.date === date)?.itemIds ?? [];
  return items.filter(({ id }) => itemIds.includes(id));
}

/** The dates from today on that list a dish. Closed ones count, since they may reopen. */
export const plannedDatesOf = ({ menuDays, today }, itemId) =>
  menuDays
    .filter(({ date, itemIds }) => date >= today && itemIds.includes(itemId))
    .map(({ date }) => date);

function requireDish({ items }, itemId, field) {
  const item = items.find(({ id }) => id === itemId);
  if (item) return item;
  throw new Refusal('not-found', 'That dish has been deleted.', { field });
}

function requireOpenDay(menu, date, field) {
  requireComingDay(date, menu.today, field);
  if (closureOn(menu, date)) {
    throw new Refusal('closed', `The kitchen is closed on ${shortDate(date)}.`, { field });
  }
}

/** A day with `bowls`, each `{ type, id }`, in place of its own of those types. A null id clears one. */
function dayWith(menu, date, bowls) {
  const kept = dishesOn(menu, date).filter((dish) => !bowls.some(({ type }) => type === dish.type));
  return { date, itemIds: [...kept, ...bowls].map(({ id }) => id).filter(Boolean) };
}

export function planDish(menu, { date, type, itemId }) {
  requireOpenDay(menu, date, 'date');
  const item = itemId && requireDish(menu, itemId, 'itemId');
  const bowl = BOWL_NAMES[type].one;
  if (item && item.type !== type) {
    throw new Refusal('bad-input', `${item.name} is not a ${bowl}.`, { field: 'itemId' });
  }
  return {
    days: [dayWith(menu, date, [{ type, id: itemId }])],
    summary: item
      ? `Put ${item.name} on ${shortDate(date)}`
      : `Took the ${bowl} off ${shortDate(date)}`,
  };
}

/**
 * What copying the week of `from` onto the week of `to` would put on each date, as `{ date, dishes }`.
 * Past and closed days get nothing, and a planned bowl gives way only with `replace`.
 */
export function weekCopy(menu, { from, to, replace }) {
  const sources = weekOf(from);
  return weekOf(to)
    .map((date, weekday) => {
      const isKeptOut = (dish) =>
        dishesOn(menu, date).some((own) => (replace ? own.id === dish.id : own.type === dish.type));
      return { date, dishes: dishesOn(menu, sources[weekday]).filter((dish) => !isKeptOut(dish)) };
    })
    .filter(({ date, dishes }) => dishes.length && date >= menu.today && !closureOn(menu, date));
}

export function copyWeek(menu, input) {
  const copies = weekCopy(menu, input);
  copies.forEach(({ date }) => requireComingDay(date, menu.today, 'to'));
  const [from, to] = [input.from, input.to].map((date) => dayAndMonth(weekOf(date)[0]));
  return {
    days: copies.map(({ date, dishes }) => dayWith(menu, date, dishes)),
    summary: copies.length
      ? `Copied the week of ${from} to the week of ${to}`
      : `The week of ${from} has nothing more to copy`,
  };
}

export const hasName = (name) => (record) => record.name.toLowerCase() === name.toLowerCase();

/** Edits the dish `id`, or adds one as `newId`. It joins `addDates` and leaves `dropDates`. */
export function saveDish(menu, { id, newId, requestId, revision, addDates, dropDates, ...values }) {
  const before = id && requireDish(menu, id);
  refuseStaleSave(before, { requestId, revision }, 'dish');
  const { type, name } = values;
  const fruitNames = type === 'fruit' ? values.fruitNames : [];
  const saved = { ...values, id: id ?? newId, fruitNames, isVeg: true, revision: requestId };
  if (menu.items.filter(hasName(name)).some((other) => other.id !== saved.id)) {
    throw new Refusal('taken', 'Another dish has this name', { field: 'name' });
  }

  const planned = plannedDatesOf(menu, saved.id);
  const dropped = planned.filter((date) => dropDates.includes(date) && !addDates.includes(date));
  if (before && before.type !== type && dropped.length < planned.length) {
    const message = `It is planned as a ${BOWL_NAMES[before.type].one}. Take it off its days first.`;
    throw new Refusal('in-use', message, { field: 'type' });
  }
  addDates.forEach((date) => requireOpenDay(menu, date, 'addDates'));

  const others = { ...menu, items: menu.items.filter((item) => item.id !== saved.id) };
  return {
    saved,
    days: [
      ...dropped.map((date) => dayWith(others, date, [])),
      ...addDates.map((date) => dayWith(others, date, [saved])),
    ],
    summary: `${before ? 'Saved' : 'Added'} ${name}`,
  };
}

export const replacementsFor = (item, items) =>
  items.filter(({ id, type }) => type === item.type && id !== item.id);

export function deleteDish(menu, { itemId, replacementId }) {
  const removed = menu.items.find(({ id }) => id === itemId);
  if (!removed) return { days: [], summary: 'That dish is deleted' };
  const dates = plannedDatesOf(menu, itemId);
  if (!dates.length) return { removed, days: [], summary: `Deleted ${removed.name}` };

  const heir = replacementsFor(removed, menu.items).find(({ id }) => id === replacementId);
  if (!heir) {
    const message = `${removed.name} is on ${daysInWords(dates)}. Pick another ${BOWL_NAMES[removed.type].one} to take its place.`;
    throw new Refusal('in-use', message, { field: 'replacementId' });
  }
  return {
    removed,
    days: dates.map((date) => dayWith(menu, date, [heir])),
    summary: `Deleted ${removed.name}, and put ${heir.name} in its place`,
  };
}

/** "Fri 8 Jan and Tue 12 Jan", or "Fri 8 Jan and 3 more days" */
export const daysInWords = (dates) =>
  dates.length > 2
    ? `${shortDate(dates[0])} and ${dates.length - 1} more days`
    : listed(dates.map(shortDate));
