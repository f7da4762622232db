import { useNavigation } from '@react-navigation/native';
import { dateOf } from '#domain/calendar';
import { dayAndMonth, rupees } from '#domain/wording';
import AmountRow from './AmountRow';

export default function CreditNoteLine({ creditNote, note }) {
  const { id, item, number, totalPaise, issuedAt } = creditNote;
  const navigation = useNavigation();
  return (
    <AmountRow
      icon="arrow-undo-outline"
      tone="warning"
      title={`${item.name} refund`}
      detail={number}
      amount={rupees(-totalPaise)}
      caption={dayAndMonth(dateOf(issuedAt))}
      note={note}
      onPress={() => navigation.navigate('CreditNote', { creditNoteId: id })}
    />
  );
}
