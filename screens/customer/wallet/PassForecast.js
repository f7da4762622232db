import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import Forecast from '../../../components/Forecast';
import { useBookWithPlaces } from '../../../hooks/useBook';

export default function PassForecast({ pass: { id, type } }) {
  const navigation = useNavigation();
  const { data } = useBookWithPlaces();
  if (!data) return null;
  const addExtra = (
    <Button
      compact
      kind="outline"
      icon="add"
      label="Add an extra delivery"
      onPress={() => navigation.navigate('AddExtra', { type })}
    />
  );
  return <Forecast {...data} type={type} passId={id} fallback={addExtra} />;
}
