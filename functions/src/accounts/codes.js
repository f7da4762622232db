import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { error as logError } from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import { DAY, MINUTE, SECOND } from '../domain/calendar.js';
import { Refusal } from '../domain/refusal.js';
import { CODE_LENGTH, CODE_LIFE, CODE_TRIES, RESEND_WAIT } from '../domain/accounts/signInCode.js';
import { counted } from '../domain/wording.js';
import { checkDailyCaps, returnDailyUse } from '../platform/dailyCaps.js';
import { textsFromAddress, textsInAll, textsToNumber, wrongGuesses } from './codeCaps.js';

// Shorter than the app's own patience, so that it hears why no text came.
const SMS_PATIENCE = 8 * SECOND;
const NO_TRIES_LEFT = 'Too many wrong tries. Ask for a new code.';

/** Neither a number nor its code is stored, and without the key neither can be worked out. */
function hashesFor({ providers }, phone) {
  const key = providers.codeKey();
  if (!key) throw new Refusal('not-set-up', "Sign-in by text message isn't set up yet");
  const hash = (text) => createHmac('sha256', key).update(text).digest('hex');
  return { id: hash(phone), hashOf: (code) => hash(`${phone} ${code}`) };
}

function refuseIfTooSoon(last, phone, now) {
  const waitSeconds = last ? Math.ceil((last.resendAt - now) / SECOND) : 0;
  if (waitSeconds <= 0) return;
  const message = `Wait ${counted(waitSeconds, 'second')} before asking for another code`;
  throw new Refusal('too-soon', message, { field: 'phone', phone, waitSeconds });
}

export async function sendCode(ctx, phone) {
  const { store, providers, now, ip } = ctx;
  const { id, hashOf } = hashesFor(ctx, phone);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  await store.transact(async (tx) => {
    refuseIfTooSoon(await tx.peek('signInCodes', id), phone, now);
    const [countText] = await Promise.all([
      checkDailyCaps(tx, now, [textsToNumber(id), textsFromAddress(ip), textsInAll]),
      checkDailyCaps(tx, now, [wrongGuesses(id, 'phone')]),
    ]);
    countText();
    tx.swap('signInCodes', id, {
      codeHash: hashOf(code),
      triesLeft: CODE_TRIES,
      resendAt: now + RESEND_WAIT,
      expiresAt: now + CODE_LIFE,
      removeAt: now + DAY,
    });
  });

  const body = `${code} is your Katori code. It works for ${CODE_LIFE / MINUTE} minutes. Don't share it.`;
  try {
    await pTimeout(providers.sms.send(phone, body), { milliseconds: SMS_PATIENCE });
  } catch (error) {
    // Our failure costs the number no wait and no allowance. The code stands: it may yet arrive.
    await store.transact(async (tx) => {
      await returnDailyUse(tx, now, textsToNumber(id));
      tx.update('signInCodes', id, { resendAt: now });
    });
    if (error instanceof Refusal) throw error;
    logError('A sign-in code was not sent', error);
    throw new Refusal('not-sent', "We couldn't send the code. Please try again.");
  }
}

function whyUnusable(sent, now) {
  if (!sent) return 'No code was sent to this number. Ask for a new one.';
  if (!sent.codeHash) return 'That code has already been used. Ask for a new one.';
  if (now >= sent.expiresAt) return 'That code has expired. Ask for a new one.';
  return sent.triesLeft ? null : NO_TRIES_LEFT;
}

/** Uses up the code that was sent to `phone`, or refuses and says why. */
export async function redeemCode(ctx, { phone, code }) {
  const { store, now } = ctx;
  const { id, hashOf } = hashesFor(ctx, phone);

  // A throw would undo the count of a wrong try, so the complaint is carried out of the transaction.
  const complaint = await store.transact(async (tx) => {
    const sent = await tx.peek('signInCodes', id);
    const countWrongGuess = await checkDailyCaps(tx, now, [wrongGuesses(id, 'code')]);
    const unusable = whyUnusable(sent, now);
    if (unusable) return unusable;

    if (timingSafeEqual(Buffer.from(sent.codeHash), Buffer.from(hashOf(code)))) {
      tx.swap('signInCodes', id, { codeHash: null, resendAt: now });
      return null;
    }
    const triesLeft = sent.triesLeft - 1;
    tx.swap('signInCodes', id, { triesLeft });
    countWrongGuess();
    return triesLeft
      ? `That code isn't right. ${counted(triesLeft, 'try', 'tries')} left.`
      : NO_TRIES_LEFT;
  });
  if (complaint) throw new Refusal('bad-code', complaint, { field: 'code' });
}
