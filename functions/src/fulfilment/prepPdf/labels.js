// One label a bowl, in packing order, for A4 sheets of 24 labels of 64 x 34 mm.
import { dishNameOf } from '../../domain/bowls.js';
import { containsInWords } from '../../domain/menu/clashes.js';
import { areasOf, slotsOf } from '../../domain/fulfilment/prep.js';
import { shortDate, timeRange } from '../../domain/wording.js';
import { INKS } from '../../platform/pdf/document.js';
import { toPrintableName } from '../../platform/pdf/fonts.js';
import { writeText } from '../../platform/pdf/text.js';

const MM = 72 / 25.4;
const COLUMNS = 3;
const PER_PAGE = 24;
const LABEL = { width: 64 * MM, height: 33.9 * MM };
const FIRST = { x: 6.5 * MM, y: 12.9 * MM };
const COLUMN_PITCH = 66.5 * MM;
const INSET = 9;
const COUNTER_WIDTH = 28;

function allergensInWords({ dish }) {
  if (!dish) return 'Allergens: ask the kitchen';
  return dish.allergens.length ? containsInWords(dish.allergens) : 'No listed allergens';
}

function drawLabel(doc, { order, number }, left, top) {
  const { address, qty } = order;
  const x = left + INSET;
  const width = LABEL.width - 2 * INSET;
  let y = top + 5;
  function write(text, style) {
    y = writeText(doc, text, { x, y, width, size: 7.5, maxLines: 1, ...style });
  }

  doc.roundedRect(left + 1, top + 1, LABEL.width - 2, LABEL.height - 2, 6);
  doc.lineWidth(0.5).stroke(INKS.line);
  if (qty > 1) {
    const counter = { x, y: y + 4, width, size: 8, face: 'strong', align: 'right' };
    writeText(doc, `${number} of ${qty}`, counter);
  }
  write(toPrintableName(order.firstName), {
    face: 'title',
    size: 12.5,
    width: width - COUNTER_WIDTH,
  });
  write(address.floorDesk || address.label, { face: 'strong' });
  write(`${address.line1}, ${address.area}`);
  write(`${shortDate(order.date)}, ${timeRange(order.slot)}`);
  doc.moveTo(x, y + 1.5);
  doc.lineTo(x + width, y + 1.5).stroke(INKS.line);
  y += 3;
  write(dishNameOf(order), { face: 'title', size: 9 });
  write(allergensInWords(order), { face: 'strong', size: 7, maxLines: 2 });
}

export function drawLabels(doc, orders) {
  const bowls = slotsOf(orders)
    .flatMap((slot) => areasOf(slot.orders))
    .flatMap(({ buildings }) => buildings)
    .flatMap((building) => building.orders)
    .flatMap((order) => Array.from({ length: order.qty }, (_, i) => ({ order, number: i + 1 })));

  bowls.forEach((bowl, i) => {
    const place = i % PER_PAGE;
    if (place === 0) doc.addPage();
    const left = FIRST.x + (place % COLUMNS) * COLUMN_PITCH;
    drawLabel(doc, bowl, left, FIRST.y + Math.floor(place / COLUMNS) * LABEL.height);
  });
}
