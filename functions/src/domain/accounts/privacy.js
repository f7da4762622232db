import { isForfeited, isLive, lastDateOf, sumOf } from '../booking/book.js';
import { closeBook } from '../booking/upkeep.js';
import { DAY } from '../calendar.js';
import { form, requestId } from '../fields.js';

export const EXPORT_DAYS = 7;
export const EXPORTS_A_DAY = 3;
export const KEEP_DAYS = 28;

export const exportInput = form({ requestId });

/** The last instant at which someone who asked to be deleted can still keep their account. */
export const keepUntil = (requestedAt) => requestedAt + KEEP_DAYS * DAY;

export const canKeep = ({ deletionRequestedAt, removalStartedAt }, now) =>
  !removalStartedAt && now <= keepUntil(deletionRequestedAt);

/** What leaving costs: the deliveries `cancelled`, those of them `tooLate`, and the `credits` left. */
export function lossOf(book, now) {
  const closed = closeBook(book, { now });
  const { cancelledIds } = closed.report;
  const cancelled = closed.book.deliveries.filter(({ id }) => cancelledIds.includes(id));
  const passes = closed.book.passes
    .filter((pass) => isLive(pass, now) && pass.creditsLeft > 0)
    .sort((a, b) => b.creditsLeft - a.creditsLeft)
    .map((pass) => ({
      id: pass.id,
      type: pass.type,
      name: pass.name,
      credits: pass.creditsLeft,
      lastDate: lastDateOf(pass),
    }));
  return {
    passes,
    credits: sumOf(passes, ({ credits }) => credits),
    cancelled: cancelled.length,
    tooLate: cancelled.filter(isForfeited).length,
  };
}
