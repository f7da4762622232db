import { ANNOUNCEMENTS_A_DAY } from '#domain/messaging/announcements';
import { counted } from '#domain/wording';
import Card from '../../../components/Card';
import EmblemBanner from '../../../components/EmblemBanner';
import { GUTTER } from '../../../utils/theme';

function allowanceInWords(readers, leftToday) {
  if (!readers) return 'Each customer can switch them on in Settings.';
  return leftToday > 0
    ? `You can send ${counted(leftToday, 'announcement')} today.`
    : `Today's ${ANNOUNCEMENTS_A_DAY} are sent. You can send more tomorrow.`;
}

export default function AudienceCard({ readers, leftToday }) {
  return (
    <Card flush style={{ marginBottom: GUTTER }}>
      <EmblemBanner
        tone="fruit"
        icon="megaphone"
        label="Opted in to offers"
        value={readers ? counted(readers, 'customer') : 'Nobody yet'}
        detail={allowanceInWords(readers, leftToday)}
      />
    </Card>
  );
}
