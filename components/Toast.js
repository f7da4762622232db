import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '../context/OverlayContext';
import { themedStyles, useTheme } from '../context/ThemeContext';
import { COLUMN, GUTTER, RADIUS, TAB_BAR, THEMES, TOUCH } from '../utils/theme';
import Icon from './Icon';
import { TONE_ICONS } from './Notice';
import Text from './Text';
import Touchable from './Touchable';

// A toast wears the other theme, so that it stands out from any screen.
const opposite = ({ isDark }) => THEMES[isDark ? 'light' : 'dark'];

export default function Toast({ toast, atTop }) {
  const { message, tone = 'good', action } = toast;
  const styles = useStyles();
  const { colors, tones } = opposite(useTheme());
  const { top, bottom } = useSafeAreaInsets();
  const edge = atTop
    ? { top: top + 10 }
    : { bottom: bottom + TAB_BAR.height + TAB_BAR.margin + 10 };
  const showToast = useToast();
  const shown = useSharedValue(0);

  useEffect(() => {
    shown.set(0);
    shown.set(withTiming(1, { duration: 180 }));
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [shown, toast]);

  const rising = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: 12 * (1 - shown.get()) }],
  }));

  function act() {
    showToast(null);
    action.onPress();
  }

  return (
    <KeyboardStickyView enabled={!atTop} style={[styles.place, edge]}>
      <Animated.View role="status" style={[styles.toast, !action && styles.seeThrough, rising]}>
        <Icon name={TONE_ICONS[tone]} color={tones[tone].ink} />
        <Text type="smallStrong" color={colors.ink} style={styles.message} grow>
          {message}
        </Text>
        {action && (
          <Touchable onPress={act} style={styles.action}>
            <Text type="heading" color={colors.link}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((theme) => ({
  place: { position: 'absolute', left: GUTTER, right: GUTTER, pointerEvents: 'box-none' },
  toast: {
    ...COLUMN,
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    backgroundColor: opposite(theme).colors.pageTop,
    boxShadow: theme.shadows.floating,
  },
  seeThrough: { pointerEvents: 'none' },
  message: { paddingVertical: 10 },
  action: { minHeight: TOUCH, minWidth: TOUCH, alignItems: 'center', justifyContent: 'center' },
}));
