import Screen from '../../components/Screen';

export default function SignInScreen() {
  return <Screen title="Sign in" />;
}
