// Wrapped text in any mix of Latin, Gujarati and Devanagari, on one baseline.
import { INKS } from './document.js';
import { runsOf, toPrintableText } from './fonts.js';

const USUAL = { face: 'body', size: 10, color: INKS.ink, align: 'left', maxLines: Infinity };
const LINE_HEIGHT = 1.45;
const BASELINE = 1.08;
const SLACK_BEFORE = { left: 0, center: 0.5, right: 1 };

const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' });
const lettersOf = (text) => [...graphemes.segment(text)].map(({ segment }) => segment);

const widthOf = (doc, text, { face, size }) =>
  runsOf(text, face).reduce(
    (sum, { font, letters }) => sum + doc.font(font, size).widthOfString(letters),
    0,
  );

function wrap(text, fits) {
  const pieces = text.split(/(?<= )/).flatMap((word) => (fits(word) ? word : lettersOf(word)));
  const lines = [''];
  for (const piece of pieces) {
    if (fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
    else lines.push(piece);
  }
  return lines.map((line) => line.trimEnd());
}

function linesOf(doc, text, style) {
  const fits = (line) => widthOf(doc, line.trimEnd(), style) <= style.width;
  const lines = wrap(text, fits);
  if (lines.length <= style.maxLines) return lines;
  const [last] = wrap(lines[style.maxLines - 1], (line) => fits(`${line}…`));
  return [...lines.slice(0, style.maxLines - 1), `${last}…`];
}

/** Gives the x at which the run ends. */
function drawRun(doc, { letters, script, font }, x, baseline) {
  // Shaping reorders and joins Indic letters, so the typed ones are kept for search and copy.
  const isShaped = script !== 'latin';
  if (isShaped) doc.markContent('Span', { actual: letters });
  doc.font(font).text(letters, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
  if (isShaped) doc.endMarkedContent();
  return x + doc.widthOfString(letters);
}

/**
 * Writes `text` from `{ x, y }` within `width`, and gives the y under it. Optional: `size`, `color`,
 * `align`, `maxLines`, and `face`, which is 'body', 'strong' or 'title'.
 */
export function writeText(doc, text, options) {
  const style = { ...USUAL, ...options };
  let top = style.y;
  doc.fillColor(style.color);
  for (const line of linesOf(doc, toPrintableText(String(text)), style)) {
    let x = style.x + (style.width - widthOf(doc, line, style)) * SLACK_BEFORE[style.align];
    for (const run of runsOf(line, style.face)) {
      x = drawRun(doc, run, x, top + style.size * BASELINE);
    }
    top += style.size * LINE_HEIGHT;
  }
  return top;
}
