import { useState } from 'react';
import { lastDayToPlan } from '#domain/catalog/closedDays';
import Card from '../../../components/Card';
import DatePicker from '../../../components/DatePicker';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SkeletonCards from '../../../components/SkeletonCards';
import { useToday } from '../../../hooks/useNow';
import { useClosedDays } from '../../../hooks/useSlots';
import CloseDaySheet from './CloseDaySheet';
import ClosureRow from './ClosureRow';

export default function ClosedDaysScreen() {
  const today = useToday();
  const query = useClosedDays();
  const [closing, setClosing] = useState(null);
  const coming = query.data?.filter(({ date }) => date >= today);

  return (
    <Screen title="Closed days" subtitle="Pick a day to close the kitchen.">
      <Loaded queries={[query]} skeleton={<SkeletonCards heights={[350, 130]} />}>
        {() => (
          <>
            <Card style={{ padding: 10 }}>
              <DatePicker
                value={closing}
                min={today}
                max={lastDayToPlan(today)}
                whyNot={(date) => coming.some((closure) => closure.date === date) && 'Closed'}
                onChange={setClosing}
              />
            </Card>
            <Section title="Coming closures">
              <ListCard>
                {coming.map((closure) => (
                  <ClosureRow key={closure.date} closure={closure} />
                ))}
                {!coming.length && (
                  <ListRow
                    icon="sunny-outline"
                    tone="good"
                    title="Open every Monday to Saturday"
                    detail="Close festivals early, and nobody books them."
                  />
                )}
              </ListCard>
            </Section>
          </>
        )}
      </Loaded>
      {closing && <CloseDaySheet date={closing} onClose={() => setClosing(null)} />}
    </Screen>
  );
}
