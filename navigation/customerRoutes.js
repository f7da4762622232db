import AddressesScreen from '../screens/account/addresses/AddressesScreen';
import AddressFormScreen from '../screens/account/addresses/AddressFormScreen';
import AvoidScreen from '../screens/account/avoid/AvoidScreen';
import BuyPassScreen from '../screens/customer/buy/BuyPassScreen';
import CheckoutScreen from '../screens/customer/buy/CheckoutScreen';
import ReceiptScreen from '../screens/customer/buy/ReceiptScreen';
import AddExtraScreen from '../screens/customer/extra/AddExtraScreen';
import HomeScreen from '../screens/customer/home/HomeScreen';
import CreditNoteScreen from '../screens/customer/invoice/CreditNoteScreen';
import InvoiceScreen from '../screens/customer/invoice/InvoiceScreen';
import DishScreen from '../screens/customer/menu/DishScreen';
import MenuScreen from '../screens/customer/menu/MenuScreen';
import NutritionScreen from '../screens/customer/nutrition/NutritionScreen';
import OrderScreen from '../screens/customer/order/OrderScreen';
import OrdersScreen from '../screens/customer/orders/OrdersScreen';
import ScheduleScreen from '../screens/customer/schedule/ScheduleScreen';
import PassScreen from '../screens/customer/wallet/PassScreen';
import WalletScreen from '../screens/customer/wallet/WalletScreen';
import { accountRoutes } from './accountRoutes';

export const customerRoutes = {
  tabs: {
    Home: { path: '', icon: 'home', screen: () => HomeScreen },
    Menu: { path: 'menu', icon: 'leaf', screen: () => MenuScreen },
    Orders: { path: 'orders', icon: 'receipt', screen: () => OrdersScreen },
    Wallet: { path: 'wallet', icon: 'wallet', screen: () => WalletScreen },
    ...accountRoutes.tabs,
  },
  screens: {
    Addresses: { path: 'addresses', screen: () => AddressesScreen },
    AddressForm: { path: 'address/:addressId?', screen: () => AddressFormScreen },
    Avoid: { path: 'avoid', screen: () => AvoidScreen },
    Dish: { path: 'menu/:itemId', screen: () => DishScreen },
    Nutrition: { path: 'nutrition', screen: () => NutritionScreen },
    BuyPass: { path: 'buy', screen: () => BuyPassScreen },
    Checkout: { path: 'checkout/:productId', screen: () => CheckoutScreen },
    Receipt: { path: 'receipt/:orderId', screen: () => ReceiptScreen },
    Pass: { path: 'passes/:passId', screen: () => PassScreen },
    Invoice: { path: 'invoices/:invoiceId', screen: () => InvoiceScreen },
    CreditNote: { path: 'credit-notes/:creditNoteId', screen: () => CreditNoteScreen },
    Schedule: { path: 'schedule', screen: () => ScheduleScreen },
    AddExtra: { path: 'extra', screen: () => AddExtraScreen },
    Order: { path: 'orders/:deliveryId', screen: () => OrderScreen },
    ...accountRoutes.screens,
  },
};
