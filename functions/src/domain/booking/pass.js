// Making and finding the passes of a draft.
import { Refusal } from '../refusal.js';
import { post } from './ledger.js';

export function requirePass({ passes }, passId) {
  const pass = passes.find(({ id }) => id === passId);
  if (pass) return pass;
  throw new Refusal('not-found', "We couldn't find that pass.", { field: 'passId' });
}

/** An empty pass, from at least `{ id, type, name, expiresAt }`. */
export function addPass(draft, now, details) {
  const pass = {
    userId: draft.userId,
    productId: null,
    paymentId: null,
    pricePaise: 0,
    isMakeGood: false,
    creditsTotal: 0,
    creditsLeft: 0,
    creditsLapsed: 0,
    entryCount: 0,
    status: 'active',
    purchasedAt: now,
    voidedAt: null,
    ...details,
  };
  draft.passes.push(pass);
  return pass;
}

/** Posts a line that brings new credits into being. */
export function issueCredits(draft, now, line) {
  line.pass.creditsTotal += line.delta;
  post(draft, now, line);
}
