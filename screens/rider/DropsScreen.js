import { shortDate } from '#domain/wording';
import Badge from '../../components/Badge';
import CallCard from '../../components/CallCard';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import { useDrops } from '../../hooks/useDrops';
import { useToday } from '../../hooks/useNow';
import { useSettings } from '../../hooks/useSettings';
import DropList from './DropList';
import DropsSkeleton from './DropsSkeleton';
import SharingStatus from './SharingStatus';

export default function DropsScreen() {
  const drops = useDrops();
  const today = useToday();
  const business = useSettings('business').data;
  return (
    <Screen
      title="My drops"
      aside={<Badge raised icon="calendar-outline" label={shortDate(today)} />}
      pinned={<SharingStatus />}
    >
      <Loaded queries={[drops]} skeleton={<DropsSkeleton />}>
        {(todays) => <DropList drops={todays} />}
      </Loaded>
      <CallCard who="the kitchen" phone={business?.supportPhone} />
    </Screen>
  );
}
