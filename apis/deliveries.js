import { orderBy, where } from 'firebase/firestore';
import { ownedBy } from './client';

export const deliveriesApi = ({ watchAll }) => ({
  watchFrom: (uid, date) =>
    watchAll('deliveries', ownedBy(uid), where('date', '>=', date), orderBy('date')),
});
