import * as v from 'valibot';
import { Refusal } from '../domain/refusal.js';
import { admitCaller } from './caller.js';

/** What every call, job and trigger works with. `now` is read once, so a run sees one instant. */
export const contextOf = async (backend) => ({
  ...backend,
  now: await backend.providers.clock.now(),
});

function parseInput(schema, data) {
  const { success, output, issues } = v.safeParse(schema, data, { abortEarly: true });
  if (success) return output;
  throw new Refusal('bad-input', issues[0].message, { field: v.getDotPath(issues[0]) });
}

/** Runs a call, `{ access, input?, options?, run(ctx, input) }`, for one request. */
export async function invoke(call, backend, { token, ip, data }) {
  const startedAt = performance.now();
  const [ctx, caller] = await Promise.all([
    contextOf(backend),
    admitCaller(backend.store, token, call.access),
  ]);
  const input = call.input && parseInput(call.input, data);
  const result = await call.run({ ...ctx, caller, ip }, input);
  // Every answer tells the time, which is how the app keeps to the server's clock.
  return { ...result, serverNow: ctx.now + Math.round(performance.now() - startedAt) };
}
