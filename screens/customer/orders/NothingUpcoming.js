import { useNavigation } from '@react-navigation/native';
import { isLive } from '#domain/booking/book';
import EmptyState from '../../../components/EmptyState';
import { useNow } from '../../../hooks/useNow';
import { useCurrentPasses } from '../../../hooks/usePasses';

export default function NothingUpcoming() {
  const { navigate } = useNavigation();
  const now = useNow();
  const pass = useCurrentPasses().data?.find((one) => isLive(one, now) && one.creditsLeft > 0);
  return (
    <EmptyState
      icon="calendar-outline"
      title="Nothing on its way"
      message={`${pass ? 'Pick' : 'Buy a pass, pick'} your days, and your bowls will line up here.`}
      action={
        pass
          ? { label: 'Open schedule', onPress: () => navigate('Schedule', { type: pass.type }) }
          : { label: 'Buy pass', onPress: () => navigate('BuyPass') }
      }
    />
  );
}
