import { useInfiniteQuery } from '@tanstack/react-query';

/** A list that a callable gives a page at a time, in the shape of `useLivePages`. */
export function usePages(options) {
  const { data, isError, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    initialPageParam: null,
    ...options,
  });
  const loadMore = () => hasNextPage && fetchNextPage({ cancelRefetch: false });
  return { data, isError, error, refetch, hasMore: hasNextPage, loadMore };
}
