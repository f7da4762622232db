import { dateOf } from '#domain/calendar';
import { namedDate } from '#domain/wording';
import { groupedList } from '../../../components/groupedList';
import ListScreen from '../../../components/ListScreen';
import NotInWallet, { isDenied } from '../../../components/NotInWallet';
import SkeletonCards from '../../../components/SkeletonCards';
import StatementLine from '../../../components/StatementLine';
import { useCurrentDeliveries } from '../../../hooks/useDeliveries';
import { useStatement } from '../../../hooks/useLedger';
import { useToday } from '../../../hooks/useNow';
import { usePass } from '../../../hooks/usePasses';
import { originInWords } from '../../../utils/passWords';
import PassCardSkeleton from './PassCardSkeleton';
import PassOverview from './PassOverview';
import RenewButton from './RenewButton';

const TITLE = 'Your pass';

export default function PassScreen({ navigation, route }) {
  const record = usePass(route.params.passId);
  const statement = useStatement(route.params.passId);
  const deliveries = useCurrentDeliveries();
  const today = useToday();
  if (isDenied(record)) return <NotInWallet title={TITLE} what="pass" />;

  const pass = deliveries.data && record.data;
  const dayOf = ({ at }) => namedDate(dateOf(at), today, ' · ');
  const onOpenDelivery = (deliveryId) => navigation.navigate('Order', { deliveryId });
  return (
    <ListScreen
      title={TITLE}
      subtitle={pass && originInWords(pass)}
      footer={pass && !pass.isMakeGood && <RenewButton pass={pass} />}
      queries={[record, deliveries, statement]}
      skeleton={
        <>
          {!pass && <PassCardSkeleton />}
          <SkeletonCards heights={[76, 228]} />
        </>
      }
      list={{
        ...groupedList(pass ? statement : {}, dayOf, StatementLine, { onOpenDelivery }),
        ListHeaderComponent: pass && <PassOverview pass={pass} deliveries={deliveries.data} />,
      }}
    />
  );
}
