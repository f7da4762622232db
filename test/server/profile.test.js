import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { callerWith, tokenOf } from '../../dev/seed/people.js';
import { openKitchen, THURSDAY } from '../support/kitchen.js';
import { codeSentTo, otherThan } from '../support/signIn.js';

const kitchen = await openKitchen({ catalogue: false });
const { auth, store } = kitchen;
const profileOf = ({ uid }) => store.get('users', uid);

/** Someone who has signed in, and has no profile yet. */
async function newcomer(phoneNumber, claims) {
  const { uid } = await auth.createUser({ phoneNumber });
  return { uid, call: callerWith(kitchen.backend, { ...tokenOf({ uid }), ...claims }) };
}

describe('a profile', () => {
  test('is made once, and keeps a typed e-mail out of Auth and a typed role out of itself', async () => {
    const asha = await newcomer('+919825011111');
    const typed = { name: ' Asha  Mehta', email: 'Asha@Example.com', role: 'kitchen' };
    await asha.call('saveProfile', typed);
    await store.update('users', asha.uid, { theme: 'dark' });
    await asha.call('saveProfile', typed);

    const { name, email, phone, role, theme } = await profileOf(asha);
    assert.deepEqual(
      [name, email, phone, role, theme],
      ['Asha Mehta', 'asha@example.com', '+919825011111', 'customer', 'dark'],
    );
    assert.equal((await auth.getUser(asha.uid)).email, undefined);
  });

  test('takes its role from an invitation, whatever the token says, and keeps it', async () => {
    const invited = await newcomer('+919825022222');
    const operator = await kitchen.addPerson({ role: 'kitchen' });
    await operator.call('grantRole', { phone: '+919825022222', role: 'rider' });
    await invited.call('saveProfile', { name: 'Imran' });
    await invited.call('saveProfile', { name: 'Imran Shaikh' });
    assert.equal((await profileOf(invited)).role, 'rider');

    const removed = await newcomer('+919825033333', { role: 'kitchen' });
    await removed.call('saveProfile', { name: 'Nirav' });
    assert.equal((await profileOf(removed)).role, 'customer');
  });

  test('refuses bad input beside its field, and writes nothing', async () => {
    const person = await newcomer();
    for (const [typed, field, message] of [
      [{}, 'name', 'Enter your name'],
      [{ name: 'a'.repeat(10_000) }, 'name', 'Keep your name to 60 characters or fewer'],
      [{ name: 'Asha', email: 'asha@' }, 'email', 'Enter an e-mail address like name@company.com'],
    ]) {
      const details = { reason: 'bad-input', field, message };
      await assert.rejects(person.call('saveProfile', typed), { details });
    }
    assert.equal(await profileOf(person), null);
  });

  test('is refused when signed out, in by password, removed or being deleted', async () => {
    const byPassword = await newcomer(undefined, { firebase: { sign_in_provider: 'password' } });
    const removed = await newcomer();
    await auth.deleteUser(removed.uid);
    for (const { call } of [kitchen, byPassword, removed]) {
      await assert.rejects(call('saveProfile', { name: 'Asha' }), { reason: 'signed-out' });
    }
    const leaving = await kitchen.addPerson();
    await store.update('users', leaving.uid, { deletionRequestedAt: THURSDAY });
    await assert.rejects(leaving.call('saveProfile', { name: 'Asha' }), /being deleted/);
  });

  test('passes a new name to its own unfinished deliveries, and no others', async () => {
    const asha = await kitchen.addPerson();
    const deliveries = {
      a: { userId: asha.uid, status: 'scheduled' },
      b: { userId: asha.uid, status: 'out_for_delivery' },
      c: { userId: asha.uid, status: 'skipped', cutoffAt: THURSDAY + 1 },
      d: { userId: asha.uid, status: 'skipped', cutoffAt: THURSDAY },
      e: { userId: asha.uid, status: 'delivered' },
      f: { userId: 'someone-else', status: 'scheduled' },
    };
    for (const [id, delivery] of Object.entries(deliveries)) {
      await store.set('deliveries', id, { ...delivery, firstName: 'Asha' });
    }
    await asha.call('saveProfile', { name: 'Usha Mehta' });
    const after = await store.getMany('deliveries', Object.keys(deliveries));
    assert.equal(after.map(({ firstName }) => firstName).join(), 'Usha,Usha,Usha,Asha,Asha,Asha');
  });
});

describe('adding a phone', () => {
  const googleUser = () => kitchen.addPerson({ phone: null });

  async function proofOf(phone) {
    await kitchen.call('requestOtp', { phone });
    return { phone, code: await codeSentTo(kitchen, phone) };
  }

  test('needs the right code, is safe to repeat, and makes the number sign in here', async () => {
    const meera = await googleUser();
    const proof = await proofOf('+919825044444');
    const guess = { ...proof, code: otherThan(proof.code) };
    await assert.rejects(meera.call('linkPhone', guess), { reason: 'bad-code' });
    assert.equal((await profileOf(meera)).phone, null);

    await meera.call('linkPhone', proof);
    await meera.call('linkPhone', proof);
    assert.equal((await profileOf(meera)).phone, proof.phone);
    assert.equal((await auth.getUserByPhoneNumber(proof.phone)).uid, meera.uid);
    await assert.rejects(meera.call('linkPhone', await proofOf('+919825055555')), /already has/);
  });

  test("refuses a customer's number, and one that was given a staff role", async () => {
    const meera = await googleUser();
    const asha = await kitchen.addPerson();
    const invited = { phone: '+919825066666', ...(await newcomer('+919825066666')) };
    await auth.setCustomUserClaims(invited.uid, { role: 'rider' });
    for (const { phone, uid } of [asha, invited]) {
      await assert.rejects(meera.call('linkPhone', await proofOf(phone)), /another Katori account/);
      assert.equal((await auth.getUserByPhoneNumber(phone)).uid, uid);
    }
    assert.equal((await profileOf(meera)).phone, null);
  });

  test('takes over a number whose sign-up was left before Profile setup', async () => {
    const meera = await googleUser();
    await newcomer('+919825077777');
    await meera.call('linkPhone', await proofOf('+919825077777'));
    assert.equal((await auth.getUserByPhoneNumber('+919825077777')).uid, meera.uid);
  });
});
