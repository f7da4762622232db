import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApis } from '../context/PlatformContext';
import { useAction } from './useAction';
import { usePages } from './usePages';

const workingRiders = (staff) =>
  staff.filter(({ role, standing }) => role === 'rider' && standing === 'working');

const allActions = ({ pages }) => pages.flatMap(({ actions }) => actions);

/**
 * Everyone on the staff as `{ id, name?, phone, role, standing, drops? }`, read again whenever the
 * screen comes into view. `standing` is 'working', 'invited' or 'leaving'.
 */
export const useStaff = (select) =>
  useQuery({
    queryKey: ['staff', 'list'],
    queryFn: useApis().staff.list,
    subscribed: useIsFocused(),
    select,
  });

/** The riders who can be given drops, by name. */
export const useRiders = () => useStaff(workingRiders);

/** What operators did, newest first. `loadMore` lengthens it while it `hasMore`. */
export function useStaffActions() {
  const { staff } = useApis();
  return usePages({
    queryKey: ['staff', 'actions'],
    queryFn: ({ pageParam }) => staff.actionsAfter(pageParam),
    getNextPageParam: ({ next }) => next,
    subscribed: useIsFocused(),
    select: allActions,
  });
}

function useStaffChange(send) {
  const client = useQueryClient();
  return useAction(async (input) => {
    const result = await send(input);
    await client.invalidateQueries({ queryKey: ['staff'] });
    return result;
  });
}

export const useGrantRole = () => useStaffChange(useApis().staff.grant);
export const useRemoveRole = () => useStaffChange(useApis().staff.remove);
