import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  addDays,
  dateOf,
  datesFrom,
  isSunday,
  mondayOf,
} from '../../functions/src/domain/calendar.js';
import { readTable } from '../data/readTable.js';
import { menuItemOf, pictureFileOf } from '../menu/recipes.js';
import { recipesOn } from '../menu/rotation.js';

const WEEKS_BACK = 6;
const WEEKS_PUBLISHED = 2;

function addDish(batch, recipe) {
  const [full, thumb] = ['full', 'thumb'].map((size) => readFileSync(pictureFileOf(recipe, size)));
  // Photos are cached for good, so a redrawn one needs an id of its own.
  const photoId = createHash('sha256').update(full).digest('hex').slice(0, 20);
  batch.set('photos', photoId, { full, thumb });
  batch.set('menuItems', recipe.id, { ...menuItemOf(recipe), photoUrl: `photo/${photoId}` });
}

/** The rotation from six weeks back to the end of next week, with its dishes and fruit facts. */
export function seedMenu(store, now) {
  const first = addDays(mondayOf(dateOf(now)), -7 * WEEKS_BACK);
  const dates = datesFrom(first, 7 * (WEEKS_BACK + WEEKS_PUBLISHED)).filter(
    (date) => !isSunday(date),
  );
  return store.batch((batch) => {
    new Set(dates.flatMap(recipesOn)).forEach((recipe) => addDish(batch, recipe));
    for (const date of dates) {
      batch.set('menuDays', date, { date, itemIds: recipesOn(date).map(({ id }) => id) });
    }
    for (const fact of readTable('fruit-facts.csv')) {
      batch.set('fruitFacts', fact.name.toLowerCase(), fact);
    }
  });
}
