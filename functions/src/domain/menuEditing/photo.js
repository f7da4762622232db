import * as v from 'valibot';
import { form } from '../fields.js';

const MAX_MEGABYTES = 8;
const MAX_BASE64_LENGTH = 4 * Math.ceil((MAX_MEGABYTES * 2 ** 20) / 3);
// How JPEG, PNG and WebP files begin, in base64. No other format reaches a decoder.
const KNOWN_FORMAT = /^(\/9j\/|iVBORw0KGg|UklGR)/;

export const PHOTO_LIMITS = `JPEG, PNG or WebP, up to ${MAX_MEGABYTES} MB`;
export const NOT_A_PHOTO = "That file isn't a photo we can read. Choose a JPEG, PNG or WebP.";

export const photoInput = form({
  base64: v.pipe(
    v.string(NOT_A_PHOTO),
    v.regex(KNOWN_FORMAT, NOT_A_PHOTO),
    v.maxLength(MAX_BASE64_LENGTH, `That photo is over ${MAX_MEGABYTES} MB. Choose a smaller one.`),
  ),
});
