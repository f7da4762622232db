import Button from '../../components/Button';
import PhoneProof from '../../components/PhoneProof';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useSignInWithCode, useSignInWithGoogle } from '../../hooks/useSession';
import BowlsHero from './BowlsHero';
import GoogleMark from './GoogleMark';
import Wordmark from './Wordmark';

const PITCH = (
  <Stack gap={6} style={{ marginBottom: 6 }}>
    <Text type="display" role="heading" aria-level={2} maxFontSizeMultiplier={1.4}>
      Fresh bowls,{'\n'}right at your desk
    </Text>
    <Text color="soft">
      Salads and fruit on a meal pass. Pick your days, skip when plans change.
    </Text>
  </Stack>
);

export default function SignInScreen() {
  const byCode = useSignInWithCode();
  const byGoogle = useSignInWithGoogle();
  return (
    <Screen header={<Wordmark />} buttonUnderField>
      <BowlsHero />
      <PhoneProof action={byCode} label="Sign in" intro={PITCH}>
        <Button
          kind="outline"
          label="Continue with Google"
          leading={<GoogleMark />}
          needsConnection
          busy={byGoogle.pending}
          onPress={byGoogle.run}
        />
      </PhoneProof>
    </Screen>
  );
}
