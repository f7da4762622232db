import { sumOf } from '#domain/booking/book';
import { counted } from '#domain/wording';
import Card from '../../../components/Card';
import EmblemBanner from '../../../components/EmblemBanner';

export default function TeamSummary({ staff }) {
  const outCount = sumOf(staff, ({ drops }) => drops?.out ?? 0);
  return (
    <Card flush>
      <EmblemBanner
        tone="good"
        icon="bicycle"
        label="Your team"
        value={counted(staff.length, 'person', 'people')}
        detail={`${outCount ? counted(outCount, 'drop') : 'No drops'} on the road`}
      />
    </Card>
  );
}
