import { View } from 'react-native';
import { themedStyles } from '../context/ThemeContext';
import { RADIUS, TOUCH } from '../utils/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A round button. `label` is what a screen reader says, and `count` adds a badge. */
export default function IconButton({ icon, label, color, count = 0, tinted, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, tinted && styles.tinted, props.disabled && styles.off, style]}
      {...props}
    >
      <Icon name={icon} color={color} />
      {count > 0 && (
        <View style={styles.badge}>
          <Text type="tag" color="onAction" maxFontSizeMultiplier={1}>
            {count > 9 ? '9+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { backgroundColor: colors.tint },
  off: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
