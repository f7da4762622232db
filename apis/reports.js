import { limit, orderBy, where } from 'firebase/firestore';
import { ownedBy } from './client';

export const reportsApi = ({ call, watchAll }) => ({
  watchOpen: () => watchAll('reports', where('status', '==', 'open'), orderBy('createdAt')),
  watchAnswered: (count) =>
    watchAll(
      'reports',
      where('answeredAt', '!=', null),
      orderBy('answeredAt', 'desc'),
      limit(count),
    ),
  // A query, since the rules deny a document that doesn't exist yet.
  watchOn: (uid, deliveryId) =>
    watchAll('reports', ownedBy(uid), where('deliveryId', '==', deliveryId)),
  send: (report) => call('reportProblem', report),
  answer: (answer) => call('answerReport', answer),
});
