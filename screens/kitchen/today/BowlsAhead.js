import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumOf } from '#domain/booking/book';
import { bowlsInWords } from '#domain/booking/planWords';
import { BOWL_TYPES } from '#domain/bowls';
import { counted, namedDate, shortDate, weekdayAndDay } from '#domain/wording';
import BarChart from '../../../components/BarChart';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Loaded from '../../../components/Loaded';
import Section from '../../../components/Section';
import Skeleton from '../../../components/Skeleton';
import Stack from '../../../components/Stack';
import { useToday } from '../../../hooks/useNow';
import { useBowlsAhead } from '../../../hooks/usePrep';
import { GUTTER } from '../../../utils/theme';

const COLUMN_WIDTH = 51;

const bowlsOn = (day) => sumOf(BOWL_TYPES, (type) => day[type]);

const barOf = (day) => ({
  key: day.date,
  value: bowlsOn(day),
  segments: BOWL_TYPES.map((type) => ({ color: type, value: day[type] })),
  figure: bowlsOn(day),
  caption: weekdayAndDay(day.date),
  spoken: `${shortDate(day.date)}, ${counted(bowlsOn(day), 'bowl')}`,
});

export default function BowlsAhead() {
  const navigation = useNavigation();
  const today = useToday();
  const ahead = useBowlsAhead(today);
  const [picked, setPicked] = useState(null);

  function renderChart(days) {
    if (!days.some(bowlsOn)) {
      return (
        <ListCard>
          <ListRow
            icon="bar-chart-outline"
            title="No bookings yet"
            detail="Each day's bowls are charted here."
          />
        </ListCard>
      );
    }
    const day = days.find(({ date }) => date === picked) ?? days.find(({ date }) => date > today);
    return (
      <Card flush>
        <View style={styles.plot}>
          <BarChart
            label="Bowls booked each day"
            bars={days.map(barOf)}
            height={104}
            minColumnWidth={COLUMN_WIDTH}
            chosen={day.date}
            onChoose={setPicked}
          />
        </View>
        <Divider />
        <Stack style={styles.day}>
          <ListRow
            title={namedDate(day.date, today)}
            detail={BOWL_TYPES.map((type) => bowlsInWords(day[type], type)).join(' · ')}
            accessibilityHint="Opens that day's prep list"
            onPress={() => navigation.navigate('PrepList', { date: day.date })}
          />
        </Stack>
      </Card>
    );
  }

  return (
    <Section
      title="Next 14 days"
      aside={ahead.data && `${counted(sumOf(ahead.data, bowlsOn), 'bowl')} booked`}
    >
      <Loaded queries={[ahead]} skeleton={<Skeleton height={236} />}>
        {renderChart}
      </Loaded>
    </Section>
  );
}

const styles = StyleSheet.create({
  plot: { paddingHorizontal: 8, paddingVertical: 14 },
  day: { paddingHorizontal: GUTTER },
});
