import { phoneInWords } from '#domain/phone';
import Button from '../../components/Button';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Loaded from '../../components/Loaded';
import Screen from '../../components/Screen';
import SkeletonCards from '../../components/SkeletonCards';
import Text from '../../components/Text';
import { useIdentity, useSignOut } from '../../hooks/useSession';
import BowlsHero from './BowlsHero';
import ProfileSetupForm from './ProfileSetupForm';
import Wordmark from './Wordmark';

export default function ProfileSetupScreen() {
  const signOut = useSignOut();
  return (
    <Screen header={<Wordmark />} buttonUnderField>
      <BowlsHero />
      <Text type="display" role="heading" aria-level={2} maxFontSizeMultiplier={1.4}>
        Set up your profile
      </Text>
      <Loaded queries={[useIdentity()]} skeleton={<SkeletonCards heights={[98, 98, 50, 74]} />}>
        {({ phone, google }) => (
          <>
            <ProfileSetupForm known={google} />
            <ListCard>
              <ListRow title="Signed in" detail={google?.email ?? phoneInWords(phone)}>
                <Button compact kind="quiet" label="Sign out" onPress={signOut.run} />
              </ListRow>
            </ListCard>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
