import { useNavigation } from '@react-navigation/native';
import { menuGapsOf } from '#domain/menuGaps';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Loaded from '../../../components/Loaded';
import Notice from '../../../components/Notice';
import Section from '../../../components/Section';
import Skeleton from '../../../components/Skeleton';
import { useMenuDays, useMenuItems } from '../../../hooks/useMenu';
import { useToday } from '../../../hooks/useNow';
import { useBowlsAhead, useOverdueOrders } from '../../../hooks/usePrep';
import { useOpenReports } from '../../../hooks/useReports';
import { usePaymentReviews } from '../../../hooks/useSales';
import { concernsOf } from './concerns';

export default function Attention({ orders }) {
  const navigation = useNavigation();
  const today = useToday();
  const queries = [
    useOverdueOrders(),
    useOpenReports(),
    usePaymentReviews(),
    useBowlsAhead(),
    useMenuDays(),
    useMenuItems(),
  ];

  function renderConcerns(overdue, reports, payments, ahead, menuDays, items) {
    const menuGaps = menuGapsOf(ahead, { menuDays, items });
    const concerns = concernsOf({ orders, overdue, menuGaps, reports, payments }, today);
    if (!concerns.length) return <Notice tone="good" message="Nothing needs your attention." />;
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
