import { accountRoutes } from './accountRoutes';

export const customerRoutes = {
  tabs: {
    Home: {
      path: '',
      icon: 'home',
      screen: () => require('../screens/customer/home/HomeScreen').default,
    },
    Menu: {
      path: 'menu',
      icon: 'leaf',
      screen: () => require('../screens/customer/menu/MenuScreen').default,
    },
    Orders: {
      path: 'orders',
      icon: 'receipt',
      screen: () => require('../screens/customer/orders/OrdersScreen').default,
    },
    Wallet: {
      path: 'wallet',
      icon: 'wallet',
      screen: () => require('../screens/customer/wallet/WalletScreen').default,
    },
    ...accountRoutes.tabs,
  },
  screens: {
    Addresses: {
      path: 'addresses',
      screen: () => require('../screens/account/addresses/AddressesScreen').default,
    },
    AddressForm: {
      path: 'address/:addressId?',
      screen: () => require('../screens/account/addresses/AddressFormScreen').default,
    },
    Avoid: { path: 'avoid', screen: () => require('../screens/account/avoid/AvoidScreen').default },
    Dish: {
      path: 'menu/:itemId',
      screen: () => require('../screens/customer/menu/DishScreen').default,
    },
    Nutrition: {
      path: 'nutrition',
      screen: () => require('../screens/customer/nutrition/NutritionScreen').default,
    },
    BuyPass: {
      path: 'buy',
      screen: () => require('../screens/customer/buy/BuyPassScreen').default,
    },
    Checkout: {
      path: 'checkout/:productId',
      screen: () => require('../screens/customer/buy/CheckoutScreen').default,
    },
    Receipt: {
      path: 'receipt/:orderId',
      screen: () => require('../screens/customer/buy/ReceiptScreen').default,
    },
    Pass: {
      path: 'passes/:passId',
      screen: () => require('../screens/customer/wallet/PassScreen').default,
    },
    Invoice: {
      path: 'invoices/:invoiceId',
      screen: () => require('../screens/customer/invoice/InvoiceScreen').default,
    },
    CreditNote: {
      path: 'credit-notes/:creditNoteId',
      screen: () => require('../screens/customer/invoice/CreditNoteScreen').default,
    },
    Schedule: {
      path: 'schedule',
      screen: () => require('../screens/customer/schedule/ScheduleScreen').default,
    },
    AddExtra: {
      path: 'extra',
      screen: () => require('../screens/customer/extra/AddExtraScreen').default,
    },
    Order: {
      path: 'orders/:deliveryId',
      screen: () => require('../screens/customer/order/OrderScreen').default,
    },
    ...accountRoutes.screens,
  },
};
