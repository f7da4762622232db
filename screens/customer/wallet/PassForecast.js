import Forecast from '../../../components/Forecast';
import { useBookWithPlaces } from '../../../hooks/useBook';

export default function PassForecast({ pass: { id, type } }) {
  const { data } = useBookWithPlaces();
  return data && <Forecast {...data} type={type} passId={id} />;
}
