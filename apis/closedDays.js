import { where } from 'firebase/firestore';
import { UNFINISHED } from '#domain/statuses';

export const closedDaysApi = ({ call, watchAll }) => ({
  watchUnfinishedOn: (date) =>
    watchAll('deliveries', where('date', '==', date), where('status', 'in', UNFINISHED)),
  close: (closure) => call('closeDay', closure),
  reopen: ({ date }) => call('reopenDay', { date }),
});
