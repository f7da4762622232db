// A delivery carries a copy of its dish, which follows the menu until preparation starts.
import { dishFields } from '../booking/delivery.js';
import { BOWL_NAMES, dishOf } from '../bowls.js';
import { clashOf } from '../menu/clashes.js';
import { counted, shortDate } from '../wording.js';

export const FOLLOWING = ['scheduled', 'skipped'];

function carries({ menuItemId, dish }, item) {
  if (!item) return !menuItemId;
  const matches = ([field, value]) => String(value) === String(dish[field]);
  return menuItemId === item.id && Object.entries(dishOf(item)).every(matches);
}

const itemFor = ({ type }, dishes) => dishes.find((dish) => dish.type === type);

/** Whether a delivery has yet to catch up with its day's `dishes`. */
export const isBehind = (delivery, dishes) =>
  FOLLOWING.includes(delivery.status) && !carries(delivery, itemFor(delivery, dishes));

/** What an edit added to a dish that anyone could object to, as a dish of its own. */
const addedTo = (before, after) => ({
  allergens: after.allergens.filter((allergen) => !before.allergens.includes(allergen)),
  jain: after.jain || !before.jain,
});

const clashMessage = ({ id, type, date, qty }, item, clash, now) => ({
  key: `dish-clash_${id}_${item.id}_${now}`,
  kind: 'delivery',
  title: `Your ${BOWL_NAMES[type].one} for ${shortDate(date)} may not suit you`,
  body: `${item.name}: ${clash}. This changed after your cutoff, so you can cancel until it leaves the kitchen and get ${counted(qty, 'credit')} back.`,
  link: `orders/${id}`,
});

/** The `fields` that bring a delivery up to date, and any `message` that its `customer` is owed. */
export function catchUp(delivery, dishes, customer, now) {
  const item = itemFor(delivery, dishes);
  const fields = dishFields(item, now);
  const clashWith = (dish) => (customer ? clashOf(dish, customer) : null);

  // A new photo or figure doesn't make a late surprise of a dish that the customer could have skipped.
  const isSameDish = item && item.id === delivery.menuItemId;
  if (isSameDish && !clashWith(addedTo(delivery.dish, item))) {
    return { fields: { ...fields, dishSetAt: delivery.dishSetAt }, message: null };
  }
  const tooLateToSkip = delivery.status === 'scheduled' && now >= delivery.cutoffAt;
  const clash = tooLateToSkip ? clashWith(item) : null;
  return { fields, message: clash && clashMessage(delivery, item, clash, now) };
}
