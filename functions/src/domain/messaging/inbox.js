export const INBOX_DAYS = 60;

/** The link and the picture of any message about a delivery. */
export const aboutDelivery = ({ id, userId, type, dish }) => ({
  userId,
  kind: 'delivery',
  link: `orders/${id}`,
  bowl: { type, photoUrl: dish?.photoUrl ?? null },
});
