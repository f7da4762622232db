import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isLive, lastDateOf } from '#domain/booking/book';
import { dayAndMonth } from '#domain/wording';
import BowlPicture from '../../../components/BowlPicture';
import Card from '../../../components/Card';
import CreditsBar from '../../../components/CreditsBar';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { getFontScale } from '../../../utils/fontScale';

function endInWords(pass, now) {
  if (pass.voidedAt) return 'refunded';
  return `${isLive(pass, now) ? 'till' : 'ended'} ${dayAndMonth(lastDateOf(pass))}`;
}

function describeUsage({ left, booked, used, lapsed }) {
  if (left + booked > 0) return `${booked} booked`;
  return lapsed > 0 ? `${used} used · ${lapsed} lapsed` : `${used} used`;
}

export default function PassTile({ pass, credits, now, isFullWidth }) {
  const { left, booked } = credits;
  const navigation = useNavigation();
  return (
    <Card
      gap={6}
      testID="pass-tile"
      style={styles.tile}
      onPress={() => navigation.navigate('Pass', { passId: pass.id })}
    >
      <Row>
        <Stack gap={2} grow>
          <Text type="heading" color={pass.type} numberOfLines={2}>
            {pass.name}
          </Text>
          <Row gap={0} align="baseline" wrap>
            <Text type="display">{left}</Text>
            <Text type="small" color="soft">
              {left === 1 ? ' credit left' : ' credits left'}
            </Text>
          </Row>
        </Stack>
        {isFullWidth && <BowlPicture type={pass.type} size={58} />}
      </Row>
      <CreditsBar type={pass.type} left={left} booked={booked} total={pass.creditsTotal} />
      <Row gap={0} justify="space-between" wrap>
        <Text type="smallStrong" style={styles.booked}>
          {describeUsage(credits)}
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
    flexBasis: 128 * getFontScale(),
    paddingVertical: 12,
    paddingHorizontal: 14,
  },
  booked: { marginRight: 12 },
});
