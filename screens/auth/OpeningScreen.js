import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import SkeletonCards from '../../components/SkeletonCards';
import { useProfileQuery } from '../../hooks/useProfile';
import Wordmark from './Wordmark';

/** Shown between signing in and knowing whose app to open. */
export default function OpeningScreen() {
  return (
    <Screen header={<Wordmark />}>
      <Loaded queries={[useProfileQuery()]} skeleton={<SkeletonCards heights={[240, 80, 124]} />}>
        {() => null}
      </Loaded>
    </Screen>
  );
}
