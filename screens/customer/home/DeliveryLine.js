import { StyleSheet } from 'react-native';
import { dishNameOf } from '#domain/bowls';
import { isUnfinished } from '#domain/statuses';
import BowlPicture from '../../../components/BowlPicture';
import ClashBadge from '../../../components/ClashBadge';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import StatusBadge from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { getFontScale } from '../../../utils/fontScale';

/** A delivery in one row, with an `action` at the right, or else its status. */
export default function DeliveryLine({ delivery, title, note, action, onPress }) {
  const { type, dish, qty, status } = delivery;
  return (
    <Row gap={6} justify="flex-end" wrap style={styles.line}>
      <Touchable style={styles.summary} onPress={onPress}>
        <BowlPicture type={type} photoUrl={dish?.photoUrl} size={48} />
        <Stack gap={0} align="flex-start" grow>
          <Text type="label">{title}</Text>
          <Text type="small" color="soft" numberOfLines={2}>
            {qty > 1 && `${qty} × `}
            {dishNameOf(delivery)}
          </Text>
          {Boolean(note) && (
            <Text type="small" color="soft">
              {note}
            </Text>
          )}
          {isUnfinished(delivery) && <ClashBadge dish={dish} />}
        </Stack>
      </Touchable>
      {action || <StatusBadge status={status} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 6, marginHorizontal: -4 },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160 * getFontScale(),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
