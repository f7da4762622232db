export const productsApi = ({ call, watchAll }) => ({
  watch: () => watchAll('passProducts'),
  save: (product) => call('saveProduct', product),
});
