import { useAccount } from '../context/AccountContext';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

export function useSchedules() {
  const { schedules } = useApis();
  const { uid } = useAccount();
  return useLiveQuery({ queryKey: ['schedules'], watch: () => schedules.watch(uid), saved: true });
}

export const useSaveSchedule = () => useAction(useApis().schedules.save);
export const usePauseSchedule = () => useAction(useApis().schedules.pause);
export const useResumeSchedule = () => useAction(useApis().schedules.resume);
export const useStopSchedule = () => useAction(useApis().schedules.stop);
