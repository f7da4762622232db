import { isUnfinished } from '../statuses.js';
import { listed } from '../wording.js';

/** "Contains milk and soy" */
export const containsInWords = (allergens) => `Contains ${listed(allergens)}`;

/** Why `dish` doesn't suit this person ("Contains milk"), or null when it does. */
export function clashOf(dish, { avoid, jainOnly }) {
  if (!dish) return null;
  const held = dish.allergens.filter((allergen) => avoid.includes(allergen));
  const notJain = jainOnly && !dish.jain;
  if (!held.length) return notJain ? 'Not Jain' : null;
  return `${containsInWords(held)}${notJain ? ', and is not Jain' : ''}`;
}

/** The deliveries still to come whose dish doesn't suit this person, each with its `clash`. */
export const bookedClashes = (deliveries, person) =>
  deliveries
    .filter(isUnfinished)
    .map((delivery) => ({ ...delivery, clash: clashOf(delivery.dish, person) }))
    .filter(({ clash }) => clash);

/** "Jain food only · No milk, soy", or null for someone who eats everything. */
export const avoidedInWords = ({ avoid, jainOnly }) =>
  [jainOnly && 'Jain food only', avoid.length > 0 && `No ${avoid.join(', ')}`]
    .filter(Boolean)
    .join(' · ') || null;
