import { canRate } from '../domain/support/feedback.js';
import { Refusal } from '../domain/refusal.js';
import { foundFor } from '../platform/found.js';

/** A delivery counts once towards its dish's average, at its latest rating. */
export const rateDelivery = ({ store, caller }, { deliveryId, stars }) =>
  store.transact(async (tx) => {
    const delivery = foundFor(caller, await tx.peek('deliveries', deliveryId), 'order');
    if (!canRate(delivery)) {
      throw new Refusal('not-delivered', 'You can rate a bowl once it has been delivered.');
    }
    const { menuItemId, rating: earlier } = delivery;
    if (earlier === stars) return;
    tx.swap('deliveries', deliveryId, { rating: stars });
    if (!menuItemId) return;

    const tally = (await tx.peek('dishRatings', menuItemId)) ?? { count: 0, stars: 0 };
    tx.swap('dishRatings', menuItemId, {
      count: tally.count + (earlier ? 0 : 1),
      stars: tally.stars + stars - (earlier ?? 0),
    });
  });
