import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

const family = (name, folder) => (weight) =>
  resolve(`@expo-google-fonts/${folder}/${weight}/${name}_${weight}.ttf`);

const inter = family('Inter', 'inter');
const nunito = family('Nunito', 'nunito');
const gujarati = family('NotoSansGujarati', 'noto-sans-gujarati');
const devanagari = family('NotoSansDevanagari', 'noto-sans-devanagari');

const faceOf = (latin, weight) => ({
  latin: latin(weight),
  gujarati: gujarati(weight),
  devanagari: devanagari(weight),
});

const FACES = {
  body: faceOf(inter, '400Regular'),
  strong: faceOf(inter, '600SemiBold'),
  title: faceOf(nunito, '900Black'),
};

// Joiners belong to the letters around them: they choose between a conjunct's shapes.
const SCRIPT_RUNS =
  /(?<gujarati>[\u0a80-\u0aff][\u0a80-\u0aff\u200c\u200d]*)|(?<devanagari>[\u0900-\u097f][\u0900-\u097f\u200c\u200d]*)|(?<latin>[^\u0900-\u097f\u0a80-\u0aff]+)/g;

/** Cuts `text` wherever its script changes, since a PDF has no font fallback of its own. */
export const runsOf = (text, face) =>
  [...text.matchAll(SCRIPT_RUNS)].map(({ 0: letters, groups }) => {
    const script = Object.keys(groups).find((name) => groups[name]);
    return { letters, script, font: FACES[face][script] };
  });

const EMOJI = /\p{RGI_Emoji}/gv;
// Common is digits, punctuation and spaces. Inherited is accents and joiners.
const UNSUPPORTED_LETTER = String.raw`[^\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Gujarati}\p{sc=Devanagari}\p{sc=Common}\p{sc=Inherited}]`;
const UNSUPPORTED_WORD = String.raw`(?:${UNSUPPORTED_LETTER}\p{sc=Inherited}*)+`;
const UNSUPPORTED_WORDS = new RegExp(`${UNSUPPORTED_WORD}(?: ${UNSUPPORTED_WORD})*`, 'gu');

/** Removes emoji, and replaces each run of words that the fonts lack with an omission mark. */
export const toPrintableText = (text) => text.replace(EMOJI, '').replace(UNSUPPORTED_WORDS, '[…]');

/** Returns `name`, or "Customer" if the fonts have none of its letters. */
export const toPrintableName = (name) => (/\p{L}/u.test(toPrintableText(name)) ? name : 'Customer');
