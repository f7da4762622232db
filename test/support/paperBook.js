import { grantPass, expirePasses } from '#domain/booking/passChanges';
import { withPlaces } from '#domain/booking/places';
import { saveSchedule } from '#domain/booking/scheduleChanges';
import { dailyRun } from '#domain/booking/upkeep';
import { addDays, dateOf, instantOf } from '#domain/calendar';
import { isUnfinished } from '#domain/statuses';
import { assertRecordsBalance } from './ledger.js';

const CAPACITY = 2;

const slot = (id, start, end) => ({
  id,
  label: id,
  start,
  end,
  cutoffHoursBefore: 12,
  capacity: CAPACITY,
  active: true,
});

const address = (id) => ({ id, label: id, line1: 'Shivalik Shilp', area: 'Bodakdev' });

/** A date in January 2027, whose 7th is a Thursday. Past 31 it runs on into February. */
export const jan = (day) => addDays('2026-12-31', day);

/** One customer's book with no database under it, at 11:30 on Thursday 7 January 2027. */
export function openPaperBook() {
  const taken = [];
  const paper = {
    book: { userId: 'asha', passes: [], schedules: [], deliveries: [] },
    world: {
      now: instantOf(jan(7), '11:30'),
      slots: [
        slot('morning', '09:00', '10:00'),
        slot('lunch', '12:30', '13:30'),
        slot('evening', '16:00', '17:00'),
      ],
      slotLoads: [],
      closedDays: [],
      addresses: [address('office'), address('home')],
    },
    entries: [],
    messages: [],

    run(operation, input) {
      const { book, entries, messages, places, report } = operation(paper.book, paper.world, input);
      Object.assign(paper, { book, world: withPlaces(paper.world, places) });
      paper.entries.push(...entries);
      paper.messages.push(...messages);
      taken.push(...places);
      const { slotLoads } = withPlaces({}, taken);
      assertRecordsBalance({ ...book, creditEntries: paper.entries, slotLoads });
      return report;
    },

    buy(passId, meals, validityDays, type = 'salad') {
      const product = { id: passId, type, name: passId, meals, validityDays, pricePaise: 100 };
      return paper.run(grantPass, { passId, paymentId: null, product, watched: true });
    },

    /** One salad at lunch in the office, on Monday, Wednesday and Friday. */
    usual: { type: 'salad', slotId: 'lunch', qty: 1, addressId: 'office' },
    settings: (changes) => ({ ...paper.usual, days: [1, 3, 5], startDate: jan(7), ...changes }),
    schedule: (changes) => paper.run(saveSchedule, paper.settings(changes)),

    /** The newest delivery on a date. */
    on: (date) => paper.book.deliveries.findLast((delivery) => delivery.date === date),
    act: (operation, date, input) =>
      paper.run(operation, { deliveryId: paper.on(date).id, ...input }),
    pass: (passId) => paper.book.passes.find(({ id }) => id === passId),

    /** The bowls still to come, as `{ date: qty }`. */
    bowls: () =>
      paper.book.deliveries
        .filter(isUnfinished)
        .reduce((all, { date, qty }) => ({ ...all, [date]: qty + (all[date] ?? 0) }), {}),

    goTo: (date, time) => void (paper.world = { ...paper.world, now: instantOf(date, time) }),

    /** Other customers take every place in a slot on `dates`, or with a negative count free them. */
    crowd(slotId, dates, count = CAPACITY) {
      const places = dates.map((date) => ({ date, slotId, count }));
      paper.world = withPlaces(paper.world, places);
    },

    /** Each day the kitchen delivers and the jobs run, until just after 06:00 on `lastDate`. */
    liveUntil(lastDate) {
      for (let date = dateOf(paper.world.now); date < lastDate; date = addDays(date, 1)) {
        const deliveries = paper.book.deliveries.map((one) =>
          isUnfinished(one) && one.date <= date ? { ...one, status: 'delivered' } : one,
        );
        paper.book = { ...paper.book, deliveries };
        paper.goTo(addDays(date, 1), '00:05');
        paper.run(expirePasses);
        paper.goTo(addDays(date, 1), '06:00');
        paper.run(dailyRun);
      }
    },
  };
  return paper;
}

/** A paper book with one pass, 'first', and the usual schedule with `changes`. */
export function scheduledPaperBook(meals = 20, validityDays = 60, changes = {}) {
  const paper = openPaperBook();
  paper.buy('first', meals, validityDays);
  paper.schedule(changes);
  return paper;
}
