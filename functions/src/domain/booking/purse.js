import { isOpen } from '../statuses.js';
import { creditsIn, heldFrom, isBooked, isForfeited, lastDateOf, livePasses } from './book.js';

/** Credits are spent once the cutoff passes or they are made good. Until then they can move. */
export const canRedraw = (delivery, now) =>
  !delivery.madeGoodAt &&
  !isForfeited(delivery) &&
  (delivery.status === 'cancelled' || isOpen(delivery, now));

/** Every unspent credit of one bowl type, to count and draw on without touching the book. */
export function fullPurse(book, type, now) {
  const unspent = book.deliveries.filter((delivery) => canRedraw(delivery, now));
  const pockets = livePasses(book, type, now).map((pass) => ({
    passId: pass.id,
    lastDate: lastDateOf(pass),
    credits: pass.creditsLeft + heldFrom(pass.id, unspent),
  }));
  const goodOn = (date) => pockets.filter((pocket) => pocket.lastDate >= date);

  return {
    pockets,
    spareOn: (date) => creditsIn(goodOn(date)),

    /** Takes up to `wanted` credits, soonest expiry first, and gives `[{ passId, credits }]`. */
    draw(date, wanted) {
      const draws = [];
      for (const pocket of goodOn(date)) {
        const credits = Math.min(pocket.credits, wanted - creditsIn(draws));
        if (credits <= 0) continue;
        pocket.credits -= credits;
        draws.push({ passId: pocket.passId, credits });
      }
      return draws;
    },
  };
}

/**
 * What remains once the booked deliveries, bar those in `except`, are paid for.
 * Drawing soonest expiry first leaves the same remainder in whatever order they draw.
 */
export function sparePurse(book, type, now, except = []) {
  const purse = fullPurse(book, type, now);
  book.deliveries
    .filter((one) => one.type === type && isBooked(one, now) && !except.includes(one))
    .forEach(({ date, qty }) => purse.draw(date, qty));
  return purse;
}
