import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { RADIUS } from '../utils/theme';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

// It is pinned, so at the largest text sizes it must still leave room for the screen.
const LARGEST_TEXT = 1.4;

export default function OfflineStrip({
  icon = 'cloud-offline',
  title = "You're offline",
  message = 'Changes need a connection',
  age,
  children,
}) {
  const { ink, ground } = useTheme().tones.warning;
  return (
    <Row
      testID="offline-banner"
      aria-live="polite"
      style={[styles.strip, { backgroundColor: ground, borderColor: `${ink}22` }]}
    >
      <Icon name={icon} size={20} color={ink} />
      <Stack gap={0} grow>
        <Text type="smallStrong" color={ink} maxFontSizeMultiplier={LARGEST_TEXT}>
          {age ? `${title} · saved ${age}` : title}
        </Text>
        {Boolean(message) && (
          <Text type="small" maxFontSizeMultiplier={LARGEST_TEXT}>
            {message}
          </Text>
        )}
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
