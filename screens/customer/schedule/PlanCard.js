import { forecastOf } from '#domain/booking/forecast';
import { unbookedInWords } from '#domain/booking/planWords';
import { standingOf } from '#domain/booking/scheduleChanges';
import { returnInWords } from '#domain/booking/scheduleWords';
import { counted, shortDate } from '#domain/wording';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Forecast from '../../../components/Forecast';
import IconLine from '../../../components/IconLine';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import { useReportToast } from '../../../hooks/useReportToast';
import { useSaveSchedule } from '../../../hooks/useSchedules';
import PlanDates from './PlanDates';

const bookNowLabel = (dates) =>
  `Book ${dates.length > 1 ? counted(dates.length, 'more day') : shortDate(dates[0])} now`;

/** What saving `settings` would book or, once they are saved, what is booked. */
export default function PlanCard({ book, world, settings, outcome, isSaved, buyPass, onFix }) {
  const topUp = useSaveSchedule();
  const showReport = useReportToast();
  const { type, days } = settings;
  if (!days.length) {
    return <Notice icon="calendar" message="Pick your days to see what gets booked." />;
  }
  if (!settings.addressId) {
    return <Notice icon="location" message="Add an address to see what gets booked." />;
  }
  if (outcome.refusal) return <Notice tone="warning" message={outcome.refusal.message} />;

  const { report } = outcome;
  const shown = isSaved ? { book, world } : outcome;
  const { upcoming, creditsLeft, message } = standingOf(shown.book, world.now, type);
  const warnings = isSaved ? unbookedInWords(report.unbooked) : report.warnings;
  const { lapsing } = forecastOf(shown.book, shown.world, type);
  const waiting = isSaved ? report.bookedDates : [];

  return (
    <Card tone={lapsing ? null : type} testID="plan">
      <Text type="heading" aria-live="polite">
        {message}
      </Text>
      <PlanDates type={type} upcoming={upcoming} unbooked={report.unbooked} />
      {!isSaved && report.cancelledDates.length > 0 && (
        <IconLine
          icon="arrow-undo-circle"
          color="link"
          text={`${returnInWords(book, type, report)}.`}
        />
      )}
      {warnings.map((warning) => (
        <IconLine key={warning} icon="alert-circle" color="warning" text={warning} />
      ))}
      <Forecast
        book={shown.book}
        world={shown.world}
        type={type}
        onFix={isSaved ? undefined : onFix}
      />
      {waiting.length > 0 && (
        <Button
          compact
          needsConnection
          kind="outline"
          label={bookNowLabel(waiting)}
          busy={topUp.pending}
          onPress={() => topUp.run(settings, { onDone: showReport })}
        />
      )}
      {creditsLeft === 0 && <Button compact kind="outline" icon="ticket-outline" {...buyPass} />}
    </Card>
  );
}
