import { limit, orderBy } from 'firebase/firestore';
import { ownedBy } from './client';

// The rules refuse a document that is missing just as they refuse someone else's.
const nullIfRefused = (watch) => (onData, onError) =>
  watch(onData, (error) => (error.code === 'permission-denied' ? onData(null) : onError(error)));

export const ordersApi = ({ watchAll, watchOne }) => ({
  watchLatest: (uid, count) =>
    watchAll('deliveries', ownedBy(uid), orderBy('date', 'desc'), limit(count)),
  watchOne: (deliveryId) => nullIfRefused(watchOne('deliveries', deliveryId)),
});
