/** Turns any failure into `{ message, canRetry }`, plus the details of a refusal (reason, field…). */
export function problemOf(error) {
  if (error.details?.reason) return { ...error.details, canRetry: false };
  if (error.code === 'permission-denied') {
    return { message: "This isn't available to your account.", canRetry: false };
  }
  if (error.code === 'offline') {
    return { message: "This needs a connection. Try again once you're online.", canRetry: true };
  }
  const message = /deadline-exceeded/.test(error.code)
    ? 'This is taking too long. It is safe to try again.'
    : "We couldn't reach Katori. Check your connection and try again.";
  return { message, canRetry: true };
}
