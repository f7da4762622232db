import { FieldPath } from 'firebase-admin/firestore';
import { activityPageInput, STAFF_ROLES, staffNameOf } from '../domain/accounts/staff.js';
import { countDrops } from './staffDrops.js';

const ACTIONS_PER_PAGE = 30;

export const listStaff = {
  access: ['kitchen'],
  async run({ store }) {
    const [users, invites] = await Promise.all([
      store.find(store.query('users').where('role', 'in', Object.keys(STAFF_ROLES))),
      store.find(store.query('staffInvites')),
    ]);
    const joined = await Promise.all(
      users
        .sort((a, b) => a.name.localeCompare(b.name))
        .map(async ({ id, name, phone, role, deletionRequestedAt }) => ({
          id,
          name,
          phone,
          role,
          standing: deletionRequestedAt ? 'leaving' : 'working',
          drops: role === 'rider' ? await countDrops(store, id) : null,
        })),
    );
    const invited = invites.map((one) => ({
      ...one,
      name: null,
      standing: 'invited',
      drops: null,
    }));
    return { staff: [...joined, ...invited] };
  },
};

/** Newest first. Names are looked up on reading, so a deleted account leaves none behind. */
export const listStaffActions = {
  access: ['kitchen'],
  input: activityPageInput,
  async run({ store }, { after }) {
    const newestFirst = store
      .query('staffActions')
      .orderBy('at', 'desc')
      .orderBy(FieldPath.documentId(), 'desc')
      .limit(ACTIONS_PER_PAGE);
    const page = await store.find(
      after ? newestFirst.startAfter(new Date(after.at), after.id) : newestFirst,
    );
    const ids = page.flatMap(({ staffId, customerId }) => [staffId, customerId]).filter(Boolean);
    const { users, staffInvites } = await store.getEach({ users: ids, staffInvites: ids });
    const people = new Map(
      [...staffInvites, ...users].map((one) => [
        one.id,
        { name: staffNameOf(one), role: one.role },
      ]),
    );
    const last = page[ACTIONS_PER_PAGE - 1];
    return {
      actions: page.map((action) => ({
        ...action,
        staffName: people.get(action.staffId)?.name ?? null,
        about: people.get(action.customerId) ?? null,
      })),
      next: last ? { at: last.at, id: last.id } : null,
    };
  },
};
