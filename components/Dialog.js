import { useState } from 'react';
import { Modal, Platform, ScrollView } from 'react-native';
import { themedStyles } from '../context/ThemeContext';
import { RADIUS } from '../utils/theme';
import Button from './Button';
import Card from './Card';
import IconDisc from './IconDisc';
import Stack from './Stack';
import Text from './Text';

/** The question that `useConfirm` asks. Its answer is true, false, or null for Android's Back. */
export default function Dialog({ title, message, yes, no = 'Not now', danger, icon, answer }) {
  const styles = useStyles();
  const [chosen, setChosen] = useState(undefined);
  // iOS dismisses one modal at a time, so a sheet closed along with its dialog would stay up.
  const choose = Platform.OS === 'ios' ? setChosen : answer;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={chosen === undefined}
      onDismiss={() => chosen !== undefined && answer(chosen)}
      onRequestClose={() => choose(null)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.stage}>
        <Card gap={20} style={styles.dialog}>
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
            <Button label={yes} kind={danger ? 'danger' : 'action'} onPress={() => choose(true)} />
            <Button label={no} kind="outline" onPress={() => choose(false)} />
          </Stack>
        </Card>
      </ScrollView>
    </Modal>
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
