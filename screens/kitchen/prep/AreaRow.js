import { StyleSheet } from 'react-native';
import { counted } from '#domain/wording';
import Text from '../../../components/Text';
import Tick from './Tick';

export default function AreaRow({ row: { name, orders }, view }) {
  const drops = counted(orders.length, 'drop');
  return (
    <Tick label={`${name}, ${drops}`} orders={orders} view={view} style={styles.row}>
      <Text type="heading">{name}</Text>
      <Text type="small" color="soft" style={styles.count}>
        {drops}
      </Text>
    </Tick>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 1 },
  count: { flexShrink: 0, marginLeft: 8 },
});
