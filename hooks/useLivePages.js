import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useLiveQuery } from './useLiveQuery';

/**
 * A live list that `loadMore` doubles while it `hasMore`. `watch(count)` follows its first `count`
 * records, so a new one can't open a gap between pages. `saved` keeps the first page for offline.
 */
export function useLivePages({ queryKey, watch, saved, pageSize = 25 }) {
  const [count, setCount] = useState(pageSize);
  const { data, isError, error, refetch, isPlaceholderData } = useLiveQuery({
    queryKey: [...queryKey, count],
    watch: () => watch(count),
    saved: saved && count === pageSize,
    placeholderData: keepPreviousData,
  });
  const isFull = data?.length === count;
  const loadMore = () => isFull && setCount(count * 2);
  return {
    data,
    isError,
    error,
    refetch,
    hasMore: isFull || isPlaceholderData,
    isLengthening: isPlaceholderData,
    loadMore,
  };
}
