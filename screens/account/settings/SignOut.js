import Constants from 'expo-constants';
import Button from '../../../components/Button';
import Logo from '../../../components/Logo';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useConfirm } from '../../../context/OverlayContext';
import { useSignOut } from '../../../hooks/useSession';

const AFTERWARDS = {
  customer: 'Your bowls keep coming. To skip or change one, you will have to sign in again.',
  kitchen: "The kitchen's screens close on this phone until you sign in again.",
  rider: 'Your drops stay yours, but customers stop seeing where you are.',
};

export default function SignOut({ role }) {
  const confirm = useConfirm();
  const signOut = useSignOut();
  const icon = 'log-out-outline';

  async function ask() {
    const question = { icon, title: 'Sign out?', message: AFTERWARDS[role], yes: 'Yes, sign out' };
    if (await confirm(question)) signOut.run();
  }

  return (
    <>
      <Button kind="outline" icon={icon} label="Sign out" busy={signOut.pending} onPress={ask} />
      <Row gap={6} justify="center">
        <Logo size={24} />
        <Text type="small" color="soft">
          Katori {Constants.expoConfig.version}
        </Text>
      </Row>
    </>
  );
}
