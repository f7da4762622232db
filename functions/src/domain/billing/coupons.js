import * as v from 'valibot';
import { plainDigits, text } from '../fields.js';
import { counted, fullDate, rupees } from '../wording.js';

/** A code as it is stored. It is also a document id, so it can hold no slash. */
export const couponCode = v.pipe(
  text('a coupon code', 24),
  v.transform(plainDigits),
  v.toUpperCase(),
  v.regex(/^[A-Z0-9][A-Z0-9_-]*$/, 'A coupon code has only letters and digits, with no spaces'),
);

export const isExpired = ({ validTo }, today) => today > validTo;
export const isFullyClaimed = ({ used, held, maxUses }) => used + held >= maxUses;

/** Why this customer can't use `coupon` (null when the code is unknown), or null when they can. */
export function whyNotCoupon(coupon, { today, pricePaise, timesUsed }) {
  if (!coupon) return "We don't know that code. Check the spelling.";
  if (isExpired(coupon, today)) return `This coupon expired on ${fullDate(coupon.validTo)}`;
  if (timesUsed >= coupon.perUserLimit) {
    return timesUsed === 1
      ? "You've already used this coupon"
      : `You've already used this coupon ${counted(timesUsed, 'time')}`;
  }
  if (isFullyClaimed(coupon)) return 'This coupon has been fully claimed';
  if (pricePaise < coupon.minPaise) {
    return `This coupon needs a pass of ${rupees(coupon.minPaise)} or more`;
  }
  return null;
}
