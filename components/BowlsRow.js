import { MAX_QTY } from '#domain/booking/inputs';
import ListRow from './ListRow';
import Stepper from './Stepper';

export default function BowlsRow({ title = 'Bowls', detail, value, onChange }) {
  const sharing = value > 1 ? `${value - 1} to share` : 'Add more to share';
  return (
    <ListRow title={title} detail={detail ?? sharing}>
      <Stepper things="bowls" value={value} min={1} max={MAX_QTY} onChange={onChange} />
    </ListRow>
  );
}
