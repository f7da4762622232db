export const staffApi = ({ call }) => ({
  list: async () => (await call('listStaff')).staff,
  grant: (input) => call('grantRole', input),
  remove: (userId) => call('removeRole', { userId }),
  actionsAfter: (after) => call('listStaffActions', { after }),
});
