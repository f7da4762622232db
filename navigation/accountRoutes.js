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
    Help: { path: 'help', screen: () => require('../screens/account/help/HelpScreen').default },
    WhatWeStore: {
      path: 'what-we-store',
      screen: () => require('../screens/account/privacy/WhatWeStoreScreen').default,
    },
    MyData: {
      path: 'my-data',
      screen: () => require('../screens/account/privacy/MyDataScreen').default,
    },
    DeleteAccount: {
      path: 'delete-account',
      screen: () => require('../screens/account/deletion/DeleteAccountScreen').default,
    },
  },
};

/** All that is left to someone who has asked to be deleted. */
export const leavingRoutes = {
  screens: {
    KeepAccount: {
      path: 'keep-account',
      screen: () => require('../screens/account/deletion/KeepAccountScreen').default,
    },
  },
};
