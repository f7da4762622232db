import * as v from 'valibot';
import { plainDigits, text } from '../fields.js';

const BASE = 36;

// Luhn's check in base 36: every second character counts double, and the digits of each are summed.
function hasRightCheckDigit(number) {
  const sum = [...number]
    .map((character, i) => parseInt(character, BASE) * (1 + (i % 2)))
    .reduce((total, weighted) => total + Math.floor(weighted / BASE) + (weighted % BASE), 0);
  return sum % BASE === 0;
}

/** A GST number, typed in any case and with any spaces or dashes. */
export const gstin = v.pipe(
  text('the GSTIN', 40),
  v.transform((typed) => plainDigits(typed).replace(/[\s\-–]/g, '')),
  v.toUpperCase(),
  v.regex(
    /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[\dA-Z]$/,
    'A GSTIN has 15 characters, like 24ABCDE1234F1Z6',
  ),
  v.check(hasRightCheckDigit, 'This GSTIN has a typo. Check each character.'),
);
