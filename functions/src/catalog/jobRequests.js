// A call that updates a day's deliveries can outlast the app's 15-second timeout. So it works until
// its own timeout, answers, and requests an immediate run of the job that does the rest.
import { SECOND } from '../domain/calendar.js';

// Leaves time for a cold start and for the commit in progress.
const SWEEP_TIMEOUT = 6 * SECOND;

export const createSweepSignal = () => AbortSignal.timeout(SWEEP_TIMEOUT);

export const requestJob = (store, jobName) =>
  store.create('jobRequests', store.newId(), { jobName });

/** The trigger that runs the requested one of `jobs`. If it fails, the job's schedule takes over. */
export const createJobTrigger = (jobs) => ({
  createdIn: 'jobRequests',
  options: { timeoutSeconds: 540 },
  async run(ctx, requestId) {
    const request = await ctx.store.get('jobRequests', requestId);
    if (!request) return;
    await ctx.store.remove('jobRequests', requestId);
    await jobs[request.jobName].run(ctx);
  },
});
