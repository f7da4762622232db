import { View } from 'react-native';
import { themedStyles } from '../context/ThemeContext';
import { RADIUS } from '../utils/theme';
import Button from './Button';
import IconDisc from './IconDisc';
import Stack from './Stack';
import Text from './Text';

/** An icon disc, a title, one line, and `action`: the props of the Button that leads on. */
export default function EmptyState({ icon, tone, title, message, action }) {
  const styles = useStyles();
  return (
    <Stack gap={8} align="center" style={styles.state}>
      <View style={styles.rim}>
        <IconDisc name={icon} tone={tone} size={72} />
      </View>
      <Text type="title" role="heading" aria-level={2} align="center">
        {title}
      </Text>
      <Text color="soft" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  state: { flexGrow: 1, justifyContent: 'center', paddingVertical: 32 },
  rim: {
    padding: 8,
    marginBottom: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  message: { maxWidth: 290 },
  action: { marginTop: 12, minWidth: 180 },
}));
