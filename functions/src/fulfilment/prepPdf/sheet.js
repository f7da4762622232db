// The prep sheet: what to make, and then what to pack for each building.
import { BOWL_NAMES, BOWL_TYPES } from '../../domain/bowls.js';
import { dateOf, timeOf } from '../../domain/calendar.js';
import {
  areasOf,
  countInWords,
  countOf,
  dishesOf,
  isFinal,
  slotsOf,
} from '../../domain/fulfilment/prep.js';
import { clockTime, listed, shortDate, timeRange } from '../../domain/wording.js';
import { drawMark, INKS } from '../../platform/pdf/document.js';
import { writeText } from '../../platform/pdf/text.js';

const MARGIN = 40;
const WIDTH = 515;
const ROW = 20;
const BAND = 26;
const PAD = 10;
const ACROSS = { x: MARGIN + PAD, width: WIDTH - 2 * PAD, maxLines: 1 };

const column = (offset, width, style) => ({ x: ACROSS.x + offset, width, size: 9, ...style });
const MAKE = [
  column(0, 300, { face: 'strong', size: 11 }),
  column(310, 100, { color: INKS.soft }),
  column(415, 80, { face: 'title', size: 12, align: 'right' }),
];
const PACK = [
  column(0, 105),
  column(110, 165),
  column(280, 90),
  ...[375, 415, 455].map((offset) => column(offset, 40, { align: 'right' })),
];
const PACK_TITLES = [
  ...['Area', 'Building', 'Rider', 'Drops'],
  ...BOWL_TYPES.map((type) => BOWL_NAMES[type].title),
];

// Paper outlasts the day, so it never says "today".
const stamp = (instant) => `${shortDate(dateOf(instant))}, ${clockTime(timeOf(instant))}`;

/** Writes bands and rows down the page from `y`, turning it when they no longer fit. */
function tableOn(doc, y) {
  function makeRoom(height) {
    if (y + height <= doc.page.height - MARGIN) return false;
    doc.addPage();
    y = MARGIN;
    return true;
  }

  function row(columns, cells, { onNewPage, ...style } = {}) {
    if (makeRoom(ROW)) onNewPage?.();
    cells.forEach((cell, i) => {
      const top = y + 14 - columns[i].size * 1.08;
      writeText(doc, cell, { ...columns[i], y: top, maxLines: 1, ...style });
    });
    y += ROW;
    doc.moveTo(MARGIN, y).lineTo(MARGIN + WIDTH, y);
    doc.lineWidth(0.5).stroke(INKS.line);
  }

  function band(title, aside) {
    y += ROW;
    makeRoom(BAND + 4 * ROW);
    doc.roundedRect(MARGIN, y, WIDTH, BAND, 6).fill(INKS.tint);
    writeText(doc, title, { ...ACROSS, width: 240, y: y + 4.5, face: 'title', size: 12 });
    writeText(doc, aside, { ...ACROSS, y: y + 7, face: 'strong', size: 8.5, align: 'right' });
    y += BAND + 2;
  }

  return { row, band };
}

const listDishes = (table, orders) =>
  dishesOf(orders).forEach(({ name, type, bowls }) =>
    table.row(MAKE, [name, BOWL_NAMES[type].title, bowls]),
  );

function packingCellsOf(area, { name, orders }) {
  const riders = [...new Set(orders.map(({ riderName }) => riderName))].filter(Boolean);
  const bowls = BOWL_TYPES.map((type) => countOf(orders.filter((one) => one.type === type)).bowls);
  return [area.name, name, listed(riders), orders.length, ...bowls];
}

function listSlot(table, slot, now) {
  const state = isFinal(slot, now) ? 'Final' : `Open until ${stamp(slot.cutoffAt)}`;
  const head = () =>
    table.band(`${slot.label}, ${timeRange(slot)}`, `${countInWords(slot)} · ${state}`);
  const titles = () => table.row(PACK, PACK_TITLES, { face: 'strong', color: INKS.soft });
  function onNewPage() {
    head();
    titles();
  }

  head();
  listDishes(table, slot.orders);
  titles();
  for (const area of areasOf(slot.orders)) {
    area.buildings.forEach((one) => table.row(PACK, packingCellsOf(area, one), { onNewPage }));
  }
}

export function drawSheet(doc, { date, orders, now }) {
  const top = { x: MARGIN + 46, width: WIDTH - 46 };
  drawMark(doc, { x: MARGIN, y: MARGIN, size: 36 });
  writeText(doc, `Prep sheet, ${shortDate(date)}`, {
    ...top,
    y: MARGIN + 3,
    face: 'title',
    size: 20,
  });
  const printed = { ...top, y: MARGIN + 15, size: 9, color: INKS.soft, align: 'right' };
  writeText(doc, `As of ${stamp(now)}`, printed);

  const table = tableOn(doc, MARGIN + 36);
  const slots = slotsOf(orders);
  if (slots.length > 1) {
    table.band('All day', countInWords(countOf(orders)));
    listDishes(table, orders);
  }
  slots.forEach((slot) => listSlot(table, slot, now));
}
