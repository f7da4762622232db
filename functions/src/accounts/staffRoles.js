// A role counts only while the token's claim and the profile agree. Until someone has a profile,
// their role waits in `staffInvites`.
import { sumOf } from '../domain/booking/book.js';
import { Refusal } from '../domain/refusal.js';
import {
  dropsFateInWords,
  passesFateInWords,
  roleGrantInput,
  roleRemovalInput,
  STAFF_ROLES,
  staffNameOf,
} from '../domain/accounts/staff.js';
import { UNFINISHED } from '../domain/statuses.js';
import { recordStaffAction } from '../platform/audit.js';
import { authUserFor } from './signIn.js';
import { releaseDrops } from './staffDrops.js';
import { refuseIfLastOperator } from './staffGuard.js';

/** Someone's profile, or else their invitation, or null. */
async function standingOf(reader, userId) {
  const { users, staffInvites } = await reader.getEach({ users: [userId], staffInvites: [userId] });
  return users[0] ?? (staffInvites[0] ? { ...staffInvites[0], invited: true } : null);
}

const setClaim = (auth, userId, role) =>
  auth.setCustomUserClaims(userId, STAFF_ROLES[role] ? { role } : {});

/** Runs `change(tx, person)`. Whether or not that commits, the claim ends up as the stored role. */
async function changeStanding({ store, auth }, userId, change) {
  try {
    return await store.transact(async (tx) => change(tx, await standingOf(tx, userId)));
  } finally {
    await setClaim(auth, userId, (await standingOf(store, userId))?.role);
  }
}

/** Winds up the role that `person` holds, and says what is left for the kitchen to do. */
async function leaveRole(ctx, tx, person) {
  if (person?.role === 'kitchen') await refuseIfLastOperator(ctx, tx, person.id);
  return person?.role === 'rider' ? dropsFateInWords(await releaseDrops(ctx, tx, person.id)) : '';
}

async function askAboutCustomer({ store }, { id, name }) {
  const own = (collection) => store.query(collection).where('userId', '==', id);
  const [passes, deliveries] = await Promise.all([
    store.find(own('passes').where('status', '==', 'active')),
    store.find(own('deliveries').where('status', 'in', UNFINISHED)),
  ]);
  const meals = sumOf(passes, (pass) => pass.creditsLeft) + sumOf(deliveries, ({ qty }) => qty);
  throw new Refusal('is-customer', passesFateInWords(name, meals));
}

export const grantRole = {
  access: ['kitchen'],
  input: roleGrantInput,
  async run(ctx, { phone, role, evenIfCustomer }) {
    const { uid } = await authUserFor(ctx.auth, phone);
    return changeStanding(ctx, uid, async (tx, person) => {
      if (person?.deletionRequestedAt) {
        throw new Refusal('leaving', "This number's account is being deleted", { field: 'phone' });
      }
      if (person?.role === 'customer' && !evenIfCustomer) await askAboutCustomer(ctx, person);

      const invited = !person || person.invited;
      const [who, { one }] = [staffNameOf({ ...person, phone }), STAFF_ROLES[role]];
      const news = invited ? `${who} will be ${one} on signing in.` : `${who} is now ${one}.`;
      if (person?.role === role) return { userId: uid, message: news };

      const leftToDo = await leaveRole(ctx, tx, person);
      // Their app renews its token the moment the profile changes, so the claim must be there first.
      await setClaim(ctx.auth, uid, role);
      if (invited) tx.set('staffInvites', uid, { phone, role });
      else tx.update('users', uid, { role });
      recordStaffAction(tx, ctx, { action: 'grantRole', summary: `Added ${one}`, customerId: uid });
      return { userId: uid, message: `${news} ${leftToDo}`.trim() };
    });
  },
};

export const removeRole = {
  access: ['kitchen'],
  input: roleRemovalInput,
  async run(ctx, { userId }) {
    const alreadyGone = { message: 'They are no longer on the staff.' };
    if (!(await standingOf(ctx.store, userId))) return alreadyGone;
    return changeStanding(ctx, userId, async (tx, person) => {
      const held = STAFF_ROLES[person?.role];
      if (!held) return alreadyGone;
      const leftToDo = await leaveRole(ctx, tx, person);
      if (person.invited) tx.remove('staffInvites', userId);
      else tx.update('users', userId, { role: 'customer' });
      recordStaffAction(tx, ctx, {
        action: 'removeRole',
        summary: `Removed ${held.one}`,
        customerId: userId,
      });
      return { message: `${staffNameOf(person)} is no longer on the staff. ${leftToDo}`.trim() };
    });
  },
};
