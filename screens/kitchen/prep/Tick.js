import { View } from 'react-native';
import { isUnfinished } from '#domain/statuses';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { themedStyles } from '../../../context/ThemeContext';
import { TOUCH } from '../../../utils/theme';

/** A checkbox for those of `orders` that are unfinished. `children` sit beside it, and tick it too. */
export default function Tick({ label, orders, view, style, children }) {
  const styles = useStyles();
  const workable = orders.filter(isUnfinished);
  const count = workable.filter(({ id }) => view.tickedIds.has(id)).length;
  const all = count > 0 && count === workable.length;
  const isMixed = count > 0 && !all;
  const off = workable.length === 0;
  return (
    <Touchable
      haptic
      role="checkbox"
      aria-label={label}
      aria-checked={isMixed ? 'mixed' : all}
      disabled={off}
      onPress={() => view.tick(workable, !all)}
      style={[styles.line, style]}
    >
      <View style={[styles.box, off && styles.off]}>
        {isMixed ? (
          <View style={styles.mixed}>
            <Icon name="remove" size={14} color="onAction" />
          </View>
        ) : (
          <Icon
            name={all ? 'checkbox' : 'square-outline'}
            size={22}
            color={all ? 'action' : 'hint'}
          />
        )}
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center' },
  box: { width: TOUCH, alignItems: 'center' },
  off: { opacity: 0.3 },
  // Ionicons has no indeterminate checkbox.
  mixed: {
    width: 17,
    height: 17,
    borderRadius: 3,
    backgroundColor: colors.action,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
