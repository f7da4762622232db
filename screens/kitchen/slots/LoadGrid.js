import { DELIVERY_WEEKDAYS, weekdayOf } from '#domain/calendar';
import { weekdayShort } from '#domain/wording';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import DayLoad from './DayLoad';

const WEEK = DELIVERY_WEEKDAYS.length;

/** Two weeks of `loads`, one over the other. */
export default function LoadGrid({ loads, capacity }) {
  const weeks = [loads.slice(0, WEEK), loads.slice(WEEK)];
  return (
    <Stack gap={4}>
      <Row gap={4} aria-hidden>
        {weeks[0].map(({ date }) => (
          <Text key={date} type="tag" color="soft" align="center" maxFontSizeMultiplier={1.4} grow>
            {weekdayShort(weekdayOf(date))}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0].date} gap={4} align="stretch">
          {week.map((load) => (
            <DayLoad key={load.date} capacity={capacity} {...load} />
          ))}
        </Row>
      ))}
    </Stack>
  );
}
