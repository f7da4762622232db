import { StyleSheet } from 'react-native';
import { countInWords } from '#domain/fulfilment/prep';
import Row from '../../../components/Row';
import Text from '../../../components/Text';

export default function SlotRow({ row }) {
  return (
    <Row gap={6} align="baseline" justify="space-between" wrap style={styles.row}>
      <Text type="title" role="heading" aria-level={2}>
        {row.label}
      </Text>
      <Text type="smallStrong" color="soft">
        {countInWords(row)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 16 },
});
