export const bell = (page) => page.getByRole('button', { name: /^Notifications/ });

export const messages = (page) => page.getByTestId('message');

export const allowOffers = ({ store }, { uid }) =>
  store.update('users', uid, { 'notifPrefs.promo': true });

/** Sends whatever is queued, and gives a person's inbox, oldest first. */
export async function inboxOf(kitchen, { uid }) {
  await kitchen.runJobs('retryMessages');
  const inbox = await kitchen.all('notifications', { userId: uid });
  return inbox.sort((a, b) => a.createdAt - b.createdAt);
}
