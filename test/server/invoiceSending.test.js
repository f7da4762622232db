import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { HOST } from '../../dev/emulators.js';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { buyPass } from '../../dev/seed/purchases.js';
import { definitions } from '../../functions/src/definitions.js';
import { contextOf } from '../../functions/src/platform/invoke.js';
import { createSmtpMail } from '../../functions/src/platform/smtpMail.js';
import { openKitchen, THURSDAY } from '../support/kitchen.js';
import { readPdf } from '../support/pdf.js';

/** A customer who has just paid, and a mail server that takes mail until `smtp.refusing` is set. */
async function afterPurchase(t, profile = { name: 'Asha Mehta', email: 'asha@example.com' }) {
  const smtp = { inbox: [], refusing: false };
  const catcher = await startMailCatcher(0, (mail) => {
    if (smtp.refusing) throw new Error('Mailbox busy');
    smtp.inbox.push(mail);
  });
  t.after(catcher.stop);
  smtp.url = `smtp://${HOST}:${catcher.port}`;
  const mail = createSmtpMail(() => ({ url: smtp.url, from: 'hello@katori.example' }));
  const kitchen = await openKitchen({ providers: { mail } });
  const asha = await kitchen.addPerson();
  await asha.call('saveProfile', profile);
  const { invoiceId } = await buyPass(kitchen.backend, asha, 'salad-20');
  return {
    kitchen,
    asha,
    smtp,
    invoiceId,
    stored: (collection) => kitchen.store.get(collection, invoiceId),
    trigger: async () =>
      definitions.triggers.sendInvoice.run(await contextOf(kitchen.backend), invoiceId),
    async retryAt(time, date = '2027-01-07') {
      await kitchen.setClock(date, time);
      return (await kitchen.runJobs('retryInvoices')).retryInvoices;
    },
  };
}

test('the PDF is stored for its owner and attached to a plain e-mail', async (t) => {
  const { asha, smtp, stored, trigger } = await afterPurchase(t, {
    name: '<i>હેતલ</i> Shah',
    email: 'hetal@example.com',
  });
  await trigger();

  const { userId, base64 } = await stored('invoiceFiles');
  const [
    {
      to,
      subject,
      text,
      html,
      attachments: [pdf],
    },
  ] = smtp.inbox;
  assert.equal(userId, asha.uid);
  assert.deepEqual(
    [to.text, subject, html],
    ['hetal@example.com', 'Your Katori invoice KT/26-27/000001', false],
  );
  assert.match(text, /^Hello <i>હેતલ<\/i>,.*Salad 20.*₹3,380/s);
  assert.deepEqual(
    [pdf.filename, pdf.contentType],
    ['Katori-invoice-KT-26-27-000001.pdf', 'application/pdf'],
  );
  assert.equal(pdf.content.toString('base64'), base64);
  assert.match((await readPdf(pdf.content)).text, /KT\/26-27\/000001.*Total paid ₹3,380\.00/);
  assert.equal((await stored('invoices')).mailed, true);
});

test('a trigger that repeats and meets the job sends one e-mail', async (t) => {
  const { smtp, trigger, retryAt } = await afterPurchase(t);
  await Promise.all([trigger(), trigger(), retryAt('11:30'), trigger()]);
  await retryAt('18:00');
  await trigger();
  assert.equal(smtp.inbox.length, 1);
});

test('with no address there is a PDF and no e-mail', async (t) => {
  const { smtp, stored, trigger, retryAt } = await afterPurchase(t, { name: 'Asha Mehta' });
  await trigger();
  assert.ok(await stored('invoiceFiles'));
  assert.deepEqual(await retryAt('18:00'), { done: 0, failed: 0 });
  assert.deepEqual(smtp.inbox, []);
});

test('a refused e-mail leaves the pass and the PDF, and is retried after longer waits', async (t) => {
  const { smtp, stored, trigger, retryAt } = await afterPurchase(t);
  smtp.refusing = true;
  await assert.rejects(trigger(), /Mailbox busy/);
  assert.equal((await stored('passes')).creditsLeft, 20);
  assert.ok(await stored('invoiceFiles'));
  assert.equal((await retryAt('12:30')).failed, 1);

  smtp.refusing = false;
  await retryAt('13:29');
  assert.equal(smtp.inbox.length, 0);
  await retryAt('13:30');
  assert.equal(smtp.inbox.length, 1);
});

test('a mail server that never answers is given up on, and tried again', async (t) => {
  const { smtp, stored, trigger, retryAt } = await afterPurchase(t);
  const silent = createServer((socket) => socket.resume()).listen(0, HOST);
  await once(silent, 'listening');
  t.after(() => silent.close());
  const working = smtp.url;
  smtp.url = `smtp://${HOST}:${silent.address().port}?greetingTimeout=100`;
  await assert.rejects(trigger(), { code: 'ETIMEDOUT' });
  assert.ok(await stored('invoiceFiles'));

  smtp.url = working;
  await retryAt('11:35');
  assert.equal(smtp.inbox.length, 1);
});

test('a PDF that could not be made leaves the purchase, and is made by the job', async (t) => {
  const { kitchen, smtp, invoiceId, stored, trigger, retryAt } = await afterPurchase(t);
  const { seller } = await stored('invoices');
  await kitchen.store.update('invoices', invoiceId, { seller: null });
  await assert.rejects(trigger(), TypeError);
  assert.deepEqual(
    [(await stored('payments')).status, await stored('invoiceFiles')],
    ['paid', null],
  );

  await kitchen.store.update('invoices', invoiceId, { seller });
  await retryAt('11:35');
  assert.ok(await stored('invoiceFiles'));
  assert.equal(smtp.inbox.length, 1);
});

test('mail is given up after a week, and never goes to an account that is being deleted', async (t) => {
  const [late, leaving] = await Promise.all([afterPurchase(t), afterPurchase(t)]);
  await late.retryAt('11:31', '2027-01-14');
  await leaving.kitchen.store.update('users', leaving.asha.uid, { deletionRequestedAt: THURSDAY });
  await leaving.retryAt('11:35');

  for (const { smtp, stored } of [late, leaving]) {
    assert.ok(await stored('invoiceFiles'));
    assert.deepEqual([(await stored('invoices')).mailed, smtp.inbox], [false, []]);
  }
});
