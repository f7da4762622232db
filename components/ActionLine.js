import { useNavigation } from '@react-navigation/native';
import { timeOf } from '#domain/calendar';
import { clockTime } from '#domain/wording';
import Avatar from './Avatar';
import Badge from './Badge';
import IconDisc from './IconDisc';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

export default function ActionLine({ record }) {
  const navigation = useNavigation();
  const { staffId, staffName, summary, customerId, about, at } = record;
  const line = (
    <Row gap={12} align="flex-start" testID="staff-action" style={{ paddingVertical: 12 }}>
      {staffName ? (
        <Avatar name={staffName} size={36} />
      ) : (
        <IconDisc name={staffId ? 'person' : 'terminal'} tone="neutral" size={36} />
      )}
      <Stack gap={3} grow>
        <Row gap={8} align="baseline">
          <Text type="label" grow>
            {staffName ?? (staffId ? 'A former operator' : 'The set-up command')}
          </Text>
          <Text type="small" color="soft">
            {clockTime(timeOf(at))}
          </Text>
        </Row>
        <Text type="small">{summary}</Text>
        {about && (
          <Badge
            icon="person"
            label={about.name}
            style={{ alignSelf: 'flex-start', marginTop: 3 }}
          />
        )}
      </Stack>
    </Row>
  );
  if (about?.role !== 'customer') return line;
  return (
    <Touchable onPress={() => navigation.navigate('Customer', { customerId })}>{line}</Touchable>
  );
}
