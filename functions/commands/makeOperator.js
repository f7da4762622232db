// Makes a deployment's first operator, with the Admin SDK's application default credentials.
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import * as v from 'valibot';
import { grantRole } from '../src/accounts/staffRoles.js';
import { createBackend } from '../src/platform/backend.js';

const USAGE = 'Usage: npm run make-operator -- --project <Firebase project id> <mobile number>';

try {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.project || !positionals.length) throw new Error(USAGE);
  const phone = positionals.join(' ');
  const input = v.parse(grantRole.input, { phone, role: 'kitchen', evenIfCustomer: true });
  const backend = createBackend(initializeApp({ projectId: values.project }));
  const ctx = { ...backend, now: Date.now(), caller: { uid: null } };
  console.log((await grantRole.run(ctx, input)).message);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
