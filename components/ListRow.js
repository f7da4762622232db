import { StyleSheet, View } from 'react-native';
import Badge from './Badge';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A title with its `detail` below, and a `value` or a control (`children`) at the right. `badge` is
 * the props of a Badge that follows the title, and wraps under it when both don't fit on one line.
 */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  badge,
  detail,
  value,
  children,
  ...props
}) {
  const Line = props.onPress ? Touchable : View;
  return (
    <Line style={[styles.row, props.disabled && styles.off]} {...props}>
      {icon ? <IconDisc name={icon} tone={tone} size={36} /> : leading}
      <View style={value ? styles.besideValue : styles.words}>
        <View style={styles.titleLine}>
          <Text type="heading" color={tone === 'danger' ? 'danger' : 'ink'}>
            {title}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        {Boolean(detail) && (
          <Text type="small" color="soft">
            {detail}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text type="small" color="soft" align="right" numberOfLines={3} grow>
          {value}
        </Text>
      )}
      {children}
      {props.onPress && !props.role && <Icon name="chevron-forward" size={16} />}
    </Line>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  besideValue: { maxWidth: '60%' },
  off: { opacity: 0.55 },
});
