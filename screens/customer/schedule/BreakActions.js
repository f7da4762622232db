import { useState } from 'react';
import { pauseOf } from '#domain/booking/book';
import { forecastOf } from '#domain/booking/forecast';
import { preview } from '#domain/booking/preview';
import { stopSchedule } from '#domain/booking/scheduleChanges';
import { returnInWords } from '#domain/booking/scheduleWords';
import { dateOf } from '#domain/calendar';
import { counted, shortDate } from '#domain/wording';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import { useConfirm } from '../../../context/OverlayContext';
import { useReportToast } from '../../../hooks/useReportToast';
import { useStopSchedule } from '../../../hooks/useSchedules';
import PauseSheet from './PauseSheet';

const BUTTON = { grow: true, compact: true, needsConnection: true, kind: 'outline' };

/** Pause and Stop, each saying first what it would do. */
export default function BreakActions({ book, world, schedule }) {
  const { type } = schedule;
  const pause = pauseOf(schedule, dateOf(world.now));
  const [pausing, setPausing] = useState(false);
  const stop = useStopSchedule();
  const confirm = useConfirm();
  const showReport = useReportToast();

  async function askToStop() {
    const after = preview(stopSchedule, book, world, { type });
    const { lapsing, lapsesOn } = forecastOf(after.book, after.world, type);
    const lapse = lapsing
      ? ` Then ${counted(lapsing, 'meal')} would lapse by ${shortDate(lapsesOn)}.`
      : '';
    const agreed = await confirm({
      danger: true,
      icon: 'stop',
      title: `Stop your ${type} schedule?`,
      message: `${returnInWords(book, type, after.report)}.${lapse}`,
      yes: 'Stop schedule',
      no: 'Keep it running',
    });
    if (agreed) stop.run(type, { onDone: showReport });
  }

  return (
    <Row align="stretch">
      <Button
        {...BUTTON}
        icon="pause"
        label={pause ? 'Edit pause' : 'Pause'}
        onPress={() => setPausing(true)}
      />
      <Button {...BUTTON} icon="stop" label="Stop" busy={stop.pending} onPress={askToStop} />
      {pausing && (
        <PauseSheet {...{ book, world, type, pause }} onClose={() => setPausing(false)} />
      )}
    </Row>
  );
}
