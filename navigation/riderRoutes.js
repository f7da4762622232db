import DropsScreen from '../screens/rider/DropsScreen';
import { accountRoutes } from './accountRoutes';

export const riderRoutes = {
  tabs: {
    Drops: { path: '', icon: 'bicycle', screen: () => DropsScreen },
    ...accountRoutes.tabs,
  },
  screens: {
    ...accountRoutes.screens,
  },
};
