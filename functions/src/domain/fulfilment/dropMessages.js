import { creditFateInWords } from '../booking/words.js';
import { BOWL_NAMES } from '../bowls.js';
import { dateOf, DAY, HOUR, MINUTE } from '../calendar.js';
import { FAIL_REASONS } from './failReasons.js';
import { aboutDelivery } from '../messaging/inbox.js';
import { DELIVERED_TO } from './statusPath.js';
import { shortDate } from '../wording.js';

const FRESH_FOR = { out_for_delivery: 20 * MINUTE, delivered: 2 * HOUR, failed: DAY };

const yours = ({ qty, type }) =>
  qty === 1 ? BOWL_NAMES[type].one : `${qty} ${BOWL_NAMES[type].many}`;

// No rider is named: a message goes into its reader's export, and can outlive the rider's account.
const WORDS = {
  out_for_delivery: (drop) => ({
    title: `Your ${yours(drop)} ${drop.qty === 1 ? 'is' : 'are'} on the way`,
    body: `Your rider has left the kitchen for ${drop.address.line1}.`,
  }),

  delivered: (drop) => ({
    title: `Your ${yours(drop)} ${drop.qty === 1 ? 'has' : 'have'} arrived`,
    body: `${DELIVERED_TO[drop.deliveredTo].told}, ${drop.address.line1}. Enjoy!`,
  }),

  failed(drop) {
    const { told, ours } = FAIL_REASONS[drop.failReason];
    return {
      title: `We couldn't deliver your ${yours(drop)} on ${shortDate(drop.date)}`,
      body: `${told}. ${ours ? "We're sorry, and it costs you no credit" : creditFateInWords(drop)}.`,
    };
  },
};

/** What a customer is told when their delivery has just taken its status, or null. */
export function dropMessageOf(drop, now) {
  const { id, status, date } = drop;
  const isOldNews = status === 'delivered' && date < dateOf(now);
  if (!WORDS[status] || isOldNews) return null;
  return {
    ...WORDS[status](drop),
    ...aboutDelivery(drop),
    key: `${status}_${id}`,
    staleAt: now + FRESH_FOR[status],
  };
}
