import { limit, orderBy, where } from 'firebase/firestore';
import { ownedBy } from './client';

export const ledgerApi = ({ watchAll }) => ({
  watchLatest: (uid, passId, count) =>
    watchAll(
      'creditEntries',
      ownedBy(uid),
      where('passId', '==', passId),
      orderBy('seq', 'desc'),
      limit(count),
    ),
});
