/** What every role has. */
export const accountRoutes = {
  tabs: {
    Settings: {
      path: 'settings',
      icon: 'settings',
      screen: () => require('../screens/account/settings/SettingsScreen').default,
    },
  },
  screens: {
    Inbox: { path: 'inbox', screen: () => require('../screens/account/inbox/InboxScreen').default },
  },
};
