import { StyleSheet } from 'react-native';
import { bowlsInWords } from '#domain/booking/planWords';
import Badge from '../../components/Badge';
import BowlPicture from '../../components/BowlPicture';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import StatusBadge from '../../components/StatusBadge';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';

export default function DropRow({ drop, onPress }) {
  const { firstName, type, qty, status, dish, address, riderNote } = drop;
  return (
    <Touchable testID="drop" onPress={onPress} style={styles.row}>
      <Row gap={12}>
        <BowlPicture type={type} photoUrl={dish?.photoUrl} size={56} />
        <Stack gap={4} grow>
          <Stack gap={0}>
            <Text type="title">{firstName}</Text>
            {Boolean(address.floorDesk) && <Text type="strong">{address.floorDesk}</Text>}
          </Stack>
          <Row gap={6} wrap>
            <Badge tone={type} label={bowlsInWords(qty, type)} />
            <StatusBadge status={status} />
          </Row>
        </Stack>
        <Icon name="chevron-forward" />
      </Row>
      {Boolean(riderNote) && (
        <Notice tone="warning" icon="chatbubble-ellipses" message={riderNote} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, paddingHorizontal: 14, paddingVertical: 12 },
});
