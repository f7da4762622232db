import { businessInput } from '../domain/catalog/business.js';
import { refuseStaleSave } from '../domain/catalog/revisions.js';
import { recordStaffAction } from '../platform/audit.js';

/** Each invoice carries its own copy of these, so no edit reaches one that was issued. */
export const saveBusiness = {
  access: ['kitchen'],
  input: businessInput,
  run: (ctx, { requestId, revision, ...business }) =>
    ctx.store.transact(async (tx) => {
      refuseStaleSave(await tx.get('settings', 'business'), { requestId, revision }, 'page');
      tx.set('settings', 'business', { ...business, revision: requestId ?? tx.newId() });
      const summary = `Saved the business details: GSTIN ${business.gstin}, GST at ${business.gstPercent}%`;
      recordStaffAction(tx, ctx, { action: 'saveBusiness', summary });
    }),
};
