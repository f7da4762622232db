import { orderBy, where } from 'firebase/firestore';
import { STATUS_NAMES } from '#domain/statuses';
import { ownedBy } from './client';

// Every pause and edit leaves cancelled deliveries behind, which launch should not pay to read.
const NOT_CANCELLED = Object.keys(STATUS_NAMES).filter((status) => status !== 'cancelled');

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
    watchAll(
      'deliveries',
      ownedBy(uid),
      where('status', 'in', NOT_CANCELLED),
      where('date', '>=', date),
      orderBy('date'),
    ),
  addExtra: (extra) => call('addExtraDelivery', extra),
  change: (changes) => call('changeDelivery', changes),
  skip: ({ deliveryId }) => call('skipDelivery', { deliveryId }),
  unskip: ({ deliveryId, whenShort }) => call('unskipDelivery', { deliveryId, whenShort }),
  cancel: ({ deliveryId }) => call('cancelDelivery', { deliveryId }),
});
