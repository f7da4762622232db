import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import { useBookWithPlaces } from '../../../hooks/useBook';
import ScheduleEditor from './ScheduleEditor';
import ScheduleSkeleton from './ScheduleSkeleton';

const TITLE = 'Your schedule';

export default function ScheduleScreen() {
  const query = useBookWithPlaces();
  if (query.data) return <ScheduleEditor title={TITLE} {...query.data} />;
  return (
    <Screen title={TITLE}>
      <Loaded queries={[query]} skeleton={<ScheduleSkeleton />} />
    </Screen>
  );
}
