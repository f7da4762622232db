import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useLivePages } from './useLivePages';

/** A pass's credit movements, newest first. */
export function useStatement(passId) {
  const { ledger } = useApis();
  const { uid } = useAccount();
  const watch = (count) => ledger.watchLatest(uid, passId, count);
  return useLivePages({ queryKey: ['statement', passId], watch });
}
