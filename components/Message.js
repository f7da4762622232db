import { View } from 'react-native';
import { themedStyles } from '../context/ThemeContext';
import { RADIUS } from '../utils/theme';
import MessageMark from './MessageMark';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/** A message as its reader sees it. `children` sit at its foot, across from `when` it came. */
export default function Message({ message, unread, when, children }) {
  const styles = useStyles();
  return (
    <Row gap={12} align="flex-start" style={styles.message}>
      <MessageMark message={message} />
      <Stack gap={2} grow>
        <Row gap={8} align="flex-start">
          <Text type="heading" grow>
            {message.title}
          </Text>
          {unread && <View role="img" aria-label="Unread" style={styles.dot} />}
        </Row>
        <Text type="small" color={unread ? 'ink' : 'soft'}>
          {message.body}
        </Text>
        <Row gap={4} justify="space-between" wrap style={styles.foot}>
          <Text type="small" color="hint">
            {when}
          </Text>
          {children}
        </Row>
      </Stack>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  message: { paddingVertical: 12 },
  dot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.action,
  },
  foot: { marginTop: 2 },
}));
