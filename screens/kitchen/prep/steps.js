import { counted } from '#domain/wording';

/** For each status that the kitchen can give: its button, and what a result says of the orders. */
export const STEPS = {
  preparing: { label: 'Start preparing', done: 'started' },
  packed: { label: 'Mark packed', done: 'packed' },
  out_for_delivery: { label: 'Send out', done: 'sent out' },
  delivered: { label: 'Mark delivered', done: 'marked delivered' },
  failed: { label: 'Mark not delivered', done: 'marked not delivered' },
};

/** "Hetal's order", "12 orders" */
export const whoseInWords = (orders) =>
  orders.length === 1 ? `${orders[0].firstName}'s order` : counted(orders.length, 'order');
