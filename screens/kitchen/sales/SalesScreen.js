import { useState } from 'react';
import { firstDayOf, monthAfter, monthBefore, monthOf } from '#domain/billing/sales';
import { monthAndYear } from '#domain/wording';
import CreditNoteLine from '../../../components/CreditNoteLine';
import EmptyState from '../../../components/EmptyState';
import FileButtons from '../../../components/FileButtons';
import IconButton from '../../../components/IconButton';
import ListCard from '../../../components/ListCard';
import Loaded from '../../../components/Loaded';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { useApis } from '../../../context/PlatformContext';
import { useToday } from '../../../hooks/useNow';
import { useSales } from '../../../hooks/useSales';
import { useScreenReaderAlert } from '../../../hooks/useScreenReaderAlert';
import PassesSold from './PassesSold';
import SalesChart from './SalesChart';
import SalesSkeleton from './SalesSkeleton';
import SalesTotals from './SalesTotals';

export default function SalesScreen() {
  const thisMonth = monthOf(useToday());
  const [picked, setPicked] = useState(null);
  const month = picked ?? thisMonth;
  const query = useSales(month);
  const { register } = useApis().sales;
  const name = monthAndYear(firstDayOf(month));
  useScreenReaderAlert(picked && name);
  const hasEntries = query.data?.sold.count > 0 || query.data?.refunded.count > 0;

  const footer = hasEntries && (
    <>
      <Text type="small" color="soft" align="center" maxFontSizeMultiplier={1.4}>
        The accountant&apos;s register, as CSV
      </Text>
      <FileButtons needsConnection getFile={() => register(month)} />
    </>
  );

  return (
    <Screen
      title="Sales"
      subtitle={name}
      aside={
        <Row gap={8}>
          <IconButton
            icon="caret-back"
            color="link"
            label="Previous month"
            onPress={() => setPicked(monthBefore(month))}
          />
          <IconButton
            icon="caret-forward"
            color="link"
            label="Next month"
            disabled={month >= thisMonth}
            onPress={() => setPicked(monthAfter(month))}
          />
        </Row>
      }
      footer={footer}
    >
      <Loaded queries={[query]} skeleton={<SalesSkeleton />}>
        {(sales) =>
          hasEntries ? (
            <>
              <SalesTotals sales={sales} />
              {sales.sold.count > 0 && <SalesChart periods={sales.periods} />}
              {sales.sold.count > 0 && <PassesSold passes={sales.passes} sold={sales.sold} />}
              {sales.refunded.count > 0 && (
                <Section title="Credit notes">
                  <ListCard>
                    {sales.creditNotes.map((note) => (
                      <CreditNoteLine key={note.id} creditNote={note} note={note.buyer.name} />
                    ))}
                  </ListCard>
                </Section>
              )}
            </>
          ) : (
            <EmptyState
              icon="stats-chart-outline"
              title={`No sales in ${name}`}
              message="A month's totals and its register appear with its first invoice."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
