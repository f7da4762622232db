// A coupon as the kitchen sets it up. What a customer may do with one is in coupons.js.
import * as v from 'valibot';
import { couponCode, isExpired, isFullyClaimed } from './coupons.js';
import { date, form, optional, requestId, typedNumber, typedRupees } from '../fields.js';
import { HIGHEST_PRICE_PAISE } from '../catalog/products.js';
import { revision } from '../catalog/revisions.js';
import { rupees } from '../wording.js';

export const couponFieldsFor = (kind) => ({
  code: couponCode,
  kind: v.picklist(['percent', 'flat'], 'Choose percent or rupees off'),
  value:
    kind === 'flat'
      ? typedRupees('the discount', { min: 100, max: HIGHEST_PRICE_PAISE })
      : typedNumber('the percent', { min: 1, max: 100 }),
  minPaise: v.pipe(
    optional(typedRupees('the minimum', { min: 0, max: HIGHEST_PRICE_PAISE })),
    v.transform((paise) => paise ?? 0),
  ),
  maxUses: typedNumber('the uses', { min: 1, max: 100_000 }),
  perUserLimit: typedNumber('the uses', { min: 1, max: 100 }),
  validTo: date('Pick the last day'),
});

/** With `id` it edits that coupon, whose code stays. */
export const couponInput = v.lazy((sent) =>
  form({ id: optional(couponCode), ...couponFieldsFor(sent?.kind), requestId, revision }),
);

export const couponChoiceInput = form({ code: couponCode });

/** "10%", "₹200" */
export const discountInWords = ({ kind, value }) => (kind === 'flat' ? rupees(value) : `${value}%`);

/** 'live', 'ended' or 'claimed' */
export function couponStateOf(coupon, today) {
  if (isExpired(coupon, today)) return 'ended';
  return isFullyClaimed(coupon) ? 'claimed' : 'live';
}
