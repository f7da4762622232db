import { StyleSheet, View } from 'react-native';
import { isUnfinished } from '#domain/statuses';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { TOUCH } from '../../../utils/theme';

/** A checkbox for those of `orders` that are unfinished. `children` sit beside it, and tick it too. */
export default function Tick({ label, orders, view, style, children }) {
  const workable = orders.filter(isUnfinished);
  const count = workable.filter(({ id }) => view.tickedIds.has(id)).length;
  const all = count > 0 && count === workable.length;
  const off = workable.length === 0;
  return (
    <Touchable
      haptic
      role="checkbox"
      aria-label={label}
      aria-checked={all || (count > 0 && 'mixed')}
      disabled={off}
      onPress={() => view.tick(workable, !all)}
      style={[styles.line, style]}
    >
      <View style={[styles.box, off && styles.off]}>
        <Icon
          name={all ? 'checkbox' : count ? 'remove-circle' : 'square-outline'}
          size={22}
          color={count ? 'action' : 'hint'}
        />
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center' },
  box: { width: TOUCH, alignItems: 'center' },
  off: { opacity: 0.3 },
});
