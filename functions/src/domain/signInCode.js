import { MINUTE, SECOND } from './calendar.js';
import { digits, form } from './fields.js';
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
