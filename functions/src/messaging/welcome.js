/** The messages whose readers have that kind switched on, and haven't asked to be deleted. */
export async function welcomeAmong(store, messages) {
  const { users } = await store.getEach({ users: messages.map(({ userId }) => userId) });
  const staying = users.filter(({ deletionRequestedAt }) => !deletionRequestedAt);
  const preferences = new Map(staying.map(({ id, notifPrefs }) => [id, notifPrefs]));
  return messages.filter(({ userId, kind }) => preferences.get(userId)?.[kind]);
}
