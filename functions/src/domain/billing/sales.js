// A month is 'YYYY-MM' in India.
import * as v from 'valibot';
import { sumOf } from '../booking/book.js';
import { addDays, dateOf, datesFrom } from '../calendar.js';
import { form } from '../fields.js';

const WEEK_STARTS = ['01', '08', '15', '22', '29'];
const FIGURES = ['totalPaise', 'taxablePaise', 'cgstPaise', 'sgstPaise'];

export const monthOf = (date) => date.slice(0, 7);
export const firstDayOf = (month) => `${month}-01`;
export const monthAfter = (month) => monthOf(addDays(firstDayOf(month), 31));
export const monthBefore = (month) => monthOf(addDays(firstDayOf(month), -1));

export const monthInput = form({
  month: v.pipe(v.string('Pick a month'), v.regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Pick a month')),
});

const sumIn = (documents, figure) => sumOf(documents, (document) => document[figure]);

const tally = (documents) => ({
  count: documents.length,
  totalPaise: sumIn(documents, 'totalPaise'),
});

/** The month's weeks, or its first seven days while it is no older than that. */
function periodsOf(month, today) {
  const firstDays = datesFrom(firstDayOf(month), 7);
  if (firstDays.includes(today)) return firstDays.map((date) => ({ from: date, to: date }));
  const lastDay = addDays(firstDayOf(monthAfter(month)), -1);
  const starts = WEEK_STARTS.map((day) => `${month}-${day}`).filter((from) => from <= lastDay);
  return starts.map((from, i) => ({ from, to: starts[i + 1] ? addDays(from, 6) : lastDay }));
}

const issuedIn = ({ from, to }, documents) =>
  documents.filter(({ issuedAt }) => from <= dateOf(issuedAt) && dateOf(issuedAt) <= to);

function byPass(invoices) {
  const keyOf = ({ item }) => `${item.type} ${item.name}`;
  return [...new Set(invoices.map(keyOf))]
    .map((key) => {
      const sold = invoices.filter((invoice) => keyOf(invoice) === key);
      return { type: sold[0].item.type, name: sold[0].item.name, ...tally(sold) };
    })
    .sort((a, b) => b.totalPaise - a.totalPaise);
}

/** A credit note counts in the month it was issued, whenever its pass was sold. */
export const salesSummary = (month, { invoices, creditNotes }, today) => ({
  sold: tally(invoices),
  refunded: tally(creditNotes),
  net: Object.fromEntries(
    FIGURES.map((figure) => [figure, sumIn(invoices, figure) - sumIn(creditNotes, figure)]),
  ),
  periods: periodsOf(month, today).map((period) => ({
    ...period,
    ...tally(issuedIn(period, invoices)),
  })),
  passes: byPass(invoices),
});
