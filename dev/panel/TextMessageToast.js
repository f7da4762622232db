import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Card from '../../components/Card';
import IconDisc from '../../components/IconDisc';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import { themedStyles } from '../../context/ThemeContext';

/** A text as a phone would show it. It goes when tapped, or once its code has signed someone in. */
export default function TextMessageToast({ body }) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + 8;
  const uid = useAccount()?.uid;
  const [uidOnArrival] = useState(uid);
  const [dismissed, setDismissed] = useState(false);
  if (dismissed || uid !== uidOnArrival) return null;

  return (
    <Card testID="text-message" onPress={() => setDismissed(true)} style={[styles.toast, { top }]}>
      <Row>
        <IconDisc name="chatbubble" tone="good" size={36} />
        <Stack gap={0} grow>
          <Text type="label">Messages</Text>
          <Text type="small">{body}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ shadows }) => ({
  toast: { position: 'absolute', left: 10, right: 10, padding: 12, boxShadow: shadows.floating },
}));
