import { useMemo } from 'react';
import { scheduleOf } from '#domain/booking/book';
import { hasFreePlaceThisWeek, previewPurchase } from '#domain/booking/preview';
import { forecastInWords } from '#domain/booking/words';
import { counted, listed, weekdayAndDay } from '#domain/wording';
import Notice from '../../../components/Notice';

const days = (dates) => listed(dates.map(weekdayAndDay));

function bookingNotices(book, world, product) {
  const outcome = scheduleOf(book, product.type)?.active && previewPurchase(book, world, product);
  if (!outcome || outcome.refusal) {
    return [{ icon: 'calendar', message: "You'll pick your days and time after paying." }];
  }
  const { bookedDates, toppedUpDates, warnings, forecast } = outcome;
  const sentences = (...parts) => parts.filter(Boolean).join(' ');
  const pace = forecastInWords(forecast);
  const booking = {
    tone: 'good',
    icon: 'calendar',
    title: bookedDates.length
      ? `Paying books ${counted(bookedDates.length, 'delivery', 'deliveries')}`
      : 'Your schedule carries on',
    message: sentences(
      bookedDates.length ? `${days(bookedDates)}.` : 'Nothing new is booked today.',
      toppedUpDates.length && `It tops up the bowls on ${days(toppedUpDates)}.`,
      !forecast.lapsing && pace,
    ),
  };
  return [
    booking,
    warnings.length && { tone: 'warning', message: sentences(...warnings) },
    forecast.lapsing && {
      tone: 'warning',
      icon: 'hourglass',
      title: pace,
      message: 'You can add days or bowls after paying, or choose another pass.',
    },
  ].filter(Boolean);
}

/** What paying for `product` will book, and anything that should give the customer pause. */
export default function BookingOutlook({ book, world, product }) {
  const notices = useMemo(() => bookingNotices(book, world, product), [book, world, product]);
  return (
    <>
      {!hasFreePlaceThisWeek(world) && (
        <Notice
          tone="warning"
          title="No free place in the coming week"
          message="Your pass starts today, but its first bowl may have to wait."
        />
      )}
      {notices.map((notice) => (
        <Notice key={notice.message} {...notice} />
      ))}
    </>
  );
}
