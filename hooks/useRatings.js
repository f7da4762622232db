import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

const byDish = (tallies) =>
  Object.fromEntries(
    tallies.map(({ id, count, stars }) => [id, { count, average: stars / count }]),
  );

/** For the kitchen: `{ count, average }` by menu item id. A dish that nobody has rated is missing. */
export const useDishRatings = () =>
  useLiveQuery({ queryKey: ['dishRatings'], watch: useApis().ratings.watchDishes, select: byDish });

export const useRateDelivery = () => useAction(useApis().ratings.rate);
