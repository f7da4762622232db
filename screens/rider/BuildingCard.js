import { Fragment } from 'react';
import { counted } from '#domain/wording';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import CardStrip from '../../components/CardStrip';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import DropRow from './DropRow';

/** The drops that go to one building. `onOpen` gets the route params of the one tapped. */
export default function BuildingCard({ drops, onOpen }) {
  const { line1, area } = drops[0].address;
  return (
    <Card flush testID="building">
      <CardStrip tone="info">
        <Icon name="business" color="link" style={{ marginRight: 4 }} />
        <Stack gap={0} grow>
          <Text type="heading" role="heading" aria-level={3}>
            {line1}
          </Text>
          <Text type="small" color="soft">
            {area}
          </Text>
        </Stack>
        {drops.length > 1 && <Badge raised label={counted(drops.length, 'drop')} />}
      </CardStrip>
      {drops.map((drop, i) => (
        <Fragment key={drop.id}>
          {i > 0 && <Divider />}
          <DropRow drop={drop} onPress={() => onOpen({ deliveryId: drop.id })} />
        </Fragment>
      ))}
    </Card>
  );
}
