import { makeDeliveryGood } from '../booking/ourFault.js';
import { extendPass } from '../booking/passes.js';
import { lastDateOf } from '../domain/booking/book.js';
import { creditsAre } from '../domain/booking/planWords.js';
import { Refusal } from '../domain/refusal.js';
import { extensionRange } from '../domain/support/support.js';
import { counted, shortDate } from '../domain/wording.js';
import { recordStaffAction } from '../platform/audit.js';
import { foundFor } from '../platform/found.js';
import { closeReport } from './reports.js';

export const makeGoodWithNote = (ctx, { deliveryId, note }) =>
  ctx.store.transact(async (tx) => {
    const delivery = foundFor(ctx.caller, await tx.peek('deliveries', deliveryId), 'delivery');
    const { userId, date } = delivery;
    if (!userId) throw new Refusal('not-found', 'This customer has deleted their account.');
    const { credits } = await makeDeliveryGood(ctx, tx, { userId, deliveryId, reason: 'problem' });
    if (!credits) return { credits, message: 'This delivery has already been made good.' };

    const report = await tx.peek('reports', deliveryId);
    if (report) closeReport(ctx, tx, report, { status: 'made_good' });
    recordStaffAction(tx, ctx, {
      action: 'makeDeliveryGood',
      summary: `Made good ${counted(credits, 'credit')} for ${shortDate(date)}: ${note}`,
      customerId: userId,
    });
    return { credits, message: `${creditsAre(credits)} back on a make-good pass.` };
  });

export const extendWithNote = (ctx, { passId, lastDate, note }) =>
  ctx.store.transact(async (tx) => {
    const pass = foundFor(ctx.caller, await tx.peek('passes', passId), 'pass');
    const { userId, name } = pass;
    const { max } = extensionRange(pass, ctx.now);
    if (lastDate > max) {
      throw new Refusal('bad-input', `Pick a day up to ${shortDate(max)}`, { field: 'lastDate' });
    }
    const { extended } = await extendPass(ctx, tx, { userId, passId, lastDate });
    if (extended) {
      recordStaffAction(tx, ctx, {
        action: 'extendPass',
        summary: `Extended ${name} from ${shortDate(lastDateOf(pass))} to ${shortDate(lastDate)}: ${note}`,
        customerId: userId,
      });
    }
    return { message: `${name} is now good till ${shortDate(lastDate)}.` };
  });
