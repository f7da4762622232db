import { definitions as shipped } from './definitions.js';
import { cloudWrappers } from './platform/cloud.js';

/** Gives the Cloud Functions, by name, running on `backend` with `secrets` bound. */
export function createFunctions(backend, { secrets = [], definitions = shipped } = {}) {
  const wrap = cloudWrappers(backend, secrets);
  return Object.fromEntries(
    Object.entries(definitions).flatMap(([kind, byName]) =>
      Object.entries(byName).map(([name, definition]) => [name, wrap[kind](definition)]),
    ),
  );
}
