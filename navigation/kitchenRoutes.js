import StaffHomeScreen from '../screens/kitchen/today/StaffHomeScreen';
import { accountRoutes } from './accountRoutes';

export const kitchenRoutes = {
  tabs: {
    StaffHome: { path: '', label: 'Today', icon: 'home', screen: () => StaffHomeScreen },
    ...accountRoutes.tabs,
  },
  screens: {
    ...accountRoutes.screens,
  },
};
