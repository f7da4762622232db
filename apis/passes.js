import { limit, orderBy, Timestamp, where } from 'firebase/firestore';
import { ownedBy } from './client';

const LAST_TO_END_FIRST = orderBy('expiresAt', 'desc');

export const passesApi = ({ watchAll, watchOne }) => ({
  watchOne: (passId) => watchOne('passes', passId),
  watchEndingFrom: (uid, instant) =>
    watchAll(
      'passes',
      ownedBy(uid),
      where('expiresAt', '>=', Timestamp.fromMillis(instant)),
      LAST_TO_END_FIRST,
    ),
  watchLatest: (uid, count) => watchAll('passes', ownedBy(uid), LAST_TO_END_FIRST, limit(count)),
});
