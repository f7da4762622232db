import { useNavigation } from '@react-navigation/native';
import { creditsOf } from '#domain/booking/book';
import AmountRow from '../../../components/AmountRow';
import { useNow } from '../../../hooks/useNow';
import { validityInWords } from '../../../utils/passWords';

export default function EndedPassLine({ record: pass }) {
  const navigation = useNavigation();
  const now = useNow();
  const { used, lapsed } = creditsOf(pass, [], now);
  return (
    <AmountRow
      icon={pass.isMakeGood ? 'gift-outline' : 'ticket-outline'}
      tone={pass.type}
      title={pass.name}
      detail={validityInWords(pass, now)}
      amount={`${used} used`}
      caption={lapsed ? `${lapsed} lapsed` : `of ${pass.creditsTotal}`}
      captionColor={lapsed ? 'warning' : 'soft'}
      onPress={() => navigation.navigate('Pass', { passId: pass.id })}
    />
  );
}
