import assert from 'node:assert/strict';
import { dateOf, HOUR } from '#domain/calendar';
import { Refusal } from '#domain/refusal';
import { wipe } from '../../dev/seed/wipe.js';
import { addCustomer } from '../support/booking.js';
import { addStaff } from '../support/day.js';
import { openKitchen } from '../support/kitchen.js';
import { openCopy } from './copy.js';
import { CUSTOMER_ACTS } from './customerActs.js';
import { assertMoneyIsKnown, assertNothingIsLost, assertPassesEnded } from './invariants.js';
import { KITCHEN_ACTS, MONEY_JOBS, NIGHT_JOBS, runWholeJobs } from './kitchenActs.js';

const ACTS = { ...CUSTOMER_ACTS, ...KITCHEN_ACTS };
const CUSTOMERS = 3;

async function openRun() {
  const kitchen = await openKitchen();
  // Ties are broken by id, so with random ids a seed would not replay.
  let ids = 0;
  kitchen.store.newId = () => `id-${String((ids += 1)).padStart(6, '0')}`;
  // A month before the invoice numbers restart.
  await kitchen.setClock('2027-03-01', '09:00');
  const staff = await addStaff(kitchen);
  return { kitchen, staff, customers: [], ...(await openCopy(kitchen)) };
}

const customersWho = ({ customers, records }, areLeaving) =>
  customers.filter(({ uid }) =>
    records.users.some(
      (user) => user.id === uid && Boolean(user.deletionRequestedAt) === areLeaving,
    ),
  );

async function fillSeats(run) {
  while (customersWho(run, false).length < CUSTOMERS) {
    run.customers.push(await addCustomer(run.kitchen));
    await run.refresh();
  }
}

function prepare(run, now, { seat, acts }, number) {
  const staying = customersWho(run, false);
  const shared = { ...run, now, today: dateOf(now), leavers: customersWho(run, true) };
  return acts.flatMap(({ dice, seatsAway }, i) => {
    const customer = staying[(seat + seatsAway) % staying.length];
    const own = (name) => run.records[name].filter(({ userId }) => userId === customer.uid);
    const send = ACTS[dice.name]({ ...shared, customer, own, requestId: `${number}-${i}` }, dice);
    return send ? [{ name: dice.name, send }] : [];
  });
}

/** Whether the server accepted it. Any failure but a refusal is a fault. */
const isAccepted = ({ send }) =>
  send().then(
    () => true,
    (error) => (error instanceof Refusal ? false : Promise.reject(error)),
  );

async function assertRepeatMovesNothing({ records, refresh }, request) {
  const counts = () =>
    ['creditEntries', 'deliveries', 'invoices', 'creditNotes'].map((name) => records[name].length);
  const before = counts();
  await isAccepted(request);
  await refresh();
  assert.deepEqual(counts(), before, `Repeating ${request.name} moved credits or money`);
}

/** Gives the names of the acts that the server accepted. */
async function takeStep(run, step, number) {
  const { kitchen, records, refresh } = run;
  const { clock } = kitchen.providers;
  await fillSeats(run);
  const before = { ...records };
  const then = await clock.now();
  const now = then + step.hoursLater * HOUR;
  const isNewDay = dateOf(now) > dateOf(then);

  if (now > then) {
    // These run every few minutes, so no leap of the clock can pass over them.
    await runWholeJobs(kitchen, MONEY_JOBS);
    await refresh();
    assertMoneyIsKnown(records);
    clock.set(now);
  }

  const requests = prepare(run, now, step, number);
  const sent = step.repeat === 'at once' ? [...requests, ...requests] : requests;
  const [accepted] = await Promise.all([
    Promise.all(sent.map(isAccepted)),
    isNewDay && runWholeJobs(kitchen, NIGHT_JOBS),
  ]);
  await refresh();

  // After an overlap a repeat may rightly do more, as when a purchase has brought it credits.
  if (step.repeat === 'afterwards' && requests.length === 1 && !isNewDay) {
    await assertRepeatMovesNothing(run, requests[0]);
  }
  if (isNewDay) assertPassesEnded(records, now);
  await assertNothingIsLost(records, before, now);
  return requests.filter((_, i) => accepted[i]).map(({ name }) => name);
}

/** Takes a new kitchen through `steps`, and gives the names of the acts that were accepted. */
export async function simulate(steps) {
  const run = await openRun();
  const accepted = [];
  for (const [i, step] of steps.entries()) {
    try {
      accepted.push(...(await takeStep(run, step, i + 1)));
    } catch (cause) {
      throw new Error(`Step ${i + 1}: ${cause.message}\n${JSON.stringify(step)}`, { cause });
    }
  }
  await run.assertMissedNothing();
  await wipe(run.kitchen);
  return accepted;
}
