import Row from '../../../components/Row';
import DayLoad from './DayLoad';

/** Two weeks of `loads`, one over the other. */
export default function LoadGrid({ loads, capacity }) {
  return (
    <Row gap={3} align="stretch" wrap>
      {loads.map((load) => (
        <DayLoad key={load.date} capacity={capacity} {...load} />
      ))}
    </Row>
  );
}
