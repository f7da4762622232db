import { addDays, dateOf } from '#domain/calendar';
import { progressTo } from '../../dev/seed/historyDrops.js';

/** Ordinary days up to 6 pm on `lastDate`: the night's jobs run, and every bowl is delivered. */
export async function liveUntil(kitchen, lastDate) {
  const today = dateOf(await kitchen.providers.clock.now());
  for (let date = today; date <= lastDate; date = addDays(date, 1)) {
    if (date > today) {
      await kitchen.setClock(date, '06:00');
      await kitchen.runJobs('expirePasses', 'bookSchedules');
    }
    for (const delivery of await kitchen.all('deliveries', { date, status: 'scheduled' })) {
      await kitchen.store.update('deliveries', delivery.id, progressTo('delivered', delivery));
    }
  }
  await kitchen.setClock(lastDate, '18:00');
}
