import { orderBy } from 'firebase/firestore';
import { ownedBy } from './client';

export const paymentsApi = ({ call, watchAll, watchOne }) => ({
  watch: (uid) => watchAll('payments', ownedBy(uid), orderBy('createdAt', 'desc')),
  watchOne: (orderId) => watchOne('payments', orderId),
  quote: (request) => call('quoteOrder', request),
  createOrder: (request) => call('createOrder', request),
  confirm: (request) => call('confirmPayment', request),
});
