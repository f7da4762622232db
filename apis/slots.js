import { orderBy, where } from 'firebase/firestore';

export const slotsApi = ({ watchAll }) => ({
  watch: () => watchAll('timeSlots', orderBy('start')),
  watchLoadsFrom: (date) => watchAll('slotLoads', where('date', '>=', date)),
  watchClosedDaysFrom: (date) => watchAll('closedDays', where('date', '>=', date), orderBy('date')),
});
