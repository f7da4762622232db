import { doc, setDoc, where } from 'firebase/firestore';
import { UNFINISHED } from '#domain/statuses';

const riddenBy = (uid) => where('riderId', '==', uid);

export const dropsApi = ({ call, readAll, watchAll, watchOne }, { auth, db }) => ({
  watchMine: (uid) => watchAll('deliveries', riddenBy(uid), where('status', 'in', UNFINISHED)),
  countMine: () => call('countMyDrops'),
  startTrip: (deliveryIds) => call('startTrip', { deliveryIds }),
  end: ({ to, ...ending }) => call(to === 'delivered' ? 'markDelivered' : 'markFailed', ending),
  callCustomer: (deliveryId) => call('callCustomer', { deliveryId }),

  /** The drops of `date` that whoever is signed in is out with. It works with no screen mounted. */
  async readOut(date) {
    await auth.authStateReady();
    if (!auth.currentUser) return [];
    return readAll(
      'deliveries',
      riddenBy(auth.currentUser.uid),
      where('status', '==', 'out_for_delivery'),
      where('date', '==', date),
    ).catch((error) => (error.code === 'permission-denied' ? [] : Promise.reject(error)));
  },
  setPosition: (deliveryId, { at, ...position }) =>
    setDoc(doc(db, 'riderLocations', deliveryId), { deliveryId, ...position, at: new Date(at) }),
  watchPosition: (deliveryId) => watchOne('riderLocations', deliveryId),
});
