import { StyleSheet, View } from 'react-native';
import { couponStateOf, discountInWords } from '#domain/billing/couponTerms';
import { fullDate, rupees } from '#domain/wording';
import Card from '../../../components/Card';
import Meter from '../../../components/Meter';
import Perforation from '../../../components/Perforation';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { useToday } from '../../../hooks/useNow';

const TONES = { live: 'good', claimed: 'warning', ended: 'neutral' };

const termsOf = ({ perUserLimit, minPaise }) =>
  [
    minPaise > 0 ? `Passes from ${rupees(minPaise)}` : 'Any pass',
    perUserLimit === 1 ? 'once each' : `${perUserLimit}\u00a0times\u00a0each`,
  ].join(' · ');

export default function CouponCard({ coupon, ...card }) {
  const { tones } = useTheme();
  const { code, used, held, maxUses, validTo } = coupon;
  const state = couponStateOf(coupon, useToday());
  const { ink, ground } = tones[TONES[state]];
  const discount = discountInWords(coupon);

  return (
    <Card flush style={styles.coupon} {...card}>
      <View style={[styles.stub, { backgroundColor: ground }]}>
        <Text
          type={discount.length > 4 ? 'title' : 'display'}
          color={ink}
          maxFontSizeMultiplier={1.2}
        >
          {discount}
        </Text>
        <Text type="label" color={ink}>
          off
        </Text>
        <Perforation edge="right" />
      </View>
      <Stack gap={3} grow style={styles.face}>
        <Text type="title" maxFontSizeMultiplier={1.4}>
          {code}
        </Text>
        <Text type="small" color="soft">
          {termsOf(coupon)}
        </Text>
        <Meter share={(used + held) / maxUses} color={ink} height={8} style={styles.uses} />
        <Row gap={0} justify="space-between" wrap>
          <Text type="smallStrong" style={styles.count}>
            {used} of {maxUses} used{held > 0 && `, ${held}\u00a0at\u00a0checkout`}
          </Text>
          <Text type="small" color="soft">
            {state === 'ended' ? 'Ended' : 'Till'} {fullDate(validTo)}
          </Text>
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  coupon: { flexDirection: 'row' },
  stub: { minWidth: 98, paddingHorizontal: 8, alignItems: 'center', justifyContent: 'center' },
  face: { padding: 14 },
  uses: { marginTop: 6, marginBottom: 3 },
  count: { marginRight: 8 },
});
