import { phoneInWords } from '#domain/accounts/phone';
import Button from '../../components/Button';
import Loaded from '../../components/Loaded';
import Row from '../../components/Row';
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
