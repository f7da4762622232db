import { addDays, dateOf } from '../domain/calendar.js';
import { couponChoiceInput, couponInput, discountInWords } from '../domain/billing/couponTerms.js';
import { refuseStaleSave } from '../domain/catalog/revisions.js';
import { Refusal } from '../domain/refusal.js';
import { counted, fullDate } from '../domain/wording.js';
import { recordStaffAction } from '../platform/audit.js';

const noSuchCoupon = () => new Refusal('not-found', "That coupon doesn't exist.");

/** An edit writes the terms alone: `used` and `held` belong to the orders. */
export const saveCoupon = {
  access: ['kitchen'],
  input: couponInput,
  run: (ctx, { id, code: typedCode, requestId, revision, ...terms }) =>
    ctx.store.transact(async (tx) => {
      const code = id ?? typedCode;
      const before = await tx.peek('coupons', code);
      if (id && !before) throw noSuchCoupon();
      if (!id && before && before.requestId !== requestId) {
        throw new Refusal('taken', `There is already a coupon ${code}`, { field: 'code' });
      }
      refuseStaleSave(before, { requestId, revision }, 'coupon');
      if (terms.validTo < dateOf(ctx.now) && terms.validTo !== before?.validTo) {
        throw new Refusal('bad-input', 'Pick today or a later day', { field: 'validTo' });
      }
      const initialFields = before ? {} : { code, requestId, used: 0, held: 0 };
      tx.swap('coupons', code, { ...initialFields, ...terms, revision: requestId });
      const offer = `${discountInWords(terms)} off, ${counted(terms.maxUses, 'use')}, until ${fullDate(terms.validTo)}`;
      const summary = `${before ? 'Edited' : 'Added'} the coupon ${code}: ${offer}`;
      recordStaffAction(tx, ctx, { action: 'saveCoupon', summary });
    }),
};

/** Makes yesterday its last day. An order that already holds it keeps its price. */
export const endCoupon = {
  access: ['kitchen'],
  input: couponChoiceInput,
  run: (ctx, { code }) =>
    ctx.store.transact(async (tx) => {
      const coupon = await tx.peek('coupons', code);
      if (!coupon) throw noSuchCoupon();
      const yesterday = addDays(dateOf(ctx.now), -1);
      if (coupon.validTo <= yesterday) return;
      tx.swap('coupons', code, { validTo: yesterday, revision: tx.newId() });
      recordStaffAction(tx, ctx, { action: 'endCoupon', summary: `Ended the coupon ${code}` });
    }),
};
