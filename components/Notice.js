import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useScreenReaderAlert } from '../hooks/useScreenReaderAlert';
import { RADIUS } from '../utils/theme';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

export const TONE_ICONS = {
  info: 'information-circle',
  good: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

/** A tinted line of news or warning. `children` go under the words: a button that mends it, say. */
export default function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  children,
}) {
  const { ink, ground } = useTheme().tones[tone];
  const isAlert = tone === 'danger';
  useScreenReaderAlert(isAlert && [title, message].filter(Boolean).join('. '));
  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: ground, borderColor: `${ink}22` }]}
    >
      <Icon name={icon} size={18} color={ink} />
      <Stack gap={8} grow>
        <Stack gap={2}>
          {Boolean(title) && (
            <Text type="label" color={ink}>
              {title}
            </Text>
          )}
          {Boolean(message) && (
            <Text type={title ? 'small' : 'smallStrong'} color={title ? 'ink' : ink}>
              {message}
            </Text>
          )}
        </Stack>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
