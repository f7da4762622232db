export const profileApi = ({ call, update, watchOne }) => ({
  watch: (uid) => watchOne('users', uid),
  save: (profile) => call('saveProfile', profile),
  setPreferences: (uid, preferences) => update('users', uid, preferences),
});
