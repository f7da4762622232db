import { Text as NativeText } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MAX_FONT_SCALE } from '../utils/fontScale';
import { TYPE } from '../utils/theme';

/**
 * `type` is a key of TYPE and `color` a key of the theme's colours. `grow` fills a row, and
 * `fitToLine` reduces the font size until the text fits on one line.
 */
export default function Text({
  type = 'body',
  color = 'ink',
  align,
  grow,
  fitToLine,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={fitToLine ? 1 : undefined}
      adjustsFontSizeToFit={fitToLine}
      // React Native's Text ignores `aria-live`.
      accessibilityLiveRegion={props['aria-live']}
      style={[
        TYPE[type],
        { color: colors[color] ?? color, textAlign: align, flexShrink: 1 },
        grow && { flex: 1, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
