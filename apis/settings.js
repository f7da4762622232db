export const settingsApi = ({ call, watchOne }) => ({
  watch: (name) => watchOne('settings', name),
  saveBusiness: (business) => call('saveBusiness', business),
  addPincodes: ({ pincodes }) => call('addPincodes', { pincodes }),
  removePincodes: ({ pincodes }) => call('removePincodes', { pincodes }),
  figures: () => call('getKitchenFigures'),
});
