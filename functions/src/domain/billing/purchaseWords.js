import { DAY } from '../calendar.js';
import { RECHECK_DAYS } from './checkout.js';
import { rupees } from '../wording.js';

const whoActs = ({ needsReview }) =>
  needsReview ? 'The kitchen has been told.' : 'The kitchen has dealt with it.';

/**
 * Where an order stands, as `{ state, note? }`.
 * `state` is 'paid', 'refunded', 'checking', 'failed' or 'mismatch'.
 */
export function purchaseInWords(payment, now) {
  const { status, problem, receivedPaise, refundedPaise, createdAt } = payment;
  if (refundedPaise) return { state: 'refunded', note: `We returned ${rupees(refundedPaise)}.` };
  if (status === 'paid') {
    if (problem !== 'paid-twice') return { state: 'paid' };
    return { state: 'paid', note: `You paid twice, and got a second pass. ${whoActs(payment)}` };
  }
  if (problem === 'wrong-amount') {
    const note = `We received ${rupees(receivedPaise)}, so there is no pass. ${whoActs(payment)}`;
    return { state: 'mismatch', note };
  }
  const note = 'If the money left your account, your pass will appear by itself.';
  if (status === 'created') return { state: 'checking', note };
  return now - createdAt <= RECHECK_DAYS * DAY ? { state: 'failed', note } : { state: 'failed' };
}
