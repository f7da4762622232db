import { addDays, instantOf } from '#domain/calendar';
import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useLivePages } from './useLivePages';
import { useLiveQuery } from './useLiveQuery';
import { useToday } from './useNow';

/** The passes that are still good, and any that ended in the past week. */
export function useCurrentPasses() {
  const { passes } = useApis();
  const { uid } = useAccount();
  const weekAgo = instantOf(addDays(useToday(), -7));
  return useLiveQuery({
    queryKey: ['passes', 'current'],
    watch: () => passes.watchEndingFrom(uid, weekAgo),
    from: weekAgo,
    saved: true,
  });
}

const firstOrNull = (passes) => passes[0] ?? null;

/** The pass that ends last, however long ago. Its data is null for someone who never had one. */
export function useLatestPass() {
  const { passes } = useApis();
  const { uid } = useAccount();
  return useLiveQuery({
    queryKey: ['passes', 'latest'],
    watch: () => passes.watchLatest(uid, 1),
    select: firstOrNull,
    saved: true,
  });
}

/** Every pass, the last to end first. */
export function useAllPasses() {
  const { passes } = useApis();
  const { uid } = useAccount();
  const watch = (count) => passes.watchLatest(uid, count);
  return useLivePages({ queryKey: ['passes', 'all'], watch, saved: true });
}

/** One pass. A recent one shows from the saved lists at once, and offline. */
export function usePass(passId) {
  const { passes } = useApis();
  const saved = [useCurrentPasses(), useAllPasses()].flatMap(({ data = [] }) => data);
  return useLiveQuery({
    queryKey: ['pass', passId],
    watch: () => passes.watchOne(passId),
    placeholderData: saved.find(({ id }) => id === passId),
  });
}
