import SettingsScreen from '../screens/account/settings/SettingsScreen';

/** What every role has. */
export const accountRoutes = {
  tabs: {
    Settings: { path: 'settings', icon: 'settings', screen: () => SettingsScreen },
  },
  screens: {},
};
