import { randomUUID } from 'node:crypto';
import { instantOf } from '#domain/calendar';
import { openDevBackend, withProviders } from '../../dev/functions/devBackend.js';
import { runJobs } from '../../dev/functions/runJobs.js';
import { createStillClock } from '../../dev/functions/standIns/clock.js';
import { seedCatalogue } from '../../dev/seed/catalogue.js';
import { addPerson, callerWith } from '../../dev/seed/people.js';
import { noteProject } from './projects.js';

/** Thursday 7 January 2027, 11:30 in India: where the clock stands as each test begins. */
export const THURSDAY = instantOf('2027-01-07', '11:30');

/** A test's handle on a backend: its store, its clock, its jobs, and people to call it as. */
export function kitchenOn(backend) {
  let people = 0;
  return {
    ...backend,
    backend,
    /** Calls the server signed out. */
    call: callerWith(backend, undefined),
    setClock: (date, time) => backend.providers.clock.set(instantOf(date, time)),
    runJobs: (...names) => runJobs(backend, names.length ? names : undefined),

    addPerson(details) {
      people += 1;
      const phone = `+9198980${String(people).padStart(5, '0')}`;
      return addPerson(backend, { uid: `person-${people}`, name: 'Asha Mehta', phone, ...details });
    },

    /** The records of a collection whose fields equal `equals`. */
    all: (collection, equals = {}) =>
      backend.store.find(
        Object.entries(equals).reduce(
          (query, [field, value]) => query.where(field, '==', value),
          backend.store.query(collection),
        ),
      ),
  };
}

/** The real server in this process, on an emulator project of its own that holds the catalogue. */
export async function openKitchen({ providers, catalogue = true } = {}) {
  const backend = withProviders(openDevBackend(`demo-${randomUUID().slice(0, 13)}`), {
    clock: createStillClock(THURSDAY),
    ...providers,
  });
  await noteProject(backend.projectId);
  if (catalogue) await seedCatalogue(backend.store, THURSDAY);
  return kitchenOn(backend);
}
