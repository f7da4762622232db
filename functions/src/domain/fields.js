// The pieces that every input schema is made of. A schema serves both its form and its callable.
import * as v from 'valibot';
import { BOWL_TYPES } from './bowls.js';
import { isDate } from './calendar.js';
import { rupees } from './wording.js';

// Pasted text brings line breaks and direction marks. Joiners stay: Gujarati and Hindi need them.
// Cutting text to length can leave half an emoji, which Firestore won't store.
const tidy = (typed) =>
  typed
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\ud800-\udfff]/gu, '')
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

const isBlank = (sent) => typeof sent === 'string' && !tidy(sent);

/** Missing, null and blank all become null; anything else must pass `schema`. */
export const optional = (schema) =>
  v.pipe(
    v.optional(v.unknown(), null),
    v.transform((value) => (isBlank(value) ? null : value)),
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

// Commas must group thousands or lakhs, so "18,50" is questioned and never read as 1850.
const FIGURE = /^[+-]?(?=\.?\d)(\d*|\d{1,3}(,\d{2,3})*,\d{3})(\.\d*)?$/;
const RUPEE_MARKS = /₹|rs\.?|inr|rupees?|\/-$/gi;
const UNITS = /(%|g|gms?|grams?|kcal|days?|meals?|hours?)$/i;

/** Typed text as a number, or NaN. `marks` matches what may be typed around it. */
function figureIn(typed, marks) {
  const figure = plainDigits(tidy(typed)).replace(marks, '').replace(/[−–]/, '-').trim();
  return FIGURE.test(figure) ? Number(figure.replaceAll(',', '')) : NaN;
}

const hasDecimals = (number, most) => Number(number.toFixed(most)) === number;
const typedAs = (read) => v.transform((sent) => (typeof sent === 'string' ? read(sent) : sent));
const filledIn = (what) => v.check((sent) => !isBlank(sent ?? ''), `Enter ${what}`);

/** A number, or one as typed ("1,200", "12.5 g", "10%"), with at most `decimals` places. */
export const typedNumber = (what, { min, max, decimals = 0 }) =>
  v.pipe(
    v.unknown(),
    filledIn(what),
    typedAs((typed) => figureIn(typed, UNITS)),
    v.number(`Enter ${what} as a number`),
    v.check(
      (number) => number >= min && number <= max,
      `Keep ${what} between ${min} and ${max.toLocaleString('en-IN')}`,
    ),
    v.check(
      (number) => hasDecimals(number, decimals),
      decimals
        ? `Round ${what} to the nearest ${10 ** -decimals}`
        : `Enter ${what} as a whole number`,
    ),
  );

function paiseIn(typed) {
  const amount = figureIn(typed, RUPEE_MARKS);
  return hasDecimals(amount, 2) ? Math.round(amount * 100) : NaN;
}

/**
 * Rupees as typed ("1,850", "Rs. 1850/-"), as paise. A number is paise already, so what a form
 * sends passes the same check again. `min` and `max` are paise too.
 */
export const typedRupees = (what, { min, max }) =>
  v.pipe(
    v.unknown(),
    filledIn(what),
    typedAs(paiseIn),
    v.custom(Number.isInteger, `Enter ${what} in rupees, like 1,850 or 99.50`),
    v.check(
      (paise) => paise >= min && paise <= max,
      `Keep ${what} between ${rupees(min)} and ${rupees(max)}`,
    ),
  );

/** Paise as the text that a `typedRupees` field starts with. */
export const rupeesAsTyped = (paise) => rupees(paise).slice(1);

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
