import { orderBy, where } from 'firebase/firestore';
import { COUNTED, UNFINISHED } from '#domain/statuses';

export const prepApi = ({ call, watchAll }) => ({
  watchDay: (date) =>
    watchAll('deliveries', where('date', '==', date), where('status', 'in', COUNTED)),
  watchOverdue: (today) =>
    watchAll(
      'deliveries',
      where('status', 'in', UNFINISHED),
      where('date', '<', today),
      orderBy('date'),
    ),
  countAhead: (from) => call('countBowlsAhead', { from }).then(({ days }) => days),
  move: (move) => call('moveOrders', move),
  assign: (round) => call('assignRider', round),
  cancel: (cancellation) => call('cancelOrders', cancellation),
  print: (day) => call('printPrepSheet', day),
});
