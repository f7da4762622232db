import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, MINUTE, SECOND } from '#domain/calendar';
import { withProviders } from '../../dev/functions/devBackend.js';
import { callerWith } from '../../dev/seed/people.js';
import { textsFromAddress, textsInAll } from '../../functions/src/accounts/codeCaps.js';
import { checkDailyCaps } from '../../functions/src/platform/dailyCaps.js';
import { unpluggedProviders } from '../../functions/src/platform/providers.js';
import { openKitchen, THURSDAY } from '../support/kitchen.js';
import { codeSentTo, otherThan } from '../support/signIn.js';

const PHONE = '+919825012345';

const uidIn = ({ token }) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;

async function atOnce(times, attempt) {
  const results = await Promise.allSettled(Array.from({ length: times }, attempt));
  return results.map(({ reason }) => reason?.message ?? 'accepted');
}

const tally = (answers, pattern) => answers.filter((answer) => pattern.test(answer)).length;

async function open() {
  const kitchen = await openKitchen({ catalogue: false });
  return {
    ...kitchen,
    after: (time) => kitchen.providers.clock.set(THURSDAY + time),
    verify: (code, phone = PHONE) => kitchen.call('verifyOtp', { phone, code }),
    callUsing: (providers) => callerWith(withProviders(kitchen.backend, providers)),
    async request(typed = PHONE) {
      await kitchen.call('requestOtp', { phone: typed });
      return codeSentTo(kitchen, PHONE);
    },
  };
}

/** Makes `cap` the only counter of the day, with one use left. */
async function nearlyUseUp({ store, all }, cap) {
  await store.transact(async (tx) => (await checkDailyCaps(tx, THURSDAY, [cap]))());
  const [{ id }] = await all('dailyCaps');
  await store.update('dailyCaps', id, { count: cap.limit - 1 });
}

describe('a sign-in code', { concurrency: 2 }, () => {
  test('is given up on when the provider hangs, and still works if it arrives', async () => {
    const { callUsing, verify } = await open();
    let text;
    const sms = { send: (phone, body) => new Promise(() => (text = body)) };
    await assert.rejects(callUsing({ sms })('requestOtp', { phone: PHONE }), /couldn't send/);
    assert.ok(uidIn(await verify(text.slice(0, 6))));
  });

  test('opens one account, however the number is typed', async () => {
    const { request, verify, auth } = await open();
    const first = await verify(await request('+91 98250 12345'), '9825012345');
    const second = await verify(await request('098250-12345'), '91 98250 12345');
    assert.equal(uidIn(first), uidIn(second));
    assert.equal((await auth.getUser(uidIn(first))).phoneNumber, PHONE);
  });

  test('is stored with neither itself nor its number readable, and needs the same key', async () => {
    const { request, all, callUsing } = await open();
    const code = await request();
    const stored = JSON.stringify([await all('signInCodes'), await all('dailyCaps')]);
    assert.match(stored, /"codeHash":"[0-9a-f]{64}"/);
    assert.doesNotMatch(stored, new RegExp(`\\b${code}\\b|9825012345`));
    const call = callUsing({ codeKey: () => 'another key' });
    await assert.rejects(call('verifyOtp', { phone: PHONE, code }), { reason: 'bad-code' });
  });

  test('is refused with no key or no provider', async () => {
    const { callUsing, all } = await open();
    const keyless = callUsing({ codeKey: () => '' });
    const input = { phone: PHONE, code: '123456' };
    await assert.rejects(keyless('requestOtp', input), { reason: 'not-set-up' });
    await assert.rejects(keyless('verifyOtp', input), { reason: 'not-set-up' });
    await assert.rejects(callUsing(unpluggedProviders)('requestOtp', input), /isn't set up yet/);
    assert.deepEqual(await all('devFeed'), []);
  });

  test('is not sent to a short number, and a short code costs no try', async () => {
    const { call, request, verify, all } = await open();
    await assert.rejects(call('requestOtp', { phone: '98250' }), {
      details: { reason: 'bad-input', field: 'phone', message: 'Enter a 10-digit mobile number' },
    });
    assert.deepEqual(await all('signInCodes'), []);
    const code = await request();
    await assert.rejects(verify('123'), /Enter the 6-digit code/);
    await assert.rejects(verify(otherThan(code)), /isn't right. 4 tries left/);
  });

  test('works once, even when sent five times together, and only for its number', async () => {
    const { request, verify } = await open();
    const code = await request();
    await assert.rejects(verify(code, '9825054321'), /No code was sent/);
    const answers = await atOnce(5, () => verify(code));
    assert.deepEqual([tally(answers, /accepted/), tally(answers, /already been used/)], [1, 4]);
  });

  test('lasts five minutes', async () => {
    const { request, verify, after } = await open();
    const late = await request();
    after(5 * MINUTE);
    await assert.rejects(verify(late), /has expired/);
    const inTime = await request();
    after(10 * MINUTE - 1);
    assert.ok(uidIn(await verify(inTime)));
  });

  test('can be sent again after 30 seconds, and no sooner', async () => {
    const { request, verify, after, all } = await open();
    assert.equal(tally(await atOnce(4, () => request()), /Wait 30 seconds/), 3);
    after(29 * SECOND);
    await assert.rejects(request(), /Wait 1 second /);
    after(30 * SECOND);
    assert.ok(uidIn(await verify(await request())));
    assert.equal((await all('devFeed')).length, 2);
  });

  test('takes five tries, even from 20 guesses at once', async () => {
    const { request, verify, all } = await open();
    const code = await request();
    const answers = await atOnce(20, () => verify(otherThan(code)));
    assert.deepEqual([tally(answers, /isn't right/), tally(answers, /Too many wrong/)], [4, 16]);
    assert.equal(Math.max(...(await all('dailyCaps')).map(({ count }) => count)), 5);
    await assert.rejects(verify(code), /Too many wrong tries/);
  });

  test('goes to a number ten times a day, not counting those that we failed to send', async () => {
    const { request, after, callUsing } = await open();
    const sms = { send: () => Promise.reject(new Error('The provider is down')) };
    await assert.rejects(callUsing({ sms })('requestOtp', { phone: PHONE }), /couldn't send/);
    for (let sent = 1; sent <= 10; sent += 1) {
      await request();
      after(sent * MINUTE);
    }
    await assert.rejects(request(), /too many codes for this number/);
    after(DAY);
    assert.match(await request(), /^\d{6}$/);
  });

  test('is refused for the day after 20 wrong guesses at a number', async () => {
    const { request, verify, after } = await open();
    let code;
    for (let round = 1; round <= 5; round += 1) {
      code = await request();
      await atOnce(4, () => verify(otherThan(code)));
      after(round * MINUTE);
    }
    await assert.rejects(verify(code), /too many wrong codes/);
    await assert.rejects(request(), /too many wrong codes/);
    after(DAY);
    assert.ok(uidIn(await verify(await request())));
  });

  test("is capped for one caller's address, and not for the next", async () => {
    const kitchen = await open();
    await nearlyUseUp(kitchen, textsFromAddress('office'));
    const ask = (ip, phone) => callerWith(kitchen.backend, undefined, ip)('requestOtp', { phone });
    await ask('office', '9825000011');
    await assert.rejects(ask('office', '9825000012'), /from this network/);
    await ask('home', '9825000012');
  });

  test('is capped in all', async () => {
    const kitchen = await open();
    await nearlyUseUp(kitchen, textsInAll);
    const answers = await atOnce(3, (_, i) =>
      kitchen.call('requestOtp', { phone: `982500001${i}` }),
    );
    assert.deepEqual([tally(answers, /accepted/), tally(answers, /any more codes today/)], [1, 2]);
  });
});
