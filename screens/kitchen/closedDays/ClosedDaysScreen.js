import { useState } from 'react';
import { View } from 'react-native';
import { lastDayToPlan } from '#domain/catalog/closedDays';
import Card from '../../../components/Card';
import DatePicker from '../../../components/DatePicker';
import ListCard from '../../../components/ListCard';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import { useToday } from '../../../hooks/useNow';
import { useClosedDays } from '../../../hooks/useSlots';
import CloseDaySheet from './CloseDaySheet';
import ClosedDaysSkeleton from './ClosedDaysSkeleton';
import ClosureRow from './ClosureRow';
import NextClosure from './NextClosure';

export default function ClosedDaysScreen() {
  const today = useToday();
  const query = useClosedDays();
  const [closing, setClosing] = useState(null);
  const coming = query.data?.filter(({ date }) => date >= today);

  return (
    <Screen title="Closed days" subtitle="Pick a day to close the kitchen">
      <Loaded queries={[query]} skeleton={<ClosedDaysSkeleton />}>
        {() => (
          <>
            <Card flush>
              <NextClosure closure={coming[0]} today={today} />
              <View style={{ padding: 10 }}>
                <DatePicker
                  value={closing}
                  min={today}
                  max={lastDayToPlan(today)}
                  whyNot={(date) => coming.some((closure) => closure.date === date) && 'Closed'}
                  onChange={setClosing}
                />
              </View>
            </Card>
            {coming.length > 0 && (
              <Section title="Coming closures">
                <ListCard>
                  {coming.map((closure) => (
                    <ClosureRow key={closure.date} closure={closure} />
                  ))}
                </ListCard>
              </Section>
            )}
          </>
        )}
      </Loaded>
      {closing && <CloseDaySheet date={closing} onClose={() => setClosing(null)} />}
    </Screen>
  );
}
