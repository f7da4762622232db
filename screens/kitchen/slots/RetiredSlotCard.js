import { timeRange } from '#domain/wording';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useRestoreSlot } from '../../../hooks/useSlots';

export default function RetiredSlotCard({ slot, onFinish }) {
  const restore = useRestoreSlot();
  return (
    <Card>
      <Row>
        <Stack gap={0} grow>
          <Text type="heading">{timeRange(slot)}</Text>
          <Text type="small" color="soft">
            {slot.label}
          </Text>
        </Stack>
        <Button
          compact
          needsConnection
          kind="soft"
          label="Offer again"
          aria-label={`Offer again: ${slot.label}`}
          busy={restore.pending}
          onPress={() => restore.run(slot.id)}
        />
      </Row>
      {slot.movingToId && (
        <Notice
          tone="warning"
          title="Some customers are still to move"
          message="Until they do, their schedules book nothing new."
        >
          <Button compact kind="outline" label="Finish moving them" onPress={onFinish} />
        </Notice>
      )}
    </Card>
  );
}
