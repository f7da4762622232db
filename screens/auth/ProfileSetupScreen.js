import { phoneInWords } from '#domain/accounts/phone';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SkeletonSection from '../../components/SkeletonSection';
import Text from '../../components/Text';
import { useIdentity, useSignOut } from '../../hooks/useSession';
import BowlsHero from './BowlsHero';
import ProfileSetupForm from './ProfileSetupForm';
import Wordmark from './Wordmark';

const SKELETON = (
  <>
    <SkeletonSection />
    <SkeletonSection />
  </>
);

export default function ProfileSetupScreen() {
  const signOut = useSignOut();
  return (
    <Screen header={<Wordmark />} buttonUnderField>
      <BowlsHero />
      <Text type="display" role="heading" aria-level={2} maxFontSizeMultiplier={1.4}>
        Set up your profile
      </Text>
      <Loaded queries={[useIdentity()]} skeleton={SKELETON}>
        {({ phone, google }) => (
          <>
            <ProfileSetupForm known={google} />
            <Row gap={0}>
              <Text type="small" color="soft" grow>
                Signed in as {google?.email ?? phoneInWords(phone)}
              </Text>
              <Button compact kind="quiet" label="Sign out" onPress={signOut.run} />
            </Row>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
