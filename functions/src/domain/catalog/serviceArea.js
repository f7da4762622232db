import * as v from 'valibot';
import { form, plainDigits, text } from '../fields.js';
import { counted, listed } from '../wording.js';

export const MOST_PINCODES = 200;

const isSixDigits = (word) => /^\d{6}$/.test(word);
const isAroundAhmedabad = (pincode) => /^38[02]/.test(pincode);

const wordsIn = (typed) =>
  plainDigits(typed)
    .replace(/\b(\d{3})[ -](\d{3})\b/g, '$1$2')
    .split(/[ ,;./|]+/)
    .filter(Boolean);

/** Refuses the list for its first word that fails `test`, in the words of `complaint(word)`. */
const each = (test, complaint) =>
  v.check(
    (words) => words.every(test),
    ({ input }) => complaint(input.find((word) => !test(word)).slice(0, 20)),
  );

/** Pincodes in a list, or pasted with commas, spaces or line breaks; "380 054" is one. */
export const pincodeList = v.pipe(
  v.unknown(),
  v.transform((sent) => (v.is(v.array(v.string()), sent) ? sent.join(',') : sent)),
  text('the pincodes', 3000),
  v.transform((typed) => [...new Set(wordsIn(typed))]),
  v.nonEmpty('Enter the pincodes'),
  each(isSixDigits, (word) => `"${word}" isn't a 6-digit pincode`),
  each(isAroundAhmedabad, (word) => `${word} isn't in Ahmedabad, where they start 380 or 382`),
);

export const pincodesInput = form({ pincodes: pincodeList });

/** "380009 and 380054", or "12 pincodes" */
export const pincodesInWords = (pincodes) =>
  pincodes.length > 3 ? counted(pincodes.length, 'pincode') : listed(pincodes);
