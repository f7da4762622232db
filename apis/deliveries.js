import { and, or, orderBy, where } from 'firebase/firestore';
import { KITCHEN_CANCEL_REASONS } from '#domain/booking/book';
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
      and(
        ownedBy(uid),
        where('date', '>=', date),
        or(
          where('status', 'in', NOT_CANCELLED),
          where('cancelReason', 'in', KITCHEN_CANCEL_REASONS),
        ),
      ),
      orderBy('date'),
    ),
  addExtra: (extra) => call('addExtraDelivery', extra),
  change: (changes) => call('changeDelivery', changes),
  skip: ({ deliveryId }) => call('skipDelivery', { deliveryId }),
  unskip: ({ deliveryId, whenShort }) => call('unskipDelivery', { deliveryId, whenShort }),
  cancel: ({ deliveryId }) => call('cancelDelivery', { deliveryId }),
});
