export const REQUEST_TIMEOUT_MS = 15_000;

export const createTimeoutError = () =>
  Object.assign(new Error('Request timed out'), { code: 'deadline-exceeded' });

/** Settles as `promise` does, or rejects with a timeout error after `timeoutMs`. */
export function withTimeout(promise, timeoutMs = REQUEST_TIMEOUT_MS) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createTimeoutError()), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
