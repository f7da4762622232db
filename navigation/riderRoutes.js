import { accountRoutes } from './accountRoutes';

export const riderRoutes = {
  tabs: {
    Drops: {
      path: '',
      icon: 'bicycle',
      screen: () => require('../screens/rider/DropsScreen').default,
    },
    ...accountRoutes.tabs,
  },
  screens: {
    Drop: {
      path: 'drops/:deliveryId',
      screen: () => require('../screens/rider/DropScreen').default,
    },
    ...accountRoutes.screens,
  },
};
