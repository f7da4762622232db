import { useState } from 'react';
import { dateOf } from '#domain/calendar';
import { namedDate } from '#domain/wording';
import EmptyState from '../../../components/EmptyState';
import { groupedList } from '../../../components/groupedList';
import ListScreen from '../../../components/ListScreen';
import SkeletonBanner from '../../../components/SkeletonBanner';
import SkeletonGrid from '../../../components/SkeletonGrid';
import SkeletonList from '../../../components/SkeletonList';
import StatementLine from '../../../components/StatementLine';
import VoidSheet from '../../../components/VoidSheet';
import { useCustomer, useCustomerStatement } from '../../../hooks/useCustomers';
import { useToday } from '../../../hooks/useNow';
import ExtendSheet from './ExtendSheet';
import PassDesk from './PassDesk';

export default function CustomerPassScreen({ route }) {
  const { customerId, passId } = route.params;
  const customer = useCustomer(customerId);
  const statement = useCustomerStatement(passId);
  const today = useToday();
  const [sheet, setSheet] = useState(null);

  const { contact, passes, unfinished } = customer.data ?? {};
  const pass = passes?.find(({ id }) => id === passId);
  const dayOf = ({ at }) => namedDate(dateOf(at), today, ' · ');
  const sheetProps = { pass, contact, onClose: () => setSheet(null) };
  return (
    <>
      <ListScreen
        title="Pass"
        subtitle={contact?.name}
        queries={[customer, statement]}
        skeleton={
          <>
            {!pass && (
              <SkeletonBanner height={108}>
                <SkeletonGrid columnCount={3} cellHeight={70} />
              </SkeletonBanner>
            )}
            <SkeletonList rowCount={4} />
          </>
        }
        empty={
          <EmptyState
            icon="search-outline"
            title="We can't find that pass"
            message="It isn't one of this customer's."
          />
        }
        list={{
          ...groupedList(pass ? statement : {}, dayOf, StatementLine),
          ListHeaderComponent: pass && (
            <PassDesk
              pass={pass}
              deliveries={unfinished}
              onExtend={() => setSheet('extend')}
              onVoid={() => setSheet('void')}
            />
          ),
        }}
      />
      {sheet === 'extend' && <ExtendSheet {...sheetProps} />}
      {sheet === 'void' && <VoidSheet {...sheetProps} deliveries={unfinished} />}
    </>
  );
}
