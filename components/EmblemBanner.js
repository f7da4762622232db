import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { GUTTER } from '../utils/theme';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';

const EMBLEM_SIZE = 84;

/** The tinted top of a flush card: a large `value` between its `label` and `detail`, over a faint `icon`. */
export default function EmblemBanner({ tone, icon, label, value, detail }) {
  const { ink, ground } = useTheme().tones[tone];
  return (
    <Stack gap={0} style={[styles.banner, { backgroundColor: ground }]}>
      <Icon name={icon} size={EMBLEM_SIZE} color={ink} style={styles.emblem} />
      <Text type="label" color={ink} role="heading" aria-level={2}>
        {label}
      </Text>
      <Text type="display" maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
      <Text type="small" style={styles.detail}>
        {detail}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GUTTER, paddingVertical: 14, overflow: 'hidden' },
  detail: { marginRight: EMBLEM_SIZE - 8 },
  emblem: {
    position: 'absolute',
    right: 8,
    bottom: -12,
    opacity: 0.2,
    transform: [{ rotate: '-12deg' }],
  },
});
