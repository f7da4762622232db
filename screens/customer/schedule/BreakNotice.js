import { pauseOf } from '#domain/booking/book';
import { spanInWords } from '#domain/booking/scheduleWords';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useToday } from '../../../hooks/useNow';
import { useReportToast } from '../../../hooks/useReportToast';
import { useResumeSchedule } from '../../../hooks/useSchedules';

/** Says that a schedule is stopped, or has a pause that can be ended. */
export default function BreakNotice({ schedule }) {
  const today = useToday();
  const pause = pauseOf(schedule, today);
  const resume = useResumeSchedule();
  const showReport = useReportToast();
  const onDone = (report) => showReport({ ...report, message: `Resumed: ${report.message}` });

  if (!schedule.active) {
    return (
      <Notice icon="stop-circle" message="This schedule is stopped. Save it to start again." />
    );
  }
  if (!pause) return null;
  return (
    <Notice
      tone="warning"
      icon="pause-circle"
      title={`Paused ${spanInWords(pause)}`}
      message="It carries on by itself afterwards."
    >
      <Button
        compact
        needsConnection
        kind="outline"
        icon="play"
        label={pause.from > today ? 'Cancel pause' : 'Resume now'}
        busy={resume.pending}
        onPress={() => resume.run(schedule.type, { onDone })}
      />
    </Notice>
  );
}
