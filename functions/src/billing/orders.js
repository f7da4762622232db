import { DAY } from '../domain/calendar.js';
import { RECHECK_DAYS } from '../domain/billing/checkout.js';
import { canInvoice } from '../domain/billing/invoiceRecord.js';
import { Refusal } from '../domain/refusal.js';
import { rupees } from '../domain/wording.js';
import { checkDailyCaps } from '../platform/dailyCaps.js';
import { idForRequest } from '../platform/requestIds.js';
import { recheck } from './confirmation.js';
import {
  answerFor,
  failing,
  isOpenOrder,
  isPaid,
  lockPayments,
  paymentsOf,
  savePayments,
} from './payments.js';
import { askProvider } from './provider.js';
import { countCouponTry, priceFor, productOnSale } from './quotes.js';
import { completeSale } from './sale.js';

const ORDERS_A_DAY = 30;

const checkOrderCap = (ctx, tx) =>
  checkDailyCaps(tx, ctx.now, [
    {
      key: `orders ${ctx.caller.uid}`,
      limit: ORDERS_A_DAY,
      message: 'Too many orders today. Please try again tomorrow.',
    },
  ]);

async function requireReadyToSell({ store, caller }) {
  if (!canInvoice(await store.get('settings', 'business'))) {
    throw new Refusal('not-set-up', "The kitchen isn't selling passes yet. Please come back soon.");
  }
  if (!caller.user.phone) {
    throw new Refusal('needs-phone', 'Add a mobile number first, so your rider can reach you.');
  }
}

function requireAmount(quote, agreedPaise) {
  if (quote.amountPaise === agreedPaise) return;
  const message = `The total is now ${rupees(quote.amountPaise)}. Please check it before you pay.`;
  throw new Refusal('price-changed', message, { quote });
}

/** The caller's earlier tries at buying this product, each as the provider has it now. */
async function recheckEarlierTries(ctx, orderId, { productId, retryOf }) {
  const recent = await ctx.store.find(
    paymentsOf(ctx.store, ctx.caller.uid)
      .where('createdAt', '>=', new Date(ctx.now - RECHECK_DAYS * DAY))
      .orderBy('createdAt', 'desc'),
  );
  // A paid checkout is over, unless the app shows by retrying it that it hasn't heard.
  const over = new Set(recent.filter(isPaid).map(({ checkoutId }) => checkoutId));
  over.delete(recent.find(({ id, foundBy }) => id === retryOf || foundBy === orderId)?.checkoutId);
  const tries = recent.filter(
    (order) => order.productId === productId && !over.has(order.checkoutId),
  );
  return Promise.all(tries.map((order) => recheck(ctx, order)));
}

async function openAtProvider(ctx, orderId, amountPaise) {
  if (amountPaise === 0) return null;
  const opened = await askProvider(ctx, (provider) =>
    provider.createOrder({ orderId, amountPaise }),
  );
  return opened.gatewayOrderId;
}

const newOrder = (ctx, { id, type, name, meals, validityDays, pricePaise }, particulars) => ({
  ...particulars,
  userId: ctx.caller.uid,
  productId: id,
  product: { type, name, meals, validityDays, pricePaise },
  status: 'created',
  createdAt: ctx.now,
  paidAt: null,
  receivedPaise: null,
  passId: null,
  invoiceId: null,
  problem: null,
  needsReview: false,
});

/** Stores the order in place of the customer's open one. With nothing to pay, that is the sale. */
const place = (ctx, order) =>
  ctx.store.transact(async (tx) => {
    // Read first, the customer's count also makes two of their orders take turns.
    const countOrder = await checkOrderCap(ctx, tx);
    const [first, earlier] = await Promise.all([
      ctx.store.get('payments', order.id),
      lockPayments(
        ctx.store,
        tx,
        paymentsOf(ctx.store, order.userId).where('status', '==', 'created'),
      ),
    ]);
    if (first) return first;
    requireAmount(await priceFor(ctx, tx, order.product, order.couponCode), order.amountPaise);

    const placed = order.amountPaise === 0 ? await completeSale(ctx, tx, order) : order;
    await savePayments(tx, [...earlier.filter(isOpenOrder).map(failing), { to: placed }]);
    countOrder();
    return placed;
  });

export async function createOrder(ctx, input) {
  const id = idForRequest(ctx.caller.uid, input.requestId);
  const first = await ctx.store.get('payments', id);
  if (first) return answerFor(await recheck(ctx, first));

  const tries = await recheckEarlierTries(ctx, id, input);
  const paidAfterAll = tries.find(isPaid);
  if (paidAfterAll) {
    // This request stores no order, so without the mark its retry would ask them to pay again.
    await ctx.store.update('payments', paidAfterAll.id, { foundBy: id });
    return answerFor(paidAfterAll);
  }

  await requireReadyToSell(ctx);
  const product = await productOnSale(ctx.store, input.productId);
  if (input.couponCode) await countCouponTry(ctx);
  const quote = await ctx.store.transact(async (tx) => {
    await checkOrderCap(ctx, tx);
    return priceFor(ctx, tx, product, input.couponCode);
  });
  requireAmount(quote, input.shownPaise ?? quote.amountPaise);

  // The provider goes first: if it fails nothing is held, and an order that we never store is never shown.
  const order = newOrder(ctx, product, {
    ...quote,
    id,
    gatewayOrderId: await openAtProvider(ctx, id, quote.amountPaise),
    checkoutId: tries[0]?.checkoutId ?? id,
    companyName: input.companyName,
    gstin: input.gstin,
  });
  return answerFor(await place(ctx, order));
}
