import { useApis } from '../context/PlatformContext';
import { useLiveQuery } from './useLiveQuery';

const onSale = (products) =>
  products.filter(({ active }) => active).sort((a, b) => a.meals - b.meals);

/** The passes on sale, smallest first. */
export function useProducts() {
  const { products } = useApis();
  return useLiveQuery({
    queryKey: ['products'],
    watch: products.watch,
    select: onSale,
    saved: true,
  });
}
