export const customersApi = ({ call }) => ({
  find: (search) => call('findCustomer', search),
  recent: () => call('getRecentBuyers'),
  get: (customerId) => call('getCustomer', { customerId }),
  statement: (passId, before) => call('getPassStatement', { passId, before }),
  makeGood: (amends) => call('makeDeliveryGood', amends),
  extendPass: (extension) => call('extendPass', extension),
});
