import { ALLERGEN_NAMES } from './bowls.js';
import { listed } from './wording.js';

/** Why `dish` doesn't suit this person ("Contains milk"), or null when it does. */
export function clashOf(dish, { avoid, jainOnly }) {
  if (!dish) return null;
  const held = dish.allergens.filter((allergen) => avoid.includes(allergen));
  const notJain = jainOnly && !dish.jain;
  if (!held.length) return notJain ? 'Not Jain' : null;
  const contains = `Contains ${listed(held.map((allergen) => ALLERGEN_NAMES[allergen]))}`;
  return notJain ? `${contains}, and is not Jain` : contains;
}
