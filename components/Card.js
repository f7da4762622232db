import { View } from 'react-native';
import { themedStyles, useTheme } from '../context/ThemeContext';
import { GUTTER, RADIUS } from '../utils/theme';
import Touchable from './Touchable';

/** `tone` tints it, `flush` lets pictures reach its edges, and `onPress` makes it one button. */
export default function Card({ tone, flush, chosen, gap = 10, style, ...props }) {
  const styles = useStyles();
  const ground = useTheme().tones[tone]?.ground;
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      style={[
        styles.card,
        flush ? styles.flush : { gap },
        ground && { backgroundColor: ground, borderColor: ground },
        chosen && styles.chosen,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    padding: GUTTER,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  flush: { padding: 0, overflow: 'hidden' },
  chosen: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}, ${shadows.card}` },
}));
