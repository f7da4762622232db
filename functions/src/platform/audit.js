/** Records which operator did what, in the same commit as the deed. `customerId` is whom it touched. */
export function recordStaffAction(writer, ctx, { action, summary, customerId = null }) {
  return writer.create('staffActions', ctx.store.newId(), {
    action,
    summary,
    customerId,
    staffId: ctx.caller.uid,
    at: ctx.now,
  });
}
