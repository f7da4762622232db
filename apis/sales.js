import { where } from 'firebase/firestore';

export const salesApi = ({ call, watchAll }) => ({
  watchReviews: () => watchAll('payments', where('needsReview', '==', true)),
  settleReview: (settlement) => call('settlePaymentReview', settlement),
  voidPass: (refund) => call('voidPass', refund),
  month: (month) => call('getSales', { month }),
  register: (month) => call('getSalesRegister', { month }),
});
