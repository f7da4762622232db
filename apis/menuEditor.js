import { collection, getAggregateFromServer, query, sum, where } from 'firebase/firestore';
import { UNFINISHED } from '#domain/statuses';

export const menuEditorApi = ({ call }, { db }) => ({
  /** Added up by Firestore, so a busy day costs one read and not hundreds. */
  async bowlsBooked({ date, type }) {
    const booked = query(
      collection(db, 'deliveries'),
      where('date', '==', date),
      where('status', 'in', UNFINISHED),
      where('type', '==', type),
    );
    return (await getAggregateFromServer(booked, { bowls: sum('qty') })).data().bowls;
  },
  planDish: (bowl) => call('planDish', bowl),
  copyWeek: (weeks) => call('copyWeek', weeks),
  saveDish: (dish) => call('saveDish', dish),
  deleteDish: (choice) => call('deleteDish', choice),
  uploadPhoto: (photo) => call('uploadPhoto', photo),
  saveFruitFact: (fact) => call('saveFruitFact', fact),
  deleteFruitFact: ({ factId }) => call('deleteFruitFact', { factId }),
});
