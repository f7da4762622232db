import { businessInput } from '../domain/catalog/business.js';
import { recordStaffAction } from '../platform/audit.js';

/** Each invoice carries its own copy of these, so no edit reaches one that was issued. */
export const saveBusiness = {
  access: ['kitchen'],
  input: businessInput,
  run: (ctx, business) =>
    ctx.store.batch((batch) => {
      batch.set('settings', 'business', business);
      const summary = `Saved the business details: GSTIN ${business.gstin}, GST at ${business.gstPercent}%`;
      recordStaffAction(batch, ctx, { action: 'saveBusiness', summary });
    }),
};
