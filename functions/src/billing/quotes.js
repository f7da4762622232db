import { dateOf } from '../domain/calendar.js';
import { whyNotCoupon } from '../domain/billing/coupons.js';
import { quoteOf } from '../domain/billing/pricing.js';
import { Refusal } from '../domain/refusal.js';
import { checkDailyCaps } from '../platform/dailyCaps.js';
import { isOpenOrder, isPaid, paymentsOf } from './payments.js';

const COUPON_TRIES_A_DAY = 20;

export async function productOnSale(store, productId) {
  const product = await store.get('passProducts', productId);
  if (!product?.active) throw new Refusal('not-found', 'This pass is no longer on sale.');
  return product;
}

/** Counts before the code is looked up, right or wrong, so a burst of guesses can't outrun the cap. */
export function countCouponTry({ store, caller, now }) {
  const cap = {
    key: `coupon tries ${caller.uid}`,
    limit: COUPON_TRIES_A_DAY,
    message: 'Too many coupon tries today. Try again tomorrow, or pay without one.',
    field: 'couponCode',
  };
  return store.transact(async (tx) => (await checkDailyCaps(tx, now, [cap]))());
}

/** Prices `product` for the caller, or refuses their coupon. */
export async function priceFor(ctx, tx, product, couponCode) {
  if (!couponCode) return quoteOf(product, null);
  // The coupon is read first, so a use that the query misses moves it and reruns the transaction.
  const stored = await tx.peek('coupons', couponCode);
  const own = await ctx.store.find(
    paymentsOf(ctx.store, ctx.caller.uid).where('couponCode', '==', couponCode),
  );
  // Their next order releases their own hold, so it doesn't stand in their way.
  const coupon = stored && { ...stored, held: stored.held - own.filter(isOpenOrder).length };
  const objection = whyNotCoupon(coupon, {
    today: dateOf(ctx.now),
    pricePaise: product.pricePaise,
    timesUsed: own.filter(isPaid).length,
  });
  if (objection) throw new Refusal('bad-coupon', objection, { field: 'couponCode' });
  return quoteOf(product, coupon);
}

export async function quoteOrder(ctx, { productId, couponCode }) {
  const product = await productOnSale(ctx.store, productId);
  await countCouponTry(ctx);
  return ctx.store.transact((tx) => priceFor(ctx, tx, product, couponCode));
}
