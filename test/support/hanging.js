/** A provider's method that hangs. Whatever time limit its caller sets on it runs out at once. */
export const neverAnswering = (t) => () => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  queueMicrotask(() => {
    t.mock.timers.runAll();
    t.mock.timers.reset();
  });
  return new Promise(() => {});
};
