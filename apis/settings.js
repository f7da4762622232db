export const settingsApi = ({ watchOne }) => ({
  watch: (name) => watchOne('settings', name),
});
