import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as v from 'valibot';
import { plainDigits, text } from '../fields.js';

const NOT_TEN_DIGITS = 'Enter a 10-digit mobile number';

const international = (typed) => parsePhoneNumberFromString(plainDigits(typed), 'IN')?.number;

/** An Indian mobile number, however it was typed or pasted, as '+919825012345'. */
export const mobileNumber = v.pipe(
  text('a mobile number', 40),
  v.transform(international),
  v.string(NOT_TEN_DIGITS),
  v.startsWith('+91', 'Enter an Indian mobile number (+91)'),
  v.length(13, NOT_TEN_DIGITS),
  v.regex(/^\+91[6-9]/, 'A mobile number starts with 6, 7, 8 or 9'),
);

/** "+91 98250 12345" */
export const phoneInWords = (phone) => phone.replace(/^(\+91)(\d{5})/, '$1 $2 ');
