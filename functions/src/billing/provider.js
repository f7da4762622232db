import { error as logError } from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import { SECOND } from '../domain/calendar.js';
import { Refusal } from '../domain/refusal.js';

// A retry asks the provider twice, and must still answer within the app's 15 seconds.
const PATIENCE = { milliseconds: 5 * SECOND };

/** Calls `question(payments)`. A provider that fails or hangs becomes a plain refusal. */
export async function askProvider(ctx, question) {
  try {
    return await pTimeout(question(ctx.providers.payments), PATIENCE);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    logError('The payment provider did not answer', error);
    throw new Refusal(
      'provider-down',
      "Our payment partner isn't answering. Please try again in a minute.",
    );
  }
}
