import { BOWL_TYPES } from '../bowls.js';
import { creditsIn, heldFrom, inDateOrder } from './book.js';
import { canRedraw, fullPurse } from './purse.js';

/** The only way that a balance changes: by a line that says why. */
export function post(draft, now, { pass, delta, reason, cause = null, delivery = null }) {
  pass.creditsLeft += delta;
  pass.entryCount += 1;
  draft.entries.push({
    id: `${pass.id}_${pass.entryCount}`,
    userId: draft.userId,
    passId: pass.id,
    seq: pass.entryCount,
    delta,
    balance: pass.creditsLeft,
    reason,
    cause,
    deliveryId: delivery?.id ?? null,
    deliveryDate: delivery?.date ?? null,
    at: now,
  });
}

function whyReturned({ status, cancelReason }) {
  if (status === 'skipped') return { reason: 'skipped' };
  return { reason: 'cancelled', cause: cancelReason ?? 'fewer_bowls' };
}

function whyTaken({ draws, statusTimes, isExtra }) {
  if (draws.length) return { reason: 'booked', cause: 'more_bowls' };
  if (statusTimes.skippedAt) return { reason: 'booked', cause: 'unskipped' };
  return { reason: 'booked', cause: isExtra ? 'extra' : 'schedule' };
}

/** The lines that take a delivery from the credits it holds to `draws`. */
function linesFor(delivery, draws, passes) {
  let unexplained = creditsIn(delivery.draws) - creditsIn(draws);
  const why = unexplained > 0 ? whyReturned(delivery) : whyTaken(delivery);
  return passes
    .flatMap((pass) => {
      const change = heldFrom(pass.id, [delivery]) - heldFrom(pass.id, [{ draws }]);
      const size = change * unexplained > 0 ? Math.min(Math.abs(change), Math.abs(unexplained)) : 0;
      const delta = Math.sign(change) * size;
      unexplained -= delta;
      return [
        { pass, delivery, delta, ...why },
        { pass, delivery, delta: change - delta, reason: 'moved' },
      ];
    })
    .filter(({ delta }) => delta !== 0);
}

// Credits come back before any go out, so that no running balance dips below zero.
function turnOf({ delta, reason }) {
  if (reason === 'moved') return delta > 0 ? 1 : 2;
  return delta > 0 ? 0 : 3;
}

function redraw(draft, type, now) {
  const purse = fullPurse(draft, type, now);
  const unspent = draft.deliveries.filter((one) => one.type === type && canRedraw(one, now));
  const lines = [];
  for (const delivery of inDateOrder(unspent)) {
    const draws = delivery.status === 'scheduled' ? purse.draw(delivery.date, delivery.qty) : [];
    lines.push(...linesFor(delivery, draws, draft.passes));
    Object.assign(delivery, { draws, passId: draws[0]?.passId ?? delivery.passId });
  }
  lines.sort((a, b) => turnOf(a) - turnOf(b)).forEach((line) => post(draft, now, line));
}

function writeOff(draft, now, pass) {
  if (pass.voidedAt) pass.creditsRefunded += pass.creditsLeft;
  else pass.creditsLapsed += pass.creditsLeft;
  const reason = pass.voidedAt ? 'voided' : 'expired';
  post(draft, now, { pass, delta: -pass.creditsLeft, reason });
}

/** Makes the credits follow whatever was done to the deliveries and passes. */
export function settleCredits(draft, now) {
  BOWL_TYPES.forEach((type) => redraw(draft, type, now));
  for (const pass of draft.passes) {
    if (pass.status !== 'expired') pass.status = pass.creditsLeft > 0 ? 'active' : 'exhausted';
    else if (pass.creditsLeft > 0) writeOff(draft, now, pass);
  }
}
