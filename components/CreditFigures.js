import { StyleSheet, View } from 'react-native';
import Row from './Row';
import Text from './Text';

const ALWAYS = ['left', 'booked', 'used'];

/** Where a pass's credits are. Lapsed and refunded ones show only when there are any. */
export default function CreditFigures({ type, credits }) {
  const inks = { left: type, booked: 'ink', lapsed: 'warning' };
  const figures = Object.entries(credits).filter(
    ([where, count]) => count > 0 || ALWAYS.includes(where),
  );
  return (
    <Row grow wrap>
      {figures.map(([where, count]) => (
        <View key={where} style={styles.figure}>
          <Text type="display" color={inks[where] ?? 'soft'}>
            {count}
          </Text>
          <Text type="small" color="soft">
            {where}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: 48 },
});
