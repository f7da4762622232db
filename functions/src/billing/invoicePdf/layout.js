// Each part is drawn from `top`, and gives the y at which it ends.
import { drawMark, INKS, renderPdf } from '../../platform/pdf/document.js';
import { writeText } from '../../platform/pdf/text.js';

const PAGE = { x: 44, width: 507 };
const LEFT = { x: 44, width: 232 };
const RIGHT = { x: 304, width: 247 };
const FACT_STEP = 130;
const PADDING = 12;
const SECTION_GAP = 24;
const FOOT_TOP = 786;
const LONG_NAME = 64;

const DESCRIPTION = { title: 'Description', x: 56, width: 246 };
const FIGURES = [
  { title: 'SAC', x: 316, width: 64 },
  { title: 'Qty', x: 384, width: 36, align: 'center' },
  { title: 'Amount with GST', x: 424, width: 115, align: 'right' },
];

const LABEL = { size: 9, color: INKS.soft };
const PLAIN = { size: 10.5, color: INKS.soft };
const STRONG = { size: 10.5, face: 'strong' };
const NAME = { size: 13, face: 'title' };

const rule = (doc, y) => doc.rect(PAGE.x, y, PAGE.width, 0.8).fill(INKS.line);

function labelled(doc, [label, value], place) {
  const y = writeText(doc, label, { ...place, ...LABEL });
  return writeText(doc, value, { ...place, ...STRONG, y });
}

function letterhead(doc, { title, facts }) {
  const height = 164;
  doc.rect(0, 0, doc.page.width, height).fill(INKS.tint);
  drawMark(doc, { x: PAGE.x - 3, y: 38, size: 50 });
  const brand = { x: PAGE.x + 54, width: 220 };
  writeText(doc, 'Katori', { ...brand, y: 35, face: 'title', size: 28 });
  writeText(doc, 'Fresh bowls at your desk', { ...brand, ...LABEL, y: 72 });
  writeText(doc, title, { ...PAGE, y: 42, face: 'title', size: 22, align: 'right' });
  writeText(doc, 'Original for recipient', { ...PAGE, ...LABEL, y: 72, align: 'right' });
  facts.forEach((fact, i) =>
    labelled(doc, fact, { x: PAGE.x + i * FACT_STEP, y: 114, width: FACT_STEP - PADDING }),
  );
  return height;
}

function party(doc, { heading, name, lines, numbers }, column, top) {
  let y = writeText(doc, heading, { ...column, ...LABEL, y: top });
  const size = name.length > LONG_NAME ? STRONG.size : NAME.size;
  y = writeText(doc, name, { ...column, ...NAME, size, y: y + 2 }) + 2;
  for (const line of lines) y = writeText(doc, line, { ...column, ...PLAIN, y, maxLines: 4 });
  y += 4;
  for (const number of numbers) y = writeText(doc, number, { ...column, ...STRONG, y });
  return y;
}

const parties = (doc, { seller, buyer }, top) =>
  Math.max(party(doc, seller, LEFT, top), party(doc, buyer, RIGHT, top));

function table(doc, { rows }, top) {
  doc.roundedRect(PAGE.x, top, PAGE.width, 28, 8).fill(INKS.tint);
  for (const column of [DESCRIPTION, ...FIGURES]) {
    writeText(doc, column.title, { ...column, y: top + 7.5, face: 'strong', size: 9 });
  }
  let y = top + 28;
  for (const { name, detail, figures } of rows) {
    const rowTop = y;
    y = writeText(doc, name, { ...DESCRIPTION, ...NAME, y: rowTop + 9 });
    y = writeText(doc, detail, { ...DESCRIPTION, ...LABEL, y }) + 10;
    figures.forEach((figure, i) =>
      writeText(doc, figure, { ...FIGURES[i], size: 10.5, y: rowTop + 11.5 }),
    );
    rule(doc, y);
  }
  return y;
}

function totals(doc, { sums, total, notes }, top) {
  let y = top;
  for (const note of notes) y = labelled(doc, note, { ...LEFT, y }) + PADDING;

  const inside = { x: RIGHT.x + PADDING, width: RIGHT.width - 2 * PADDING };
  y = top;
  for (const [label, amount] of sums) {
    writeText(doc, label, { ...inside, ...PLAIN, y });
    y = writeText(doc, amount, { ...inside, y, size: 10.5, align: 'right' }) + 6;
  }
  doc.roundedRect(RIGHT.x, y + 2, RIGHT.width, 42, 10).fill(INKS.ink);
  const bar = { ...inside, ...NAME, color: INKS.paper };
  writeText(doc, total[0], { ...bar, y: y + 14.5 });
  writeText(doc, total[1], { ...bar, y: y + 10, size: 18, align: 'right' });
  return y + 44;
}

function foot(doc, { seller }, top) {
  rule(doc, top);
  const words = `Issued electronically by ${seller.name}, and valid without a signature.`;
  writeText(doc, words, { ...PAGE, ...LABEL, y: top + 10, align: 'center' });
}

/** One A4 page for `content`, which has the shape that `invoiceContent` gives. */
export const taxDocumentPdf = (content) =>
  renderPdf({ title: `${content.title} ${content.number}`, createdAt: content.issuedAt }, (doc) => {
    let y = letterhead(doc, content);
    y = parties(doc, content, y + SECTION_GAP);
    y = table(doc, content, y + SECTION_GAP);
    y = totals(doc, content, y + SECTION_GAP);
    foot(doc, content, Math.max(y + PADDING, FOOT_TOP));
  });
