import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { wipe } from '../../dev/seed/wipe.js';
import { openKitchen, THURSDAY } from './kitchen.js';

/** Leaves `kitchen` as a new deployment, with nothing in it but the test's clock. */
export async function emptyOut(kitchen) {
  await wipe(kitchen);
  await kitchen.providers.clock.set(THURSDAY);
}

/** Runs the shipped command. It inherits the emulators' addresses from the open `kitchen`. */
export const makeOperator = ({ projectId }, ...number) =>
  promisify(execFile)(process.execPath, [
    'functions/commands/makeOperator.js',
    '--project',
    projectId,
    ...number,
  ]);

/** A kitchen with one operator, `nirav`. `send` calls as him, with a fresh request id. */
export async function openWithOperator(options) {
  const kitchen = await openKitchen(options);
  const nirav = await kitchen.addPerson({ role: 'kitchen', name: 'Nirav Patel' });
  const send = (name, data) => nirav.call(name, { requestId: randomUUID(), ...data });
  return { kitchen, nirav, send };
}
