import { BOWL_TYPES } from '../bowls.js';
import { menuOn } from './menu.js';

/** The days of `ahead` with bowls booked of a type that their menu lacks, each with those `types`. */
export const menuGapsOf = (ahead, { menuDays, items }) =>
  ahead
    .map((day) => {
      const { dishes } = menuOn(day.date, { menuDays, items, closedDays: [], deliveries: [] });
      const isMissing = (type) => day[type] > 0 && !dishes.some((dish) => dish.type === type);
      return { ...day, types: BOWL_TYPES.filter(isMissing) };
    })
    .filter(({ types }) => types.length);
