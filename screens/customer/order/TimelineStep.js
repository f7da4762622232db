import { View } from 'react-native';
import { STATUS_NAMES, UNFINISHED } from '#domain/statuses';
import { moment } from '#domain/wording';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import { STATUS_LOOKS } from '../../../components/StatusBadge';
import Text from '../../../components/Text';
import { themedStyles, useTheme } from '../../../context/ThemeContext';

const DOT = 30;

export default function TimelineStep({ step: { status, at, state }, news, isLast, now }) {
  const styles = useStyles();
  const { icon, tone } = STATUS_LOOKS[status];
  const { ink, ground } = useTheme().tones[UNFINISHED.includes(status) ? 'good' : tone];
  const { style, ...mark } = {
    done: { name: 'checkmark', color: 'salad', style: styles.done },
    current: {
      name: icon,
      color: 'card',
      style: { backgroundColor: ink, boxShadow: `0 0 0 4px ${ground}` },
    },
    ahead: { name: icon, color: 'hint', style: styles.ahead },
  }[state];

  return (
    <Row
      accessible
      role="listitem"
      aria-current={state === 'current' ? 'step' : undefined}
      gap={14}
      align="stretch"
    >
      <Stack gap={0} align="center">
        <View style={[styles.dot, style]}>
          <Icon size={16} {...mark} />
        </View>
        {!isLast && <View style={[styles.rail, state === 'done' && styles.travelled]} />}
      </Stack>
      <Stack gap={0} grow style={[styles.words, !isLast && styles.spaced]}>
        <Row justify="space-between" wrap style={{ rowGap: 0 }}>
          <Text type="heading" color={state === 'ahead' ? 'hint' : 'ink'}>
            {STATUS_NAMES[status]}
          </Text>
          {Boolean(at) && (
            <Text type="small" color="soft">
              {moment(at, now)}
            </Text>
          )}
        </Row>
        {Boolean(news) && (
          <Text type="small" color="soft">
            {news}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    alignItems: 'center',
    justifyContent: 'center',
    zIndex: 1,
  },
  done: { backgroundColor: colors.saladTint },
  ahead: { borderWidth: 1.5, borderColor: colors.line },
  rail: { flex: 1, width: 2, backgroundColor: colors.line },
  travelled: { backgroundColor: colors.salad },
  words: { paddingTop: 4 },
  spaced: { paddingBottom: 20 },
}));
