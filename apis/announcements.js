import { limit, orderBy } from 'firebase/firestore';

export const announcementsApi = ({ call, watchAll }) => ({
  watchLatest: (count) => watchAll('announcements', orderBy('createdAt', 'desc'), limit(count)),
  countAudience: async () => (await call('countAudience')).readers,
  send: (announcement) => call('sendAnnouncement', announcement),
});
