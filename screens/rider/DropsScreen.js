import { shortDate } from '#domain/wording';
import Badge from '../../components/Badge';
import CallCard from '../../components/CallCard';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import SkeletonCards from '../../components/SkeletonCards';
import { useDrops } from '../../hooks/useDrops';
import { useToday } from '../../hooks/useNow';
import { useSettings } from '../../hooks/useSettings';
import DropList from './DropList';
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
      <Loaded queries={[drops]} skeleton={<SkeletonCards heights={[132, 60, 250, 150]} />}>
        {(todays) => <DropList drops={todays} />}
      </Loaded>
      <CallCard who="the kitchen" phone={business?.supportPhone} />
    </Screen>
  );
}
