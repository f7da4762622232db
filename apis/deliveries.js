import { orderBy, where } from 'firebase/firestore';
import { ownedBy } from './client';

export const deliveriesApi = ({ call, watchAll }) => ({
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
  addExtra: (extra) => call('addExtraDelivery', extra),
  change: (changes) => call('changeDelivery', changes),
  skip: ({ deliveryId }) => call('skipDelivery', { deliveryId }),
  unskip: ({ deliveryId, whenShort }) => call('unskipDelivery', { deliveryId, whenShort }),
  cancel: ({ deliveryId }) => call('cancelDelivery', { deliveryId }),
});
