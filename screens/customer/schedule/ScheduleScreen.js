import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import SkeletonCards from '../../../components/SkeletonCards';
import { useBookWithPlaces } from '../../../hooks/useBook';
import ScheduleEditor from './ScheduleEditor';

const TITLE = 'Your schedule';

export default function ScheduleScreen() {
  const query = useBookWithPlaces();
  if (query.data) return <ScheduleEditor title={TITLE} {...query.data} />;
  return (
    <Screen title={TITLE}>
      <Loaded queries={[query]} skeleton={<SkeletonCards heights={[108, 80, 76, 220, 130]} />} />
    </Screen>
  );
}
