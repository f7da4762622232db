import Screen from '../../../components/Screen';

export default function InvoiceScreen() {
  return <Screen title="Invoice" />;
}
