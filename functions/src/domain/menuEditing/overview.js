// What the menu editor shows of a menu.
import { sumOf } from '../booking/book.js';
import { BOWL_TYPES } from '../bowls.js';
import { daysBetween, mondayOf, weekOf } from '../calendar.js';
import { closureOn } from '../catalog/closedDays.js';
import { dayAndMonth, weekInWords } from '../wording.js';
import { dishesOn, hasName } from './changes.js';

/** "Next week", "In 3 weeks", "4 weeks ago" */
export function relativeWeek(monday, today) {
  const weeks = daysBetween(mondayOf(today), monday) / 7;
  if (Math.abs(weeks) <= 1) return weekInWords(monday, today);
  return weeks > 0 ? `In ${weeks} weeks` : `${-weeks} weeks ago`;
}

/** "11 Jan – 16 Jan" */
export const weekSpan = (monday) =>
  `${dayAndMonth(monday)} – ${dayAndMonth(weekOf(monday).at(-1))}`;

/**
 * The `days` of a plan, each closed or with a `{ date, type, item, booked }` for both bowls; how many
 * bowls are `planned` of those `wanted`; and how many that customers have booked are `waiting` for a dish.
 */
export function planOf(menu, dates, bookings) {
  const days = dates.map((date) => ({
    date,
    closed: closureOn(menu, date),
    bowls: BOWL_TYPES.map((type) => ({
      date,
      type,
      item: dishesOn(menu, date).find((dish) => dish.type === type),
      booked: bookings.find((day) => day.date === date)?.[type] ?? 0,
    })),
  }));
  const open = days.flatMap(({ closed, bowls }) => (closed ? [] : bowls));
  const gaps = open.filter(({ item }) => !item);
  return {
    days,
    wanted: open.length,
    planned: open.length - gaps.length,
    waiting: sumOf(gaps, ({ booked }) => booked),
  };
}

/** Every week but that of `monday` that has a menu, latest first, as `{ monday, dishes }`. */
export const otherPlannedWeeks = (menu, monday) =>
  [...new Set(menu.menuDays.map(({ date }) => mondayOf(date)))]
    .filter((other) => other !== monday)
    .sort()
    .reverse()
    .map((other) => ({
      monday: other,
      dishes: weekOf(other).flatMap((date) => dishesOn(menu, date)),
    }))
    .filter(({ dishes }) => dishes.length);

export const inNameOrder = (records) => [...records].sort((a, b) => a.name.localeCompare(b.name));

/** The dishes whose name or ingredients hold every word of `search`, in name order. */
export function dishesMatching(items, search) {
  const words = search.toLowerCase().split(/[\s,]+/);
  return inNameOrder(items).filter(({ name, ingredients }) => {
    const about = [name, ...ingredients].join(' ').toLowerCase();
    return words.every((word) => about.includes(word));
  });
}

/** The dishes on which customers read `fact`, starting with those that name its fruit first. */
export function dishesShowing(fact, items) {
  const placeIn = ({ fruitNames }) => fruitNames.findIndex((name) => hasName(name)(fact));
  return inNameOrder(items.filter((item) => placeIn(item) >= 0)).sort(
    (a, b) => placeIn(a) - placeIn(b),
  );
}

/** The fruits that dishes name and no fact covers. */
export function fruitsWithNoFact(items, facts) {
  const fruits = new Map(
    items.flatMap(({ fruitNames }) => fruitNames).map((name) => [name.toLowerCase(), name]),
  );
  facts.forEach(({ name }) => fruits.delete(name.toLowerCase()));
  return [...fruits.values()].sort();
}
