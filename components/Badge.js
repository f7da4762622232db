import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS } from '../utils/theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** A short word in a pill. `raised` gives it the card's colour, for use over a tint or a picture. */
export default function Badge({ label, icon, tone = 'info', raised, style }) {
  const { colors, tones } = useTheme();
  const { ink, ground } = tones[tone];
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: raised ? colors.card : ground }, style]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text type="tag" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADIUS.pill },
});
