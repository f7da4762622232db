import { useNavigation } from '@react-navigation/native';
import { PixelRatio, StyleSheet } from 'react-native';
import { isLive, lastDateOf } from '#domain/booking/book';
import { dayAndMonth } from '#domain/wording';
import Card from '../../../components/Card';
import CreditsBar from '../../../components/CreditsBar';
import Row from '../../../components/Row';
import Text from '../../../components/Text';

function endInWords(pass, now) {
  if (pass.voidedAt) return 'refunded';
  return `${isLive(pass, now) ? 'till' : 'ended'} ${dayAndMonth(lastDateOf(pass))}`;
}

export default function PassTile({ pass, credits: { left, booked, used }, now }) {
  const navigation = useNavigation();
  return (
    <Card
      gap={6}
      testID="pass-tile"
      style={styles.tile}
      onPress={() => navigation.navigate('Pass', { passId: pass.id })}
    >
      <Text type="heading" color={pass.type} numberOfLines={2} style={styles.name}>
        {pass.name}
      </Text>
      <Row gap={0} align="baseline" wrap>
        <Text type="display">{left}</Text>
        <Text type="small" color="soft">
          {left === 1 ? ' credit left' : ' credits left'}
        </Text>
      </Row>
      <CreditsBar type={pass.type} left={left} booked={booked} total={pass.creditsTotal} />
      <Row gap={0} justify="space-between" wrap>
        <Text type="smallStrong" style={styles.booked}>
          {left + booked > 0 ? `${booked} booked` : `${used} used`}
        </Text>
        <Text type="small" color="soft">
          {endInWords(pass, now)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 128 * PixelRatio.getFontScale(),
    paddingVertical: 12,
    paddingHorizontal: 14,
  },
  name: { marginBottom: -4 },
  booked: { marginRight: 12 },
});
