import { StyleSheet, View } from 'react-native';
import { creditsOf, isLive } from '#domain/booking/book';
import { useTheme } from '../context/ThemeContext';
import { useNow } from '../hooks/useNow';
import { countdownOf, validityInWords } from '../utils/passWords';
import { GUTTER } from '../utils/theme';
import Badge from './Badge';
import BowlPicture from './BowlPicture';
import Card from './Card';
import CreditFigures from './CreditFigures';
import CreditsBar from './CreditsBar';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const BOWL = 168;
const GIFT = 80;

export default function PassCard({ pass, deliveries, onPress }) {
  const { type, name, isMakeGood, creditsTotal } = pass;
  const now = useNow();
  const live = isLive(pass, now);
  const { ground } = useTheme().tones[live ? type : 'neutral'];
  const credits = creditsOf(pass, deliveries, now);

  return (
    <Card flush testID="pass-card" onPress={onPress}>
      <View style={[styles.face, isMakeGood && styles.besideGift, { backgroundColor: ground }]}>
        {isMakeGood ? (
          <Icon name="gift" size={GIFT} color={type} style={styles.gift} />
        ) : (
          <BowlPicture type={type} size={BOWL} style={[styles.bowl, !live && styles.faded]} />
        )}
        <Stack gap={2} align="flex-start">
          <Row gap={4} wrap style={styles.badges}>
            <Badge raised {...countdownOf(pass, now)} />
            {isMakeGood && <Badge raised tone={type} label="On us" />}
          </Row>
          <Text type="title">{name}</Text>
          <Text type="small" color="soft">
            {validityInWords(pass, now)}
          </Text>
        </Stack>
      </View>
      <Stack gap={10} style={styles.credits}>
        <Row>
          <CreditFigures type={type} credits={credits} />
          {onPress && <Icon name="chevron-forward" size={16} />}
        </Row>
        <CreditsBar type={type} left={credits.left} booked={credits.booked} total={creditsTotal} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { padding: GUTTER, paddingRight: BOWL - 36, overflow: 'hidden' },
  besideGift: { paddingRight: GIFT + 12 },
  bowl: { position: 'absolute', top: 4, right: -30 },
  gift: {
    position: 'absolute',
    top: 14,
    right: 12,
    opacity: 0.45,
    transform: [{ rotate: '12deg' }],
  },
  faded: { opacity: 0.45 },
  badges: { alignSelf: 'stretch', marginBottom: 6 },
  credits: { padding: GUTTER, paddingTop: 10 },
});
