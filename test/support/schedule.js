import { datesFrom } from '#domain/calendar';

export const plan = (page) => page.getByTestId('plan');
export const cardOn = (page, day) => page.getByTestId('delivery-card').filter({ hasText: day });

/** Takes every place in a slot for `length` days from `first`. */
export async function fillSlot({ store }, slotId, first, length = 1) {
  const { capacity: count } = await store.get('timeSlots', slotId);
  await store.batch((batch) =>
    datesFrom(first, length).forEach((date) =>
      batch.set('slotLoads', `${date}_${slotId}`, { date, slotId, count }),
    ),
  );
}
