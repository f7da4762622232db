import { daysBetween, mondayOf, weekdayOf } from '../../functions/src/domain/calendar.js';
import { RECIPES } from './recipes.js';

const FIRST_MONDAY = '2024-01-08';

// Four weeks, Monday to Saturday. Each number is a place among the season's 12 dishes of a type.
const ROTATION = {
  salad: [
    [4, 1, 5, 2, 0, 11],
    [3, 6, 7, 8, 9, 10],
    [0, 11, 2, 4, 1, 5],
    [8, 10, 9, 6, 3, 7],
  ],
  fruit: [
    [2, 1, 6, 10, 0, 3],
    [4, 8, 7, 11, 9, 5],
    [10, 3, 0, 1, 6, 2],
    [9, 4, 5, 8, 11, 7],
  ],
};

function seasonOf(date) {
  const month = Number(date.slice(5, 7));
  if (month >= 4 && month <= 6) return 'summer';
  return month >= 7 && month <= 10 ? 'monsoon' : 'winter';
}

/** The salad and the fruit bowl of a delivery day. */
export function recipesOn(date) {
  const weeks = daysBetween(FIRST_MONDAY, mondayOf(date)) / 7;
  const inSeason = RECIPES.filter(({ season }) => !season || season === seasonOf(date));
  return Object.entries(ROTATION).map(([type, plan]) => {
    const place = plan.at(weeks % plan.length)[weekdayOf(date) - 1];
    return inSeason.filter((recipe) => recipe.type === type)[place];
  });
}
