// Five weeks in the demo kitchen, lived through the real calls and jobs on a clock that stands still.
import { randomUUID } from 'node:crypto';
import {
  addDays,
  dateOf,
  instantOf,
  isSunday,
  weekdayOf,
} from '../../functions/src/domain/calendar.js';
import { withProviders } from '../functions/devBackend.js';
import { runJobs } from '../functions/runJobs.js';
import { createStillClock } from '../functions/standIns/clock.js';
import { LOGINS } from '../logins.js';
import { progressTo } from './historyDrops.js';
import { HETAL_HOME, HETAL_OFFICE, REGULARS } from './historyPeople.js';
import { addPerson, callerWith, tokenOf } from './people.js';
import { buyPass } from './purchases.js';

const request = (person, name, data) => person.call(name, { ...data, requestId: randomUUID() });

const saveAddress = async (person, address) =>
  (await request(person, 'saveAddress', address)).addressId;

/** Tells dates by their distance from today, so the story fits whatever weekday the demo starts on. */
function openStory(devBackend, now) {
  const today = dateOf(now);
  const clock = createStillClock(now);
  const day = (offset) => addDays(today, offset);
  return {
    backend: withProviders(devBackend, { clock }),
    day,
    goTo: (offset, time) => clock.set(instantOf(day(offset), time)),
    weekdays: (...offsets) => offsets.map((offset) => ((weekdayOf(today) - 1 + offset) % 6) + 1),
  };
}

/** Moves each scheduled delivery on to the status that `statusOf` gives it. */
async function cook({ store }, statusOf) {
  const waiting = await store.find(store.query('deliveries').where('status', '==', 'scheduled'));
  await store.batch((batch) => {
    for (const delivery of waiting.filter((one) => statusOf(one) !== 'scheduled')) {
      batch.update('deliveries', delivery.id, progressTo(statusOf(delivery), delivery));
    }
  });
}

async function skipSalad({ store }, person, date) {
  const own = store.query('deliveries').where('scheduleId', '==', `${person.uid}_salad`);
  const [{ id }] = await store.find(own.where('date', '==', date));
  await person.call('skipDelivery', { deliveryId: id });
}

/** A first pass eaten to the end, a renewal, a shared lunch, a skip, and then fruit as well. */
async function liveFiveWeeks({ backend, day, goTo, weekdays }, hetal) {
  await backend.store.update('users', hetal.uid, { createdAt: instantOf(day(-37), '10:00') });
  goTo(-37, '10:05');
  const addressId = await saveAddress(hetal, HETAL_OFFICE);
  goTo(-37, '10:10');
  const homeId = await saveAddress(hetal, HETAL_HOME);
  const lunch = { type: 'salad', slotId: 'lunch', qty: 1, addressId };
  const days = weekdays(0, 2, 4);
  const addressByDay = { [Math.max(...days)]: homeId };
  await buyPass(backend, hetal, 'salad-10');
  await hetal.call('saveSchedule', { ...lunch, days, addressByDay, startDate: day(-36) });

  goTo(-28, '06:00');
  await runJobs(backend, ['bookSchedules']);
  goTo(-16, '18:40');
  await buyPass(backend, hetal, 'salad-20', { couponCode: 'TEAM200' });

  goTo(-11, '15:20');
  const date = isSunday(day(-10)) ? day(-8) : day(-10);
  await request(hetal, 'addExtraDelivery', { ...lunch, date, qty: 2 });
  goTo(-8, '19:05');
  await skipSalad(backend, hetal, day(-7));

  await cook(backend, (delivery) => (delivery.date < day(-6) ? 'delivered' : 'scheduled'));
  goTo(-6, '00:05');
  await runJobs(backend, ['expirePasses']);
  goTo(-6, '06:00');
  await runJobs(backend, ['bookSchedules']);

  goTo(-5, '16:15');
  await buyPass(backend, hetal, 'fruit-10');
  const snack = { ...lunch, type: 'fruit', slotId: 'evening', days: weekdays(0, 1, 3) };
  await hetal.call('saveSchedule', { ...snack, startDate: day(-4) });
}

async function addRegulars({ backend, day, goTo, weekdays }) {
  goTo(-3, '09:30');
  const days = weekdays(0, 1, 3, 5);
  for (const { person: details, address, plan } of REGULARS) {
    const person = await addPerson(backend, details);
    const addressId = await saveAddress(person, address);
    await buyPass(backend, person, `${plan.type}-20`);
    await person.call('saveSchedule', { ...plan, addressId, days, startDate: day(-2) });
  }
}

/** Leaves the demo customer with lunch packed, fruit past its cutoff, and open days to come. */
export async function seedHistory(devBackend, now) {
  const story = openStory(devBackend, now);
  const { backend, day, goTo } = story;
  const hetal = { ...LOGINS.customer, call: callerWith(backend, tokenOf(LOGINS.customer)) };
  await liveFiveWeeks(story, hetal);
  await addRegulars(story);

  goTo(0, '06:00');
  await runJobs(backend, ['bookSchedules']);
  goTo(0, '09:12');
  await skipSalad(backend, hetal, day(7));

  await cook(backend, ({ userId, type, date }) => {
    if (date !== day(0)) return date < day(0) ? 'delivered' : 'scheduled';
    if (userId === hetal.uid) return type === 'salad' ? 'packed' : 'scheduled';
    return REGULARS.find(({ person }) => person.uid === userId).today;
  });
}
