export const productsApi = ({ watchAll }) => ({
  watch: () => watchAll('passProducts'),
});
