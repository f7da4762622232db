import { ALLERGENS } from '../bowls.js';

// About a third of an adult's protein for the day.
const HIGH_PROTEIN_G = 18;

const MOST_ASKED = ['nuts', 'milk'];

/** Goes by the whole grams that the menu shows, so two bowls that read alike are judged alike. */
export const isHighProtein = (dish) => Math.round(dish.proteinG) >= HIGH_PROTEIN_G;

function without(allergen) {
  const word = allergen === 'milk' ? 'dairy' : allergen;
  const suits = (dish) => !dish.allergens.includes(allergen);
  return [allergen, { label: `No ${word}`, otherwise: `Has ${word}`, suits }];
}

export const MENU_FILTERS = {
  protein: { label: 'High protein', otherwise: 'Less protein', suits: isHighProtein },
  jain: { label: 'Jain', otherwise: 'Not Jain', suits: (dish) => dish.jain },
  ...Object.fromEntries([...new Set([...MOST_ASKED, ...ALLERGENS])].map(without)),
};

/** Why `dish` misses one of the chosen `filters` ("Has nuts"), or null when it passes them all. */
export const mismatchOf = (dish, filters) =>
  filters.map((key) => MENU_FILTERS[key]).find(({ suits }) => !suits(dish))?.otherwise ?? null;

/** The days from `today` on with a dish that passes every filter. */
export const daysWorthBooking = (days, filters, today) =>
  days.filter(
    ({ date, dishes }) => date >= today && dishes.some((dish) => !mismatchOf(dish, filters)),
  );
