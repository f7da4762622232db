// The books' invariants, worked out from the raw records and not with the code that keeps them.
import assert from 'node:assert/strict';
import { dateOf } from '#domain/calendar';
import { isUnfinished } from '#domain/statuses';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const isDropped = ({ status }) => status === 'skipped' || status === 'cancelled';

function groupBy(records, keyOf) {
  const groups = {};
  for (const record of records) (groups[keyOf(record)] ??= []).push(record);
  return groups;
}

function assertPassBalances(pass, lines, draws) {
  const name = `${pass.name} (${pass.id})`;
  const net = (...reasons) =>
    sum(lines.filter(({ reason }) => reasons.includes(reason)).map(({ delta }) => delta));
  let balance = 0;
  lines.sort((a, b) => a.seq - b.seq);
  lines.forEach((line, i) => {
    balance += line.delta;
    assert.equal(line.seq, i + 1, `${name} has a gap in its statement`);
    assert.equal(line.balance, balance, `${name} has a wrong running balance`);
    assert.ok(balance >= 0 && balance <= pass.creditsTotal, `${name} was once at ${balance}`);
  });
  assert.equal(pass.creditsLeft, balance, `${name} differs from its ledger`);
  assert.equal(pass.creditsTotal, net('bought', 'made_good'), `${name} has unissued credits`);
  assert.equal(pass.creditsLapsed + net('expired', 'extended'), 0, `${name} miscounts lapses`);
  assert.equal(
    pass.creditsLeft + sum(draws.map((draw) => draw.credits)) + pass.creditsLapsed - net('voided'),
    pass.creditsTotal,
    `${name} has credits that are not left, held, lapsed or refunded`,
  );
  assert.equal(pass.status === 'active', pass.creditsLeft > 0, `${name} is wrongly ${pass.status}`);
}

function assertDeliveryIsPaid(delivery, lines, passesById) {
  const name = `The ${delivery.status} delivery of ${delivery.date} (${delivery.id})`;
  const staysSpent = delivery.madeGoodAt || delivery.cancelReason === 'account_closed_late';
  const owed = isDropped(delivery) && !staysSpent ? 0 : delivery.qty;
  const { true: madeGood = [], false: paid = [] } = groupBy(lines, (l) => l.reason === 'made_good');
  assert.equal(sum(delivery.draws.map((draw) => draw.credits)), owed, `${name} is mispaid`);
  assert.equal(sum(paid.map(({ delta }) => delta)) + owed, 0, `${name} differs from the ledger`);
  assert.equal(
    sum(madeGood.map(({ delta }) => delta)),
    delivery.madeGoodAt ? delivery.qty : 0,
    `${name} was not made good exactly once`,
  );
  if (owed) assert.equal(delivery.passId, delivery.draws[0].passId, `${name} names a wrong pass`);
  for (const { passId } of delivery.draws) {
    const [{ userId, type, expiresAt }] = passesById[passId];
    assert.deepEqual([userId, type], [delivery.userId, delivery.type], `${name} has a wrong pass`);
    assert.ok(delivery.date <= dateOf(expiresAt), `${name} comes after its pass ends`);
  }
}

const placeOf = ({ date, slotId }) => `${date}_${slotId}`;

/** Checks plain lists of records, so it serves the pure operations as well as the database. */
export function assertRecordsBalance({ passes, deliveries, creditEntries, slotLoads }) {
  const byPass = groupBy(creditEntries, (line) => line.passId);
  const byDelivery = groupBy(creditEntries, (line) => line.deliveryId);
  const passesById = groupBy(passes, (pass) => pass.id);
  const draws = groupBy(
    deliveries.flatMap((delivery) => delivery.draws),
    (draw) => draw.passId,
  );
  passes.forEach((pass) => assertPassBalances(pass, byPass[pass.id] ?? [], draws[pass.id] ?? []));
  // A removed account's deliveries keep their places, and nothing of its passes.
  deliveries
    .filter(({ userId }) => userId !== null)
    .forEach((one) => assertDeliveryIsPaid(one, byDelivery[one.id] ?? [], passesById));

  const drops = groupBy(
    deliveries.filter((delivery) => !isDropped(delivery)),
    placeOf,
  );
  assert.deepEqual(
    Object.fromEntries(slotLoads.filter((l) => l.count).map((load) => [placeOf(load), load.count])),
    Object.fromEntries(Object.entries(drops).map(([place, { length }]) => [place, length])),
    'The slot counters differ from the deliveries',
  );

  const dates = deliveries
    .filter(({ scheduleId, status }) => scheduleId && status !== 'cancelled')
    .map(({ scheduleId, date }) => `${scheduleId} ${date}`);
  assert.deepEqual(dates, [...new Set(dates)], 'A schedule booked a date twice');
}

/** Fails unless every credit and every place in the kitchen is accounted for. */
export async function assertBooksBalance(kitchen) {
  const [passes, deliveries, creditEntries, slotLoads, books] = await Promise.all(
    ['passes', 'deliveries', 'creditEntries', 'slotLoads', 'books'].map((name) =>
      kitchen.all(name),
    ),
  );
  assertRecordsBalance({ passes, deliveries, creditEntries, slotLoads });

  const indexed = new Set(
    books
      .flatMap(({ salad, fruit }) => [salad, fruit])
      .flatMap(({ passIds, deliveryIds }) => [...passIds, ...deliveryIds]),
  );
  const live = [
    ...passes.filter((p) => p.status !== 'expired'),
    ...deliveries.filter(isUnfinished),
  ];
  assert.deepEqual(
    live.filter(({ id }) => !indexed.has(id)),
    [],
    'Live records are missing from their book',
  );
}
