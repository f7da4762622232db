import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { timeOf } from '#domain/calendar';
import { clockTime } from '#domain/wording';
import { getStaffActionIcon } from '../utils/staffActionIcons';
import Badge from './Badge';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** One entry of the staff log. An entry about a customer opens that customer. */
export default function ActionLine({ record }) {
  const navigation = useNavigation();
  const { action, staffId, staffName, summary, customerId, about, at } = record;
  const author = staffName ?? (staffId ? 'A former operator' : 'The set-up command');
  const content = (
    <>
      <IconDisc size={36} {...getStaffActionIcon(action)} />
      <Stack gap={2} align="flex-start" grow>
        <Text type="label">{summary}</Text>
        <Text type="small" color="soft">
          {author} · {clockTime(timeOf(at))}
        </Text>
        {about && <Badge icon="person" label={about.name} style={styles.subject} />}
      </Stack>
    </>
  );

  if (about?.role !== 'customer') return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate('Customer', { customerId })}>
      {content}
      <Icon name="chevron-forward" size={16} style={styles.chevron} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  subject: { marginTop: 3 },
  chevron: { alignSelf: 'center' },
});
