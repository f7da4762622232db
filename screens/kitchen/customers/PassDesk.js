import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { dateOf } from '#domain/calendar';
import { counted, fullDate, rupees } from '#domain/wording';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import PassCard from '../../../components/PassCard';
import Section from '../../../components/Section';
import Stack from '../../../components/Stack';

/** A pass, and what the kitchen can do about it. It stands above the statement. */
export default function PassDesk({ pass, deliveries, onExtend, onVoid }) {
  const { paymentId, paidPaise, purchasedAt, voidedAt, creditsLapsed } = pass;
  const navigation = useNavigation();
  const paid = `Paid ${rupees(paidPaise)} on ${fullDate(dateOf(purchasedAt))}`;

  return (
    <Stack style={styles.desk}>
      <PassCard pass={pass} deliveries={deliveries} />
      {voidedAt ? (
        <ListCard>
          <ListRow
            icon="document-text-outline"
            title="Credit note"
            detail={paid}
            onPress={() => navigation.navigate('CreditNote', { creditNoteId: paymentId })}
          />
        </ListCard>
      ) : (
        <ListCard>
          <ListRow
            icon="calendar-outline"
            title="Extend"
            detail={
              creditsLapsed
                ? `Brings back ${counted(creditsLapsed, 'lapsed credit')}`
                : 'Give it a later last day'
            }
            onPress={onExtend}
          />
          {Boolean(paymentId) && (
            <ListRow
              icon="arrow-undo-outline"
              tone="danger"
              title="Void and refund"
              detail={paid}
              onPress={onVoid}
            />
          )}
        </ListCard>
      )}
      <Section title="Credit statement" aside="As the customer reads it" />
    </Stack>
  );
}

const styles = StyleSheet.create({
  desk: { marginBottom: 8 },
});
