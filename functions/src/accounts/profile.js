import { newUser } from '../domain/accounts/newUser.js';
import { profileInput } from '../domain/accounts/profile.js';
import { Refusal } from '../domain/refusal.js';
import { isOpen, isUnfinished, UNFINISHED } from '../domain/statuses.js';
import { firstNameOf } from '../domain/wording.js';
import { refuseIfLeaving } from '../platform/caller.js';

// The token is not believed, since it can outlive its role and even its account.
async function createProfile({ auth, caller: { uid }, now }, tx, details) {
  const [account] = (await auth.getUsers([{ uid }])).users;
  if (!account) throw new Refusal('signed-out', 'Please sign in again.');
  const invite = await tx.get('staffInvites', uid);
  if (invite) tx.remove('staffInvites', uid);
  const phone = account.phoneNumber;
  tx.create('users', uid, newUser({ ...details, phone, role: invite?.role }, now));
}

// An open skip counts too, since it can still be put back.
async function renameOnDeliveries({ store, caller, now }, tx, firstName) {
  const own = store.query('deliveries').where('userId', '==', caller.uid);
  const deliveries = await store.find(own.where('status', 'in', [...UNFINISHED, 'skipped']));
  deliveries
    .filter((delivery) => isUnfinished(delivery) || isOpen(delivery, now))
    .forEach(({ id }) => tx.update('deliveries', id, { firstName }));
}

export const saveProfile = {
  access: 'signedIn',
  input: profileInput,
  run: (ctx, details) =>
    ctx.store.transact(async (tx) => {
      const user = await tx.get('users', ctx.caller.uid);
      if (!user) return createProfile(ctx, tx, details);
      refuseIfLeaving(user);
      tx.update('users', user.id, details);
      const firstName = firstNameOf(details.name);
      if (firstName !== firstNameOf(user.name)) await renameOnDeliveries(ctx, tx, firstName);
    }),
};
