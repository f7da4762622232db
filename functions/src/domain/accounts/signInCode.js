import { MINUTE, SECOND } from '../calendar.js';
import { digits, form, plainDigits } from '../fields.js';
import { mobileNumber } from './phone.js';

export const CODE_LENGTH = 6;
export const CODE_LIFE = 5 * MINUTE;
export const CODE_TRIES = 5;
export const RESEND_WAIT = 30 * SECOND;

export const codeRequestInput = form({ phone: mobileNumber });

export const codeInput = form({
  phone: mobileNumber,
  code: digits(CODE_LENGTH, `Enter the ${CODE_LENGTH}-digit code`),
});

const digitsIn = (typed) => plainDigits(typed).replace(/\D/g, '').slice(0, CODE_LENGTH);

/**
 * What the code boxes hold once their text goes from `code` to `typed`. A whole code, pasted or
 * autofilled, replaces what was there, and so does typing on after a full one.
 */
export function codeAfterTyping(code, typed) {
  const added = typed.startsWith(code) ? digitsIn(typed.slice(code.length)) : '';
  const startsOver = added && [added.length, code.length].includes(CODE_LENGTH);
  return startsOver ? added : digitsIn(typed);
}
