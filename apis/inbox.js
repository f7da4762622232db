import {
  collection,
  doc,
  getCountFromServer,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { ownedBy } from './client';

const MARKS_PER_COMMIT = 400;
// Firestore charges one read for a count of up to this many.
const MOST_COUNTED = 1000;

const newest = (uid, count) => [ownedBy(uid), orderBy('createdAt', 'desc'), limit(count)];
const unread = (uid, count) => [where('read', '==', false), ...newest(uid, count)];

export const inboxApi = ({ readAll, send, watchAll }, { db }) => ({
  watchLatest: (uid, count) => watchAll('notifications', ...newest(uid, count)),
  watchUnread: (uid, count) => watchAll('notifications', ...unread(uid, count)),
  // A read mark is worth nothing, so unlike other writes it may wait for a connection.
  markRead: (id) => updateDoc(doc(db, 'notifications', id), { read: true }),

  async countUnread(uid) {
    const all = query(collection(db, 'notifications'), ...unread(uid, MOST_COUNTED));
    return (await getCountFromServer(all)).data().count;
  },

  async markAllRead(uid) {
    let page;
    do {
      page = await readAll('notifications', ...unread(uid, MARKS_PER_COMMIT));
      const batch = writeBatch(db);
      page.forEach(({ id }) => batch.update(doc(db, 'notifications', id), { read: true }));
      await send(() => batch.commit());
    } while (page.length === MARKS_PER_COMMIT);
  },
});
