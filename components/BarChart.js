import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const EMPTY_BAR = 3;
const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, align: 'center' };

/**
 * Upright `bars`, each `{ key, value, caption, figure, spoken }`: `figure` stands over the bar,
 * `caption` under it, and a screen reader says `spoken`. With `onChoose(key)` a bar can be picked.
 */
export default function BarChart({ label, bars, color = 'salad', height = 132, chosen, onChoose }) {
  const { colors } = useTheme();
  const tallest = Math.max(1, ...bars.map(({ value }) => value));
  const Column = onChoose ? Touchable : View;

  return (
    <Row role={onChoose ? 'radiogroup' : 'group'} aria-label={label} gap={0} align="stretch">
      {bars.map(({ key, value, caption, figure, spoken }) => {
        const lit = !onChoose || key === chosen;
        const control = onChoose
          ? { role: 'radio', 'aria-checked': lit, haptic: true, onPress: () => onChoose(key) }
          : { role: 'img', accessible: true };
        const fill = {
          height: Math.max(EMPTY_BAR, (height * value) / tallest),
          backgroundColor: colors[value ? color : 'hint'],
          opacity: lit ? 1 : 0.35,
        };
        return (
          <Column key={key} aria-label={spoken} style={styles.column} {...control}>
            <View style={[styles.plot, { minHeight: height }]}>
              <Text type="tag" color={lit ? 'ink' : 'soft'} {...ONE_LINE}>
                {figure}
              </Text>
              <View style={[styles.bar, fill]} />
            </View>
            <Text type="tag" color={lit ? 'ink' : 'soft'} {...ONE_LINE}>
              {caption}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 6 },
  plot: { flexGrow: 1, justifyContent: 'flex-end', gap: 4 },
  bar: { alignSelf: 'center', width: '66%', maxWidth: 44, borderRadius: 9 },
});
