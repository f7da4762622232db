// Turns the areas' plain definitions into Cloud Functions.
import { onDocumentCreated } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { REGION } from '../domain/deployment.js';
import { Refusal } from '../domain/refusal.js';
import { createFormatCheck } from './dataFormat.js';
import { contextOf, invoke } from './invoke.js';

const CODE_BY_REASON = {
  'signed-out': 'unauthenticated',
  'not-allowed': 'permission-denied',
  'not-found': 'not-found',
  'bad-input': 'invalid-argument',
  'too-many': 'resource-exhausted',
};

// The caller can forge earlier entries; Google's front end appends the last one.
const addressOf = (request) =>
  request.get('x-forwarded-for')?.split(',').at(-1).trim() ?? 'unknown';

export function cloudWrappers(backend, secrets) {
  // Every function loads the whole server and takes 80 requests at once, too much for 256 MiB.
  const common = { region: REGION, memory: '512MiB', maxInstances: 10, secrets };
  const checkFormat = createFormatCheck(backend.store);
  const checkedContext = () => checkFormat().then(() => contextOf(backend));

  return {
    calls: (call) =>
      onCall({ ...common, ...call.options }, async ({ auth, data, rawRequest }) => {
        const token = auth && { ...auth.token, uid: auth.uid };
        try {
          await checkFormat();
          return await invoke(call, backend, { token, data, ip: addressOf(rawRequest) });
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          const code = CODE_BY_REASON[error.reason] ?? 'failed-precondition';
          throw new HttpsError(code, error.message, error.details);
        }
      }),

    jobs: ({ schedule, options, run }) =>
      onSchedule(
        {
          ...common,
          schedule,
          timeZone: 'Asia/Kolkata',
          timeoutSeconds: 1800,
          retryCount: 3,
          maxInstances: 1,
          ...options,
        },
        async () => void (await run(await checkedContext())),
      ),

    triggers: ({ createdIn, options, run }) =>
      onDocumentCreated({ ...common, document: `${createdIn}/{id}`, ...options }, async (event) =>
        run(await checkedContext(), event.params.id),
      ),

    pages: ({ options, run }) =>
      onRequest({ ...common, ...options }, (request, response) => run(backend, request, response)),
  };
}
