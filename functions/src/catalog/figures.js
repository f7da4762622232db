import { dateOf, instantOf } from '../domain/calendar.js';
import { firstDayOf, monthOf } from '../domain/billing/sales.js';
import { countAudience } from '../messaging/announcements.js';

/** Counts for the Manage tab, of records that the kitchen may not read for itself. */
export const getKitchenFigures = {
  access: ['kitchen'],
  async run({ store, now }) {
    const monthBegan = new Date(instantOf(firstDayOf(monthOf(dateOf(now)))));
    const staying = store
      .query('users')
      .where('role', '==', 'customer')
      .where('deletionRequestedAt', '==', null);
    const [soldThisMonth, customers, audience] = await Promise.all([
      store.count(store.query('invoices').where('issuedAt', '>=', monthBegan)),
      store.count(staying),
      countAudience({ store }),
    ]);
    return { soldThisMonth, customers, takingOffers: audience.readers };
  },
};
