import { StyleSheet } from 'react-native';
import BowlBanner from '../../../components/BowlBanner';
import Card from '../../../components/Card';
import IconDisc from '../../../components/IconDisc';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { getFontScale } from '../../../utils/fontScale';

const NEVER = { megaphone: 'No adverts', 'eye-off': 'No analytics', card: 'No card details' };

export default function PrivacyPromise() {
  return (
    <Card flush>
      <BowlBanner type="salad">
        <Text type="title" role="heading" aria-level={2} maxFontSizeMultiplier={1.4}>
          Only what it takes to deliver a bowl
        </Text>
        <Text type="small">Here is all of it, and why.</Text>
      </BowlBanner>
      <Row gap={4} align="flex-start" wrap style={styles.nevers}>
        {Object.entries(NEVER).map(([icon, words]) => (
          <Stack key={icon} gap={6} align="center" style={styles.never}>
            <IconDisc name={icon} tone="good" size={36} />
            <Text type="label" align="center">
              {words}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  nevers: { padding: 8 },
  never: { flexGrow: 1, flexBasis: 80 * getFontScale(), paddingVertical: 6 },
});
