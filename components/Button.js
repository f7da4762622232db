import { ActivityIndicator } from 'react-native';
import { themedStyles, useTheme } from '../context/ThemeContext';
import { useOnline } from '../hooks/useOnline';
import { RADIUS, TOUCH } from '../utils/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const INK = { action: 'onAction', soft: 'link', outline: 'ink', quiet: 'link', danger: 'danger' };

/**
 * `kind` is 'action' (the screen's one orange button), 'soft', 'outline', 'quiet' or 'danger'.
 * `needsConnection` turns it off while offline, and shows why.
 */
export default function Button({
  label,
  kind = 'action',
  icon,
  leading,
  compact,
  grow,
  busy = false,
  disabled,
  needsConnection,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const cutOff = !useOnline() && needsConnection;
  const off = Boolean(disabled || cutOff);
  const ink = off ? 'soft' : INK[kind];
  const shownIcon = cutOff ? 'cloud-offline-outline' : icon;

  return (
    <Touchable
      disabled={off || busy}
      aria-busy={busy}
      accessibilityHint={cutOff ? 'Needs a connection' : undefined}
      style={[
        styles.button,
        compact && styles.compact,
        styles[kind],
        off && kind !== 'quiet' && styles.off,
        grow && styles.grow,
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && (shownIcon ? <Icon name={shownIcon} size={18} color={ink} /> : leading)}
      <Text type={compact ? 'label' : 'heading'} color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    minHeight: 50,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: TOUCH, paddingHorizontal: 14, gap: 6 },
  grow: { flex: 1 },
  action: { backgroundColor: colors.action },
  soft: { backgroundColor: colors.tint, borderColor: colors.line },
  outline: { backgroundColor: colors.card, borderColor: colors.line },
  quiet: { paddingHorizontal: 8 },
  danger: { backgroundColor: colors.dangerTint },
  off: {
    backgroundColor: 'transparent',
    borderColor: colors.hint,
    borderStyle: 'dashed',
    opacity: 0.75,
  },
}));
