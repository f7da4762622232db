// The pieces that every input schema is made of. A schema serves both its form and its callable.
import * as v from 'valibot';
import { BOWL_TYPES } from './bowls.js';
import { isDate } from './calendar.js';

// Pasted text brings line breaks and direction marks. Joiners stay: Gujarati and Hindi need them.
const tidy = (typed) =>
  typed
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** Gujarati, Devanagari and full-width digits as 0 to 9. */
export const plainDigits = (typed) =>
  typed.normalize('NFKC').replace(/[०-९૦-૯]/g, (digit) => (digit.charCodeAt(0) & 0xf) - 6);

/** One line of typed text, which may be empty. `what` reads as in "Keep the name under…". */
export const line = (what, max) =>
  v.pipe(
    v.string(`Enter ${what}`),
    v.transform(tidy),
    v.maxLength(max, `Keep ${what} to ${max} characters or fewer`),
  );

export const text = (what, max) => v.pipe(line(what, max), v.nonEmpty(`Enter ${what}`));

/** Missing, null and blank all become null; anything else must pass `schema`. */
export const optional = (schema) =>
  v.pipe(
    v.optional(v.unknown(), null),
    v.transform((value) => (typeof value === 'string' && !tidy(value) ? null : value)),
    v.nullable(schema),
  );

/** A fixed run of digits, typed with any spaces or dashes. */
export const digits = (length, message) =>
  v.pipe(
    v.string(message),
    v.transform((typed) => plainDigits(tidy(typed)).replace(/[\s\-–]/g, '')),
    v.regex(new RegExp(`^\\d{${length}}$`), message),
  );

export const wholeNumber = (min, max, message) =>
  v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));

/** A document id. It can hold no slash, so it can never point into another collection. */
export const id = (message) =>
  v.pipe(v.string(message), v.regex(/^[A-Za-z0-9][\w-]{0,127}$/, message));

export const date = (message = 'Pick a real date') =>
  v.pipe(v.string(message), v.check(isDate, message));

export const email = v.pipe(
  line('the e-mail address', 254),
  v.toLowerCase(),
  v.rfcEmail('Enter an e-mail address like name@company.com'),
  v.regex(/@.+\./, 'Enter an e-mail address like name@company.com'),
);

export const bowlType = v.picklist(BOWL_TYPES, 'Choose salad or fruit');

/** Made by the client, so that a retried call returns the first result. */
export const requestId = id('This request has no id. Please try again.');

/** An object whose missing fields each get their own message. */
export const form = (entries) =>
  v.pipe(
    v.unknown(),
    v.transform((sent) =>
      Object.fromEntries(Object.keys(entries).map((key) => [key, sent?.[key]])),
    ),
    v.object(entries),
  );
