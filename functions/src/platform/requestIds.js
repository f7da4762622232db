import { createHash } from 'node:crypto';

/** The id of what a user's request creates. A retry gets the same one, and no other user can. */
export const idForRequest = (userId, requestId) =>
  createHash('sha256').update(`${userId} ${requestId}`).digest('hex').slice(0, 24);
