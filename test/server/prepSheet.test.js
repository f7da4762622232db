import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addStaff, fillDay, FRIDAY, openFriday } from '../support/day.js';
import { openKitchen } from '../support/kitchen.js';
import { addDiner } from '../support/menu.js';
import { readPdf } from '../support/pdf.js';

async function print(operator, day) {
  const { name, base64 } = await operator.call('printPrepSheet', day);
  return { name, ...(await readPdf(Buffer.from(base64, 'base64'))) };
}

test('each bowl gets a label with its name, desk, slot, dish and allergens', async () => {
  const kitchen = await openKitchen();
  await kitchen.setClock('2027-01-06', '10:00');
  const asha = await addDiner(kitchen);
  await asha.extra('2027-01-07', { qty: 2 });
  const { name, text } = await print((await addStaff(kitchen)).nirav, { date: '2027-01-07' });

  assert.equal(name, 'Katori-prep-2027-01-07.pdf');
  assert.match(text, /2 bowls, 1 drop · Open until Thu 7 Jan, 12:30 am/);
  for (const number of [1, 2]) {
    const label = `${number} of 2 Asha 7th floor, desk 14 Shivalik Shilp, Bodakdev Thu 7 Jan, 12:30 – 1:30 pm Tofu Tikka[\\w ]* Contains milk and soy`;
    assert.match(text, new RegExp(label));
  }
});

test('a busy day turns its pages, and a slot can be printed alone', async () => {
  const { kitchen, nirav } = await openFriday();
  await fillDay(kitchen, FRIDAY, 100);
  const labelsIn = ({ text }) => text.match(/Allergens: ask the kitchen/g).length;

  const day = await print(nirav, { date: FRIDAY });
  assert.match(day.text, /All day 112 bowls, 101 drops/);
  assert.match(day.text, /હેતલ|હે તલ/);
  assert.equal(labelsIn(day), 112);
  for (const { width, height, pieces } of day.pages) {
    assert.ok(pieces.every(({ right, baseline }) => right < width - 20 && baseline < height - 30));
  }

  const evening = await print(nirav, { date: FRIDAY, slotId: 'evening' });
  assert.match(evening.text, /20 bowls, 20 drops · Final/);
  assert.equal(labelsIn(evening), 20);
  await assert.rejects(print(nirav, { date: '2027-01-09' }), /Nothing is booked for Sat 9 Jan/);
});
