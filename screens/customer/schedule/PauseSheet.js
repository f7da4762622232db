import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { forecastOf } from '#domain/booking/forecast';
import { preview } from '#domain/booking/preview';
import { pauseSchedule } from '#domain/booking/scheduleChanges';
import {
  getPauseScopeWarning,
  pauseNotesInWords,
  returnInWords,
  spanInWords,
} from '#domain/booking/scheduleWords';
import { dateProblem } from '#domain/booking/suggestions';
import { forecastInWords } from '#domain/booking/words';
import { BOWL_NAMES } from '#domain/bowls';
import { dateOf } from '#domain/calendar';
import Button from '../../../components/Button';
import DatePicker from '../../../components/DatePicker';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import Stack from '../../../components/Stack';
import { useReportToast } from '../../../hooks/useReportToast';
import { usePauseSchedule } from '../../../hooks/useSchedules';

const HOW_IT_WORKS = 'Credits booked for those days come back. Your pass keeps its end date.';

/** Picks the days of a pause with two taps, in either order. It replaces `pause`, if there is one. */
export default function PauseSheet({ book, world, type, pause, onClose }) {
  const [ends, setEnds] = useState(pause ? [pause.from, pause.to] : []);
  const pausing = usePauseSchedule();
  const showReport = useReportToast();
  const span = { type, from: ends[0], to: ends.at(-1) };
  const after = ends.length ? preview(pauseSchedule, book, world, span) : {};
  const forecast = after.book && forecastOf(after.book, after.world, type);
  const outlook = forecast && forecastInWords(forecast);
  const scopeWarning = getPauseScopeWarning(book, type);

  const save = () =>
    pausing.run(span, {
      onDone(report) {
        showReport(report);
        onClose();
      },
    });

  const footer = (
    <Button
      needsConnection
      label={ends.length ? `Pause ${spanInWords(span)}` : 'Pause'}
      busy={pausing.pending}
      disabled={!after.report}
      onPress={save}
    />
  );

  return (
    <Sheet
      title={`Pause ${BOWL_NAMES[type].many}`}
      subtitle={
        ends.length === 1 ? 'Now tap your last day away' : 'Tap your first day away, then your last'
      }
      footer={footer}
      onClose={onClose}
    >
      {scopeWarning && <Notice tone="warning" message={scopeWarning} />}
      <DatePicker
        min={dateOf(world.now)}
        whyNot={(date) => dateProblem(world, date) === 'closed' && 'Closed'}
        rangeFrom={span.from}
        value={span.to}
        onChange={(date) => setEnds(ends.length === 1 ? [ends[0], date].sort() : [date])}
      />
      <Stack gap={8} style={styles.effects}>
        {after.refusal && <Notice tone="warning" message={after.refusal.message} />}
        {forecast?.lapsing > 0 && <Notice tone="warning" icon="hourglass" message={outlook} />}
        <Notice
          icon="arrow-undo-circle"
          title={after.report ? returnInWords(book, type, after.report) : 'Away for a while?'}
          message={after.report ? pauseNotesInWords(after.report) : HOW_IT_WORKS}
        />
        {outlook && !forecast.lapsing && <Notice tone="good" message={outlook} />}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A sheet grows upwards, which would move the calendar between the two taps.
  effects: { minHeight: 150 },
});
