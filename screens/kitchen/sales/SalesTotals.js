import { StyleSheet } from 'react-native';
import { counted, rupees } from '#domain/wording';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { GUTTER } from '../../../utils/theme';

const line = (label, paise) => (
  <Row justify="space-between" gap={4} wrap>
    <Text color="soft">{label}</Text>
    <Text type="strong">{rupees(paise)}</Text>
  </Row>
);

export default function SalesTotals({ sales: { sold, refunded, net } }) {
  const { ground } = useTheme().tones.good;
  const split = { Taxable: net.taxablePaise, CGST: net.cgstPaise, SGST: net.sgstPaise };
  return (
    <Card flush testID="sales-totals">
      <Stack gap={0} style={[styles.part, styles.face, { backgroundColor: ground }]}>
        <Icon name="wallet" size={84} color="salad" style={styles.emblem} />
        <Text type="label" color="salad">
          Net sales, with GST
        </Text>
        <Text type="display">{rupees(net.totalPaise)}</Text>
      </Stack>
      <Stack gap={8} style={styles.part}>
        {line(`${counted(sold.count, 'pass', 'passes')} sold`, sold.totalPaise)}
        {refunded.count > 0 && line(counted(refunded.count, 'refund'), -refunded.totalPaise)}
        <Divider />
        <Row justify="space-between" wrap>
          {Object.entries(split).map(([label, paise]) => (
            <Stack key={label} gap={0}>
              <Text type="small" color="soft">
                {label}
              </Text>
              <Text type="heading">{rupees(paise)}</Text>
            </Stack>
          ))}
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: GUTTER, paddingVertical: 14 },
  face: { overflow: 'hidden' },
  emblem: {
    position: 'absolute',
    right: 12,
    bottom: -14,
    opacity: 0.22,
    transform: [{ rotate: '-12deg' }],
  },
});
