import { orderBy, where } from 'firebase/firestore';
import { ownedBy } from './client';

export const deliveriesApi = ({ watchAll }) => ({
  watchBetween: (uid, first, last) =>
    watchAll(
      'deliveries',
      ownedBy(uid),
      where('date', '>=', first),
      where('date', '<=', last),
      orderBy('date'),
    ),
  watchFrom: (uid, date) =>
    watchAll('deliveries', ownedBy(uid), where('date', '>=', date), orderBy('date')),
});
