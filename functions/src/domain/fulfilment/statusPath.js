// How a delivery moves from the kitchen to the desk: forward only, a step at a time.
import * as v from 'valibot';
import { dateOf, instantOf } from '../calendar.js';
import { FAIL_REASONS } from './failReasons.js';
import { isUnfinished, STATUS_NAMES, UNFINISHED } from '../statuses.js';
import { deadline, firstNameOf } from '../wording.js';

export const PATH = [...UNFINISHED, 'delivered'];
const ENDINGS = ['delivered', 'failed'];

/** Where a bowl can be left: its `label` for staff, and what the customer is `told`. */
export const DELIVERED_TO = {
  desk: { label: 'Desk or door', told: 'Handed over' },
  reception: { label: 'Reception', told: 'Left at reception' },
  security: { label: 'Security', told: 'Left with security' },
};

export const deliveredTo = v.picklist(Object.keys(DELIVERED_TO), 'Choose where it was left');
export const failReason = v.picklist(Object.keys(FAIL_REASONS), 'Choose why it failed');

/** The key of `statusTimes` that says when a delivery reached `status`. */
export const timeFieldOf = (status) => (status === 'out_for_delivery' ? 'outAt' : `${status}At`);

export const nextStatusOf = ({ status }) => PATH[PATH.indexOf(status) + 1];

/** Its slot is over and it has not ended. */
export const isLate = (delivery, now) =>
  isUnfinished(delivery) && now >= instantOf(delivery.date, delivery.slot.end);

/** Its day is over and it never ended. The kitchen may end it from wherever it stands. */
export const isOverdue = (delivery, now) => isUnfinished(delivery) && delivery.date < dateOf(now);

const problem = (reason, message) => ({ reason, message });

/** Says where a delivery already stands: "Already packed". */
export const alreadyMoved = ({ status }) =>
  problem(
    'moved-on',
    `Already ${status === 'failed' ? 'marked ' : ''}${STATUS_NAMES[status].toLowerCase()}`,
  );

/** Why a delivery can't take the status `to` now, as `{ reason, message }`, or null. */
export function moveProblem(delivery, to, now) {
  const ends = ENDINGS.includes(to);
  const steps = PATH.indexOf(ends ? 'delivered' : to) - PATH.indexOf(delivery.status);
  if (!isUnfinished(delivery) || steps < 1) return alreadyMoved(delivery);
  if (isOverdue(delivery, now)) return ends ? null : problem('overdue', 'Its day has passed');
  if (now < delivery.cutoffAt) {
    return problem('too-early', `The customer can skip until ${deadline(delivery.cutoffAt, now)}`);
  }
  if (steps > 1) {
    return problem('not-ready', `Still ${STATUS_NAMES[delivery.status].toLowerCase()}`);
  }
  return to === 'out_for_delivery' && !delivery.riderId
    ? problem('no-rider', 'Needs a rider')
    : null;
}

/** The fields that a move changes. */
export const moveFields = (delivery, move, now) => ({
  status: move.to,
  statusTimes: { ...delivery.statusTimes, [timeFieldOf(move.to)]: now },
  updatedAt: now,
  ...(move.to === 'delivered' && { deliveredTo: move.deliveredTo ?? 'desk' }),
  ...(move.to === 'failed' && { failReason: move.failReason }),
});

export const riderFields = ({ id, name }) => ({ riderId: id, riderName: firstNameOf(name) });
