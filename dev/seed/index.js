import { addDays, dateOf, instantOf, isSunday } from '../../functions/src/domain/calendar.js';
import { LOGINS } from '../logins.js';
import { seedCatalogue } from './catalogue.js';
import { seedFeedback } from './feedback.js';
import { seedHistory } from './history.js';
import { seedMenu } from './menu.js';
import { seedMessages } from './messages.js';
import { addPerson } from './people.js';
import { wipe } from './wipe.js';

/** 11:30 on the nearest delivery day: lunch is packed, and tomorrow can still be skipped. */
function demoStart() {
  const today = dateOf(Date.now());
  return instantOf(isSunday(today) ? addDays(today, 1) : today, '11:30');
}

/** Replaces whatever the emulators hold with the demo kitchen, and sets the dev clock to `now`. */
export async function seedDemoKitchen(backend, now = demoStart()) {
  await wipe(backend);
  await backend.store.set('devState', 'seedInProgress', {});
  await backend.providers.clock.set(now);
  await seedCatalogue(backend.store, now);
  await seedMenu(backend.store, now);
  for (const login of Object.values(LOGINS)) await addPerson(backend, login);
  await seedHistory(backend, now);
  await seedFeedback(backend, now);
  await seedMessages(backend, now);
  await backend.store.remove('devState', 'seedInProgress');
}

/** False for empty emulators, and after a seed that was interrupted. */
export async function isSeeded({ store }) {
  const clock = await store.get('devState', 'clock');
  const seedInProgress = await store.get('devState', 'seedInProgress');
  return Boolean(clock) && !seedInProgress;
}
