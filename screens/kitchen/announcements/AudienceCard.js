import { ANNOUNCEMENTS_A_DAY } from '#domain/messaging/announcements';
import { counted } from '#domain/wording';
import Card from '../../../components/Card';
import IconDisc from '../../../components/IconDisc';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { GUTTER } from '../../../utils/theme';

function allowanceInWords(readers, leftToday) {
  if (!readers) return 'Each customer can switch them on in Settings.';
  return leftToday > 0
    ? `You can send ${counted(leftToday, 'announcement')} today.`
    : `Today's ${ANNOUNCEMENTS_A_DAY} are sent. You can send more tomorrow.`;
}

export default function AudienceCard({ readers, leftToday }) {
  return (
    <Card style={{ marginBottom: GUTTER }}>
      <Row gap={12}>
        <IconDisc name="people" tone={readers ? 'good' : 'neutral'} size={46} />
        <Stack gap={2} grow>
          <Text type="heading">
            {readers ? counted(readers, 'customer takes', 'customers take') : 'Nobody takes'} offers
          </Text>
          <Text type="small" color="soft">
            {allowanceInWords(readers, leftToday)}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
