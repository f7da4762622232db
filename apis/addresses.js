import { ownedBy } from './client';

export const addressesApi = ({ call, watchAll }) => ({
  watch: (uid) => watchAll('addresses', ownedBy(uid)),
  save: (address) => call('saveAddress', address),
  remove: ({ addressId, replacementId }) => call('deleteAddress', { addressId, replacementId }),
  setDefault: (addressId) => call('setDefaultAddress', { addressId }),
});
