import { useNavigation } from '@react-navigation/native';
import { dateOf } from '#domain/calendar';
import { menuGapsOf } from '#domain/menu/menuGaps';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Loaded from '../../../components/Loaded';
import Notice from '../../../components/Notice';
import Section from '../../../components/Section';
import Skeleton from '../../../components/Skeleton';
import { useMenuDays, useMenuItems } from '../../../hooks/useMenu';
import { useNow } from '../../../hooks/useNow';
import { useBowlsAhead, useOverdueOrders } from '../../../hooks/usePrep';
import { useOpenReports } from '../../../hooks/useReports';
import { usePaymentReviews } from '../../../hooks/useSales';
import { concernsOf } from './concerns';

export default function Attention({ orders, isSetupIncomplete }) {
  const navigation = useNavigation();
  const now = useNow();
  // A slow count must not hold back the lines about today.
  const ahead = useBowlsAhead(dateOf(now)).data;
  const queries = [
    useOverdueOrders(),
    useOpenReports(),
    usePaymentReviews(),
    useMenuDays(),
    useMenuItems(),
  ];

  function renderConcerns(overdue, reports, payments, menuDays, items) {
    const menuGaps = menuGapsOf(ahead ?? [], { menuDays, items });
    const concerns = concernsOf({ orders, overdue, menuGaps, reports, payments }, now);
    if (!concerns.length) {
      return (
        ahead &&
        !isSetupIncomplete && <Notice tone="good" message="Nothing needs your attention." />
      );
    }
    return (
      <Section title="Needs attention">
        <ListCard>
          {concerns.map(({ route, ...row }) => (
            <ListRow
              key={row.icon + row.detail}
              tone="warning"
              onPress={() => navigation.navigate(...route)}
              {...row}
            />
          ))}
        </ListCard>
      </Section>
    );
  }

  return (
    <Loaded queries={queries} skeleton={<Skeleton height={42} />}>
      {renderConcerns}
    </Loaded>
  );
}
