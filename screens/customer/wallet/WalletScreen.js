import Screen from '../../../components/Screen';

export default function WalletScreen() {
  return <Screen title="Wallet" />;
}
