import { useCurrentDeliveries } from '../../../hooks/useDeliveries';
import { useToday } from '../../../hooks/useNow';
import { useCurrentPasses } from '../../../hooks/usePasses';
import HistoryFiller from './HistoryFiller';
import MenuFiller from './MenuFiller';
import { useFilling } from './useFilling';

/** Saves what Home doesn't read: once a day, and the history again after a purchase or a delivery. */
export default function CopyKeeper() {
  const today = useToday();
  const bought = useCurrentPasses().data?.length;
  const eaten = useCurrentDeliveries().data?.filter(({ status }) => status === 'delivered').length;
  const menu = useFilling('menu', today);
  const history = useFilling('history', [today, bought, eaten].join());
  return (
    <>
      {menu.due && <MenuFiller onFilled={menu.markFilled} />}
      {history.due && <HistoryFiller onFilled={history.markFilled} />}
    </>
  );
}
