import { ownedBy } from './client';

export const addressesApi = ({ watchAll }) => ({
  watch: (uid) => watchAll('addresses', ownedBy(uid)),
});
