import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { bowlsInWords } from '#domain/booking/planWords';
import { dishNameOf } from '#domain/bowls';
import { shortDate } from '#domain/wording';
import BowlPicture from '../../../components/BowlPicture';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CardStrip from '../../../components/CardStrip';
import ListRow from '../../../components/ListRow';
import ReportBadge, { REPORT_LOOKS } from '../../../components/ReportBadge';
import ReportThread from '../../../components/ReportThread';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';

export default function ReportCard({ report, onAnswer }) {
  const { userId, firstName, status, delivery } = report;
  const { type, date, slot, qty, dish, riderName } = delivery;
  const navigation = useNavigation();
  const facts = [dishNameOf(delivery), bowlsInWords(qty, type), riderName && `with ${riderName}`];
  const answer = (makeGood) => ({
    compact: true,
    style: styles.answer,
    onPress: () => onAnswer({ report, makeGood }),
  });

  return (
    <Card flush testID="report">
      <CardStrip tone={REPORT_LOOKS[status].tone}>
        <Text type="label">
          {shortDate(date)} · {slot.label}
        </Text>
        <ReportBadge raised status={status} />
      </CardStrip>
      <Stack gap={0} style={styles.body}>
        <ListRow
          leading={<BowlPicture type={type} photoUrl={dish?.photoUrl} size={52} />}
          title={firstName}
          detail={facts.filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('Customer', { customerId: userId })}
        />
        <Stack>
          <ReportThread report={report} forKitchen />
          {status === 'open' && (
            <Row wrap>
              <Button label="Reply" kind="outline" icon="chatbubble-outline" {...answer(false)} />
              <Button label="Make good" kind="soft" icon="gift-outline" {...answer(true)} />
            </Row>
          )}
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 14, paddingBottom: 14 },
  answer: { flexGrow: 1, minWidth: '45%' },
});
