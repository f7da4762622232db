import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { perBowlPaise } from '#domain/billing/pricing';
import { rupees } from '#domain/wording';
import Badge from '../../../components/Badge';
import BowlPicture from '../../../components/BowlPicture';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { useProducts } from '../../../hooks/useProducts';
import { GUTTER } from '../../../utils/theme';
import HowItWorks from './HowItWorks';

export default function NoPassYet() {
  const { navigate } = useNavigation();
  const { colors } = useTheme();
  const prices = useProducts().data?.map(perBowlPaise) ?? [];
  return (
    <>
      <Card flush>
        <LinearGradient
          colors={[colors.saladTint, colors.fruitTint]}
          start={[0.2, 0]}
          end={[0.8, 1]}
          style={styles.table}
        >
          <BowlPicture type="fruit" style={styles.fruit} />
          <BowlPicture type="salad" style={styles.salad} />
        </LinearGradient>
        <Stack style={styles.words}>
          <Stack gap={4}>
            <Row gap={4} justify="space-between" wrap>
              <Text type="title" role="heading" aria-level={2}>
                No pass yet
              </Text>
              {prices.length > 0 && (
                <Badge tone="good" label={`From ${rupees(Math.min(...prices))} a bowl`} />
              )}
            </Row>
            <Text color="soft">
              Fresh salads and fruit bowls at your desk, without ordering every day.
            </Text>
          </Stack>
          <Row gap={8} align="stretch">
            <Button grow label="Buy pass" onPress={() => navigate('BuyPass')} />
            <Button grow kind="soft" label="See menu" onPress={() => navigate('Menu')} />
          </Row>
        </Stack>
      </Card>
      <HowItWorks />
    </>
  );
}

const styles = StyleSheet.create({
  table: { aspectRatio: 1.75, overflow: 'hidden' },
  salad: { position: 'absolute', left: '-4%', top: '3%', width: '66%', aspectRatio: 1 },
  fruit: { position: 'absolute', right: '-8%', top: '-12%', width: '54%', aspectRatio: 1 },
  words: { padding: GUTTER },
});
