// What a customer says of a delivery: a rating, or a problem for the kitchen to answer.
import * as v from 'valibot';
import { holdsPlace } from '../booking/book.js';
import { addDays, dateOf } from '../calendar.js';
import { form, id, line, optional, wholeNumber } from '../fields.js';
import { isUnfinished } from '../statuses.js';
import { isLate } from '../fulfilment/statusPath.js';

export const REPORT_DAYS = 2;

export const STAR_NAMES = ['Poor', 'Not great', 'Fine', 'Good', 'Loved it'];

export const REPORT_TOPICS = {
  missing: 'It never came',
  late: 'It came late',
  wrong: 'Wrong or missing bowl',
  damaged: 'Spilt or damaged',
  stale: 'Not fresh',
  other: 'Something else',
};

export const canRate = ({ status }) => status === 'delivered';

/** A drop that nobody ended counts too once its slot is over, since its bowl may never have come. */
export const wasDue = (delivery, now) =>
  holdsPlace(delivery) && (!isUnfinished(delivery) || isLate(delivery, now));

export const lastDayToReport = ({ date }) => addDays(date, REPORT_DAYS);

export const canReport = (delivery, now) =>
  wasDue(delivery, now) && dateOf(now) <= lastDayToReport(delivery);

export const deliveryId = id('Choose a delivery');

export const ratingInput = form({
  deliveryId,
  stars: wholeNumber(1, STAR_NAMES.length, 'Choose from 1 to 5 stars'),
});

export const reportInput = v.pipe(
  form({
    deliveryId,
    topic: v.picklist(Object.keys(REPORT_TOPICS), 'Choose what went wrong'),
    details: optional(line('the details', 500)),
  }),
  v.forward(
    v.check(({ topic, details }) => topic !== 'other' || Boolean(details), 'Tell us what happened'),
    ['details'],
  ),
);

export const answerInput = v.pipe(
  form({
    deliveryId,
    makeGood: v.boolean('Choose whether to make it good'),
    reply: optional(line('the reply', 300)),
  }),
  v.forward(
    v.check(({ makeGood, reply }) => makeGood || Boolean(reply), 'Write a reply'),
    ['reply'],
  ),
);
