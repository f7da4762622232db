import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { getFontScale } from '../utils/fontScale';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const EMPTY_BAR = 3;

/**
 * Upright `bars`, each `{ key, value, caption, figure, spoken, segments? }`: `figure` stands over the
 * bar, `caption` under it, and a screen reader says `spoken`. `segments`, each `{ color, value }`,
 * split the bar from the bottom up. With `onChoose(key)` a bar can be picked. The chart scrolls
 * when its columns would be narrower than `minColumnWidth` times the font scale.
 */
export default function BarChart({
  label,
  bars,
  color = 'salad',
  height = 132,
  minColumnWidth,
  chosen,
  onChoose,
}) {
  const { colors } = useTheme();
  const tallest = Math.max(1, ...bars.map(({ value }) => value));
  const Column = onChoose ? Touchable : View;
  const columnStyle = [styles.column, { width: minColumnWidth * getFontScale() }];

  const renderSegment = ({ color: segmentColor, value }) =>
    value > 0 && (
      <View key={segmentColor} style={{ flexGrow: value, backgroundColor: colors[segmentColor] }} />
    );

  function renderBar({ key, value, caption, figure, spoken, segments }) {
    const isHighlighted = !onChoose || key === chosen;
    const control = onChoose
      ? { role: 'radio', 'aria-checked': isHighlighted, haptic: true, onPress: () => onChoose(key) }
      : { role: 'img', accessible: true };
    const fill = {
      height: Math.max(EMPTY_BAR, (height * value) / tallest),
      backgroundColor: value && segments ? undefined : colors[value ? color : 'hint'],
      opacity: isHighlighted ? 1 : 0.7,
    };
    return (
      <Column key={key} aria-label={spoken} style={columnStyle} {...control}>
        <View style={[styles.plot, { minHeight: height }]}>
          <Text type="tag" color={isHighlighted ? 'ink' : 'soft'} align="center" fitToLine>
            {figure}
          </Text>
          <View style={[styles.bar, fill]}>{segments?.map(renderSegment)}</View>
        </View>
        <Text type="tag" color={isHighlighted ? 'ink' : 'soft'} align="center" fitToLine>
          {caption}
        </Text>
      </Column>
    );
  }

  return (
    <ScrollView
      horizontal
      tabIndex={0}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <Row
        role={onChoose ? 'radiogroup' : 'group'}
        aria-label={label}
        gap={0}
        align="stretch"
        style={styles.content}
      >
        {bars.map(renderBar)}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  column: { flexGrow: 1, gap: 6 },
  plot: { flexGrow: 1, justifyContent: 'flex-end', gap: 4 },
  bar: {
    alignSelf: 'center',
    width: '66%',
    maxWidth: 44,
    borderRadius: 9,
    overflow: 'hidden',
    flexDirection: 'column-reverse',
    gap: 2,
  },
});
