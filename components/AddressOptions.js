import { addressInWords, streetInWords } from '#domain/accounts/address';
import OptionList from './OptionList';

export default function AddressOptions({ addresses, value, onChange }) {
  const options = addresses.map((address) => ({
    value: address.id,
    title: addressInWords(address),
    detail: streetInWords(address),
  }));
  return <OptionList label="Address" options={options} value={value} onChange={onChange} />;
}
