import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../context/ThemeContext';
import { RADIUS } from '../utils/theme';
import Button from './Button';
import Card from './Card';
import IconDisc from './IconDisc';
import Layer from './Layer';
import Stack from './Stack';
import Text from './Text';

/** The question that `useConfirm` asks. Its answer is true, false, or null for Android's Back. */
export default function Dialog({ title, message, yes, no = 'Not now', danger, icon, answer }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Layer label={title} onBack={() => answer(null)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.stage}
      >
        <Card
          gap={20}
          style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}
        >
          <Stack gap={8} align="center">
            <IconDisc
              name={icon ?? (danger ? 'alert' : 'help')}
              tone={danger ? 'danger' : 'info'}
              size={56}
            />
            <Text type="title" role="heading" aria-level={2} align="center">
              {title}
            </Text>
            <Text color="soft" align="center">
              {message}
            </Text>
          </Stack>
          <Stack gap={8}>
            <Button label={yes} kind={danger ? 'danger' : 'action'} onPress={() => answer(true)} />
            <Button label={no} kind="outline" onPress={() => answer(false)} />
          </Stack>
        </Card>
      </ScrollView>
    </Layer>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: { flexGrow: 1, padding: 24, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: 360,
    padding: 20,
    borderRadius: RADIUS.sheet,
    boxShadow: shadows.floating,
  },
}));
