import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isLive } from '#domain/booking/book';
import { getMadeGoodNote } from '#domain/booking/words';
import { counted } from '#domain/wording';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import PassCard from '../../../components/PassCard';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import PassForecast from './PassForecast';

/** All that stands above a pass's statement. */
export default function PassOverview({ pass, deliveries }) {
  const { type, paymentId, entryCount, voidedAt } = pass;
  const navigation = useNavigation();
  const live = isLive(pass, useNow());
  const madeGoodNote = getMadeGoodNote(pass, deliveries);
  const linkTo = (...route) => ({
    compact: true,
    kind: 'outline',
    style: styles.link,
    onPress: () => navigation.navigate(...route),
  });

  return (
    <Stack>
      <PassCard pass={pass} deliveries={deliveries} />
      {madeGoodNote && <Notice icon="gift" message={madeGoodNote} />}
      {live && <PassForecast pass={pass} />}
      <Row wrap>
        {live && (
          <Button label="Schedule" icon="calendar-outline" {...linkTo('Schedule', { type })} />
        )}
        {Boolean(paymentId) && (
          <Button
            label="Invoice"
            icon="document-text-outline"
            {...linkTo('Invoice', { invoiceId: paymentId })}
          />
        )}
        {Boolean(voidedAt) && (
          <Button
            label="Credit note"
            icon="arrow-undo-outline"
            {...linkTo('CreditNote', { creditNoteId: paymentId })}
          />
        )}
      </Row>
      <Row justify="space-between" align="baseline" wrap style={styles.heading}>
        <Text type="title" role="heading" aria-level={2}>
          Credit statement
        </Text>
        <Text type="small" color="soft">
          {counted(entryCount, 'entry', 'entries')}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, minWidth: '48%' },
  heading: { marginVertical: 6 },
});
