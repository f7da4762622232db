import { StyleSheet, View } from 'react-native';
import { BOWL_TYPES } from '#domain/bowls';
import { getFontScale } from '../utils/fontScale';
import Row from './Row';

// Past this text size a long word no longer fits half the screen.
const LARGE_TEXT = 1.3;

/** A day's salad and fruit bowl side by side, each drawn by `cardOf(type)`. */
export default function BowlPair({ cardOf }) {
  const stacked = getFontScale() > LARGE_TEXT;
  return (
    <Row align="stretch" wrap={stacked}>
      {BOWL_TYPES.map((type) => (
        <View key={type} style={stacked ? styles.whole : styles.half}>
          {cardOf(type)}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  whole: { width: '100%' },
});
