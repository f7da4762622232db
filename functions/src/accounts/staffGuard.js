import { Refusal } from '../domain/refusal.js';

const isOperator = (user) => user?.role === 'kitchen' && !user.deletionRequestedAt;

/**
 * Call it in the transaction that ends `userId`'s standing. It locks every operator's profile, so
 * of two who leave at once, the second sees that the first has gone.
 */
export async function refuseIfLastOperator({ store }, tx, userId) {
  const listed = await store.find(store.query('users').where('role', '==', 'kitchen').select());
  const { users } = await tx.getEach({ users: [userId, ...listed.map(({ id }) => id)] });
  const operators = users.filter(isOperator);
  if (operators.length === 1 && operators[0].id === userId) {
    throw new Refusal(
      'last-operator',
      'The kitchen needs at least one operator. Add another under Staff, and have them sign in first.',
    );
  }
}
