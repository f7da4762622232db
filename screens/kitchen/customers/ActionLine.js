import { StyleSheet } from 'react-native';
import { timeOf } from '#domain/calendar';
import { clockTime } from '#domain/wording';
import Avatar from '../../../components/Avatar';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';

export default function ActionLine({ record: { summary, staffName, at } }) {
  const name = staffName ?? 'Former staff';
  return (
    <Row align="flex-start" style={styles.line}>
      <Avatar name={name} size={36} />
      <Stack gap={1} grow>
        <Text>{summary}</Text>
        <Text type="small" color="soft">
          {name} · {clockTime(timeOf(at))}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 10 },
});
