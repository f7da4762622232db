import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { newUser } from '#domain/accounts/newUser';
import { HOST, PORTS } from '../../dev/emulators.js';

const byCode = { firebase: { sign_in_provider: 'custom' } };
const staff = (role) => ({ claims: { ...byCode, role }, user: { role } });

const PEOPLE = {
  owner: { claims: byCode },
  other: { claims: { firebase: { sign_in_provider: 'google.com' } } },
  kitchen: staff('kitchen'),
  rider: staff('rider'),
  otherRider: staff('rider'),
  removedKitchen: { claims: staff('kitchen').claims },
  removedRider: { claims: staff('rider').claims },
  unclaimedKitchen: { claims: byCode, user: { role: 'kitchen' } },
  leaving: { claims: byCode, user: { deletionRequestedAt: new Date() } },
  byPassword: { claims: { firebase: { sign_in_provider: 'password' } } },
};

/**
 * An emulator project under the real rules. `as.owner`, `as.signedOut` and so on are each person's
 * Firestore, their uid being their name. `put({ path: data })` writes as the server does.
 */
export async function openRules() {
  setLogLevel('silent');
  const rules = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');
  const environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 13)}`,
    firestore: { host: HOST, port: PORTS.firestore, rules },
  });
  after(() => environment.cleanup());

  const put = (documents) =>
    environment.withSecurityRulesDisabled(async (server) => {
      const db = server.firestore();
      await Promise.all(Object.entries(documents).map(([path, data]) => db.doc(path).set(data)));
    });

  const as = { signedOut: environment.unauthenticatedContext().firestore() };
  const users = {};
  for (const [uid, { claims, user }] of Object.entries(PEOPLE)) {
    as[uid] = environment.authenticatedContext(uid, claims).firestore();
    users[`users/${uid}`] = { ...newUser({ name: uid }, new Date()), ...user };
  }
  await put(users);
  return { as, put };
}
