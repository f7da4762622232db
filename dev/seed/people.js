import { definitions } from '../../functions/src/definitions.js';
import { newUser } from '../../functions/src/domain/accounts/newUser.js';
import { invoke } from '../../functions/src/platform/invoke.js';

/** The claims of someone who signed in with a phone code. */
export const tokenOf = ({ uid, role = 'customer', phone }) => ({
  uid,
  phone_number: phone,
  firebase: { sign_in_provider: 'custom' },
  ...(role !== 'customer' && { role }),
});

/** Calls the server in this process, through the same checks as a request from the app. */
export const callerWith =
  (backend, token, ip = 'this process') =>
  (name, data) =>
    invoke(definitions.calls[name], backend, { token, ip, data });

/** Makes an account with a profile, and gives the person with a `call(name, data)` of their own. */
export async function addPerson(backend, person) {
  const { uid, phone, role = 'customer' } = person;
  await backend.auth.createUser({ uid, phoneNumber: phone ?? undefined });
  if (role !== 'customer') await backend.auth.setCustomUserClaims(uid, { role });
  await backend.store.set('users', uid, newUser(person, await backend.providers.clock.now()));
  return { ...person, call: callerWith(backend, tokenOf(person)) };
}
