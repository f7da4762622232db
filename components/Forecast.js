import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo } from 'react';
import { forecastOf } from '#domain/booking/forecast';
import { smallestFix } from '#domain/booking/preview';
import { canBookBy } from '#domain/booking/suggestions';
import { forecastInWords } from '#domain/booking/words';
import { counted } from '#domain/wording';
import { useReportToast } from '../hooks/useReportToast';
import { useSaveSchedule } from '../hooks/useSchedules';
import Button from './Button';
import IconLine from './IconLine';
import Notice from './Notice';

const promiseOf = ({ lapsing }) =>
  lapsing ? `This saves all but ${counted(lapsing, 'meal')}:` : 'One change saves every meal:';

/**
 * When the last bowl of `type` (or of `passId`) comes, or what would lapse and the smallest fix.
 * The fix is saved at a tap, unless `onFix(settings)` takes it. With none, an extra is offered.
 */
export default function Forecast({ book, world, type, passId, onFix }) {
  const navigation = useNavigation();
  const save = useSaveSchedule();
  const showReport = useReportToast();
  // Finding the fix tries many schedules, which must not hold up a tap on a day.
  const asked = useDeferredValue(useMemo(() => [book, world, type], [book, world, type]));
  const forecast = useMemo(() => forecastOf(...asked, passId), [asked, passId]);
  const fix = useMemo(() => smallestFix(...asked), [asked]);
  const words = forecastInWords(forecast);

  if (!words) return null;
  if (!forecast.lapsing) return <IconLine icon="checkmark-circle" color="salad" text={words} />;
  const apply = onFix ?? ((settings) => save.run(settings, { onDone: showReport }));
  return (
    <Notice tone="warning" icon="hourglass" title={words} message={fix && promiseOf(fix)}>
      {fix ? (
        <Button
          compact
          kind="outline"
          icon="sparkles"
          label={fix.label}
          busy={save.pending}
          needsConnection={!onFix}
          onPress={() => apply(fix.settings)}
        />
      ) : (
        canBookBy(world, forecast.lapsesOn) && (
          <Button
            compact
            kind="outline"
            icon="add"
            label="Add an extra delivery"
            onPress={() => navigation.navigate('AddExtra', { type })}
          />
        )
      )}
    </Notice>
  );
}
