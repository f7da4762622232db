import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

const smallestFirst = (products) => [...products].sort((a, b) => a.meals - b.meals);
const onSale = (products) => smallestFirst(products.filter(({ active }) => active));

const useProductsQuery = (select) =>
  useLiveQuery({ queryKey: ['products'], watch: useApis().products.watch, select, saved: true });

/** The passes on sale, smallest first. */
export const useProducts = () => useProductsQuery(onSale);
export const useAllProducts = () => useProductsQuery(smallestFirst);

export const useSaveProduct = () => useAction(useApis().products.save);
