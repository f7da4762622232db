import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFontScale } from '../utils/fontScale';
import Row from './Row';

/** Two short fields side by side, or one over the other where they wouldn't fit. */
export default function FieldPair({ children }) {
  return (
    <Row gap={12} align="flex-start" wrap>
      {Children.map(children, (child) => (
        <View style={styles.half}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 136 * getFontScale() },
});
