import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useDeed } from './useCustomers';
import { useLivePages } from './useLivePages';
import { useLiveQuery } from './useLiveQuery';

/** The reports that await the kitchen's answer, longest wait first. */
export const useOpenReports = () =>
  useLiveQuery({ queryKey: ['reports', 'open'], watch: useApis().reports.watchOpen });

export const useAnsweredReports = () =>
  useLivePages({ queryKey: ['reports', 'answered'], watch: useApis().reports.watchAnswered });

/** The customer's own report on a delivery, or null. */
export function useReportOn(deliveryId) {
  const { reports } = useApis();
  const { uid } = useAccount();
  return useLiveQuery({
    queryKey: ['report', deliveryId],
    watch: () => reports.watchOn(uid, deliveryId),
    select: ([report = null]) => report,
  });
}

export const useReportProblem = () => useAction(useApis().reports.send);
export const useAnswerReport = () => useDeed(useApis().reports.answer);
