import { StyleSheet } from 'react-native';
import { counted, rupees } from '#domain/wording';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import EmblemBanner from '../../../components/EmblemBanner';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { GUTTER } from '../../../utils/theme';

const line = (label, paise) => (
  <Row justify="space-between" gap={4} wrap>
    <Text color="soft">{label}</Text>
    <Text type="strong">{rupees(paise)}</Text>
  </Row>
);

export default function SalesTotals({ sales: { sold, refunded, net } }) {
  const split = { Taxable: net.taxablePaise, CGST: net.cgstPaise, SGST: net.sgstPaise };
  return (
    <Card flush testID="sales-totals">
      <EmblemBanner
        tone="good"
        icon="wallet"
        label="Net sales"
        value={rupees(net.totalPaise)}
        detail="With GST, after refunds"
      />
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
});
