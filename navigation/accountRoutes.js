/** What every role has. */
export const accountRoutes = {
  tabs: {
    Settings: {
      path: 'settings',
      icon: 'settings',
      screen: () => require('../screens/account/settings/SettingsScreen').default,
    },
  },
  screens: {},
};
