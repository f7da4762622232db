import { taxIn } from '#domain/billing/tax';
import { rupees } from '#domain/wording';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Logo from '../../../components/Logo';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { themedStyles } from '../../../context/ThemeContext';
import { GUTTER } from '../../../utils/theme';

const EXAMPLE_PAISE = 100_000;

/** The head of an invoice, from whatever part of `business` has been filled in. */
export default function InvoicePreview({ business }) {
  const styles = useStyles();
  const { name, address, gstin, fssai, sac, gstPercent = 0 } = business;
  const { gstPaise } = taxIn(EXAMPLE_PAISE, gstPercent);
  return (
    <Card flush testID="preview">
      <Row gap={12} align="flex-start" style={styles.head}>
        <Logo size={40} />
        <Stack gap={2} grow>
          <Text type="title" color={name ? 'ink' : 'soft'}>
            {name ?? 'Your legal name'}
          </Text>
          <Text type="small" color="soft">
            {address ?? 'Your address'}
          </Text>
        </Stack>
      </Row>
      <Stack gap={4} style={styles.numbers}>
        {Object.entries({ GSTIN: gstin, FSSAI: fssai, SAC: sac }).map(([label, number]) => (
          <Row key={label} gap={4} justify="space-between" wrap>
            <Text type="small" color="soft">
              {label}
            </Text>
            <Text type="smallStrong" color={number ? 'ink' : 'warning'}>
              {number ?? 'Needed'}
            </Text>
          </Row>
        ))}
      </Stack>
      <Divider />
      <Text type="small" color="soft" style={styles.numbers}>
        GST in a {rupees(EXAMPLE_PAISE)} pass comes to {rupees(gstPaise)}.
      </Text>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  head: { padding: GUTTER, backgroundColor: colors.saladTint },
  numbers: { paddingHorizontal: GUTTER, paddingVertical: 12 },
}));
