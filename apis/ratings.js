export const ratingsApi = ({ call, watchAll }) => ({
  watchDishes: () => watchAll('dishRatings'),
  rate: (rating) => call('rateDelivery', rating),
});
