import { themedStyles } from '../context/ThemeContext';
import { RADIUS, TOUCH } from '../utils/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A choice that glows when chosen. `role` is 'checkbox', or 'radio' for one among several. */
export default function Chip({
  label,
  detail,
  icon,
  chosen,
  role = 'checkbox',
  square,
  fill,
  style,
  ...props
}) {
  const styles = useStyles();
  const lit = chosen && !props.disabled;
  const ink = lit ? 'onAction' : props.disabled ? 'soft' : 'ink';
  return (
    <Touchable
      haptic
      role={role}
      aria-checked={Boolean(chosen)}
      style={[
        styles.chip,
        fill && styles.fill,
        square && styles.square,
        detail && styles.twoLines,
        lit && styles.lit,
        props.disabled && styles.off,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text type="label" color={ink} align="center">
        {label}
      </Text>
      {detail && (
        <Text type="tag" color={lit ? ink : 'soft'} align="center">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  chip: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  fill: { flexGrow: 1, paddingHorizontal: 8 },
  square: { minHeight: 48, flexGrow: 1, paddingHorizontal: 0, borderRadius: RADIUS.control },
  twoLines: { flexDirection: 'column', gap: 0, paddingVertical: 6, borderRadius: RADIUS.control },
  lit: { backgroundColor: colors.action, borderColor: colors.action, boxShadow: shadows.glow },
  off: {
    backgroundColor: 'transparent',
    borderStyle: 'dashed',
    borderColor: colors.hint,
    opacity: 0.75,
  },
}));
