import { addDays, mondayOf } from '../calendar.js';

/** What an average active adult needs in a day. */
export const DAILY_CALORIES = 2000;

const CALORIES_PER_GRAM = { proteinG: 4, carbsG: 4, fatG: 9 };

const sumOf = (dishes, field) => Math.round(dishes.reduce((sum, dish) => sum + dish[field], 0));

/** "17 g" */
export const grams = (amount) => `${Math.round(amount)} g`;
/** "1,240 kcal" */
export const kcal = (calories) => `${Math.round(calories).toLocaleString('en-IN')} kcal`;
/** "386 kcal · 17 g protein", which wraps only before the protein. */
export const nutritionLine = (dish) =>
  [`${kcal(dish.calories)} ·`, `${grams(dish.proteinG)} protein`]
    .map((part) => part.replaceAll(' ', '\u00a0'))
    .join(' ');

/** The part of a dish's energy that each of protein, carbs and fat gives, leaving out any at 0. */
export function energySharesOf(dish) {
  const parts = Object.entries(CALORIES_PER_GRAM)
    .map(([field, perGram]) => ({ field, calories: dish[field] * perGram }))
    .filter(({ calories }) => calories > 0);
  const total = parts.reduce((sum, { calories }) => sum + calories, 0);
  return parts.map(({ field, calories }) => ({ field, share: calories / total }));
}

/** What a customer ate in the week of `date`: one bowl per delivery, since the rest are shared. */
export function eatenInWeek(deliveries, date) {
  const monday = mondayOf(date);
  const sunday = addDays(monday, 6);
  const delivered = deliveries.filter(
    (each) => each.status === 'delivered' && each.date >= monday && each.date < sunday,
  );
  const dishes = delivered.map(({ dish }) => dish).filter(Boolean);
  return {
    monday,
    deliveries: delivered,
    calories: sumOf(dishes, 'calories'),
    proteinG: sumOf(dishes, 'proteinG'),
    fiberG: sumOf(dishes, 'fiberG'),
  };
}

/** The Mondays of the last `count` weeks, ending with this one. */
export const recentMondays = (today, count) =>
  Array.from({ length: count }, (_, i) => addDays(mondayOf(today), 7 * (i + 1 - count)));
