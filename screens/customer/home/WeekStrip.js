import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { dateOf } from '#domain/calendar';
import { eatenInWeek, grams } from '#domain/menu/nutrition';
import { getHomeWeek } from '#domain/booking/week';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import DaySheet from './DaySheet';
import DayTile from './DayTile';
import SmallLink from './SmallLink';

export default function WeekStrip({ book, world, nextDate }) {
  const { navigate } = useNavigation();
  const [openDate, setOpenDate] = useState(null);
  const today = dateOf(world.now);
  const days = getHomeWeek(book, world);
  const openDay = days.find(({ date, deliveries }) => deliveries && date === openDate);
  const { proteinG } = eatenInWeek(book.deliveries, today);

  function track({ id }) {
    setOpenDate(null);
    navigate('Order', { deliveryId: id });
  }

  function open({ kind, date, type, deliveries }) {
    if (kind === 'free') navigate('AddExtra', { date });
    else if (kind === 'paused') navigate('Schedule', { type });
    else if (deliveries.length > 1) setOpenDate(date);
    else track(deliveries[0]);
  }

  return (
    <Section
      title={days[0].date > today ? 'The week ahead' : 'This week'}
      aside={
        <SmallLink
          label={proteinG ? `${grams(proteinG)} protein so far` : 'Your nutrition'}
          onPress={() => navigate('Nutrition')}
        />
      }
    >
      <Row gap={0} align="stretch" justify="space-between" wrap style={{ rowGap: 6 }}>
        {days.map((day) => (
          <DayTile
            key={day.date}
            day={day}
            isToday={day.date === today}
            isNext={day.date === nextDate}
            onPress={() => open(day)}
          />
        ))}
      </Row>
      {openDay && <DaySheet day={openDay} onChoose={track} onClose={() => setOpenDate(null)} />}
    </Section>
  );
}
