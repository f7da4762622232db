import { exportInput } from '../domain/accounts/privacy.js';
import { keepAccount, previewDeletion, requestDeletion } from './deletion.js';
import {
  ATTEMPT_SECONDS,
  makeExport,
  removeOldExports,
  requestExport,
  retryExports,
} from './exports.js';
import { removeAccounts } from './removal.js';

const ONE_ATTEMPT = { timeoutSeconds: ATTEMPT_SECONDS, memory: '512MiB' };

export const calls = {
  requestExport: {
    access: ['customer', 'kitchen', 'rider'],
    input: exportInput,
    run: requestExport,
  },
  // A role would shut out the very people who have already asked to leave.
  previewDeletion: { access: 'signedIn', run: previewDeletion },
  requestDeletion: { access: 'signedIn', run: requestDeletion },
  keepAccount: { access: 'signedIn', run: keepAccount },
};

export const triggers = {
  makeExport: {
    createdIn: 'dataRequests',
    options: { ...ONE_ATTEMPT, concurrency: 8 },
    run: makeExport,
  },
};

export const jobs = {
  retryExports: { schedule: 'every 5 minutes', options: ONE_ATTEMPT, run: retryExports },
  removeOldExports: { schedule: 'every 60 minutes', run: removeOldExports },
  removeAccounts: { schedule: 'every day 02:30', run: removeAccounts },
};
