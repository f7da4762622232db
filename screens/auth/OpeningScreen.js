import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import SkeletonBanner from '../../components/SkeletonBanner';
import SkeletonCards from '../../components/SkeletonCards';
import SkeletonRow from '../../components/SkeletonRow';
import { useProfileQuery } from '../../hooks/useProfile';
import { useSignOut } from '../../hooks/useSession';
import Wordmark from './Wordmark';

const SKELETON = (
  <>
    <SkeletonBanner>
      <SkeletonRow />
    </SkeletonBanner>
    <SkeletonCards heights={[80, 124]} />
  </>
);

/** Shown between signing in and knowing whose app to open. */
export default function OpeningScreen() {
  const profile = useProfileQuery();
  const signOut = useSignOut();
  return (
    <Screen header={<Wordmark />}>
      <Loaded queries={[profile]} skeleton={SKELETON}>
        {() => null}
      </Loaded>
      {profile.isError && <Button compact kind="quiet" label="Sign out" onPress={signOut.run} />}
    </Screen>
  );
}
