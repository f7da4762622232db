// What the kitchen can ask about a customer, and do for one.
import { lastDateOf } from '../booking/book.js';
import { addDays, dateOf, laterOf } from '../calendar.js';
import { deliveryId } from './feedback.js';
import { date, form, id, optional, text, wholeNumber } from '../fields.js';
import { mobileNumber } from '../accounts/phone.js';

const LONGEST_EXTENSION_DAYS = 90;

/** The first and the last date that a pass can be extended to. */
export function extensionRange(pass, now) {
  const min = laterOf(addDays(lastDateOf(pass), 1), dateOf(now));
  return { min, max: addDays(min, LONGEST_EXTENSION_DAYS - 1) };
}

export const passId = id('Choose a pass');
const note = text('a note', 200);

export const searchInput = form({ phone: mobileNumber });
export const customerInput = form({ customerId: id('Choose a customer') });
export const statementInput = form({
  passId,
  before: optional(wholeNumber(1, Number.MAX_SAFE_INTEGER, 'Choose a line of the statement')),
});
export const makeGoodInput = form({ deliveryId, note });
export const extensionInput = form({ passId, lastDate: date('Pick the new last day'), note });
