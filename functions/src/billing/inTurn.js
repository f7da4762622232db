const lanes = Array.from({ length: 3 }, () => Promise.resolve());

/**
 * Runs `sell` once those ahead in its order's lane are done. Only one sale at a time can win the
 * invoice counter, so letting a whole rush race for it would only multiply the reruns.
 */
export function inTurn(orderId, sell) {
  const lane = orderId.charCodeAt(0) % lanes.length;
  const sale = lanes[lane].then(() => sell());
  lanes[lane] = Promise.allSettled([sale]);
  return sale;
}
