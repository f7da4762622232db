import { prepSheetInput } from '../../domain/fulfilment/dispatch.js';
import { countOf } from '../../domain/fulfilment/prep.js';
import { Refusal } from '../../domain/refusal.js';
import { COUNTED } from '../../domain/statuses.js';
import { fullDate, shortDate } from '../../domain/wording.js';
import { PDF_FUNCTION, renderPdf } from '../../platform/pdf/document.js';
import { drawLabels } from './labels.js';
import { drawSheet } from './sheet.js';

const MOST_LABELS = 5000;

async function print({ store, now }, { date, slotId }) {
  const day = store.query('deliveries').where('date', '==', date).where('status', 'in', COUNTED);
  const orders = await store.find(slotId ? day.where('slotId', '==', slotId) : day);
  if (!orders.length) throw new Refusal('not-found', `Nothing is booked for ${shortDate(date)}.`);
  if (countOf(orders).bowls > MOST_LABELS) {
    throw new Refusal('too-many', `That is over ${MOST_LABELS} labels. Print a slot at a time.`);
  }
  const pdf = await renderPdf({ title: `Prep sheet, ${fullDate(date)}`, createdAt: now }, (doc) => {
    drawSheet(doc, { date, orders, now });
    drawLabels(doc, orders);
  });
  const slotPart = slotId ? `-${orders[0].slot.start.replace(':', '')}` : '';
  return {
    name: `Katori-prep-${date}${slotPart}.pdf`,
    mimeType: 'application/pdf',
    base64: pdf.toString('base64'),
  };
}

export const printPrepSheet = {
  access: ['kitchen'],
  input: prepSheetInput,
  // A large day takes most of an instance's memory.
  options: { ...PDF_FUNCTION, concurrency: 1 },
  run: print,
};
