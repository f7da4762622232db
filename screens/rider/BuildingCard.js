import { Fragment } from 'react';
import { counted } from '#domain/wording';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { themedStyles } from '../../context/ThemeContext';
import DropRow from './DropRow';

/** The drops that go to one building. `onOpen` gets the route params of the one tapped. */
export default function BuildingCard({ drops, onOpen }) {
  const styles = useStyles();
  const { line1, area } = drops[0].address;
  return (
    <Card flush testID="building">
      <Row style={styles.strip}>
        <Icon name="business" color="link" />
        <Stack gap={0} grow>
          <Text type="heading" role="heading" aria-level={3}>
            {line1}
          </Text>
          <Text type="small" color="soft">
            {area}
          </Text>
        </Stack>
        {drops.length > 1 && <Badge raised label={counted(drops.length, 'drop')} />}
      </Row>
      {drops.map((drop, i) => (
        <Fragment key={drop.id}>
          {i > 0 && <Divider />}
          <DropRow drop={drop} onPress={() => onOpen({ deliveryId: drop.id })} />
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { paddingHorizontal: 14, paddingVertical: 8, backgroundColor: colors.tint },
}));
