import { orderBy, where } from 'firebase/firestore';

export const slotsApi = ({ call, watchAll }) => ({
  watch: () => watchAll('timeSlots', orderBy('start')),
  watchLoadsFrom: (date) => watchAll('slotLoads', where('date', '>=', date)),
  watchClosedDaysFrom: (date) => watchAll('closedDays', where('date', '>=', date), orderBy('date')),
  save: (slot) => call('saveSlot', slot),
  restore: (slotId) => call('restoreSlot', { slotId }),
  /** Each call moves a few customers, and `onMoved` hears how many. */
  async retire({ slotId, replacementId }, onMoved) {
    let step;
    do {
      step = await call('retireSlot', { slotId, replacementId });
      onMoved(step.customers);
    } while (!step.finished);
  },
});
