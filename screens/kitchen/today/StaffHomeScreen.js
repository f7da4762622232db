import { weekdayOf } from '#domain/calendar';
import { dayAndMonth, firstNameOf, weekdayName } from '#domain/wording';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import { useToday } from '../../../hooks/useNow';
import { useDayOrders } from '../../../hooks/usePrep';
import { useProfile } from '../../../hooks/useProfile';
import Attention from './Attention';
import BowlsAhead from './BowlsAhead';
import SetupChecklist from './SetupChecklist';
import SlotProgress from './SlotProgress';
import TodayCard from './TodayCard';
import TodaySkeleton from './TodaySkeleton';
import { useSetupStatus } from './useSetupStatus';

export default function StaffHomeScreen() {
  const today = useToday();
  const { name } = useProfile();
  const setup = useSetupStatus();
  return (
    <Screen
      title={`Hello, ${firstNameOf(name)}`}
      subtitle={`${weekdayName(weekdayOf(today))} ${dayAndMonth(today)} in the kitchen`}
    >
      {setup.isIncomplete && <SetupChecklist readiness={setup.readiness} />}
      <Loaded queries={[useDayOrders(today)]} skeleton={<TodaySkeleton />}>
        {(orders) => (
          <>
            {(orders.length > 0 || !setup.isIncomplete) && (
              <TodayCard date={today} orders={orders} />
            )}
            <Attention orders={orders} isSetupIncomplete={setup.isIncomplete} />
            {orders.length > 0 && <SlotProgress orders={orders} />}
            <BowlsAhead />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
