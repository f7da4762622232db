import { holdsPlace } from '#domain/booking/book';
import { scheduleDeliversOn } from '#domain/booking/preview';
import { shortDate } from '#domain/wording';
import Notice from '../../../components/Notice';

/** Says when bowls of `type` already come on `date`, so that nobody doubles a lunch by mistake. */
export default function AlsoComing({ book, world, type, date }) {
  const day = shortDate(date);
  if (scheduleDeliversOn(book, world, type, date)) {
    return <Notice message={`Your schedule also delivers on ${day}. This comes on top.`} />;
  }
  const hasExtra = book.deliveries.some(
    (one) => one.type === type && one.date === date && holdsPlace(one),
  );
  return hasExtra && <Notice message={`You already have an extra on ${day}. This comes on top.`} />;
}
