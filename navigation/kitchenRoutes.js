import CreditNoteScreen from '../screens/customer/invoice/CreditNoteScreen';
import AnnouncementsScreen from '../screens/kitchen/announcements/AnnouncementsScreen';
import BusinessScreen from '../screens/kitchen/business/BusinessScreen';
import ClosedDaysScreen from '../screens/kitchen/closedDays/ClosedDaysScreen';
import CouponFormScreen from '../screens/kitchen/coupons/CouponFormScreen';
import CouponsScreen from '../screens/kitchen/coupons/CouponsScreen';
import CustomerPassScreen from '../screens/kitchen/customers/CustomerPassScreen';
import CustomerScreen from '../screens/kitchen/customers/CustomerScreen';
import CustomersScreen from '../screens/kitchen/customers/CustomersScreen';
import ManageScreen from '../screens/kitchen/manage/ManageScreen';
import DishFormScreen from '../screens/kitchen/menu/DishFormScreen';
import MenuEditorScreen from '../screens/kitchen/menu/MenuEditorScreen';
import PrepListScreen from '../screens/kitchen/prep/PrepListScreen';
import ProductFormScreen from '../screens/kitchen/products/ProductFormScreen';
import ProductsScreen from '../screens/kitchen/products/ProductsScreen';
import ReportsScreen from '../screens/kitchen/reports/ReportsScreen';
import PaymentReviewsScreen from '../screens/kitchen/sales/PaymentReviewsScreen';
import SalesScreen from '../screens/kitchen/sales/SalesScreen';
import ServiceAreaScreen from '../screens/kitchen/serviceArea/ServiceAreaScreen';
import SlotFormScreen from '../screens/kitchen/slots/SlotFormScreen';
import SlotsScreen from '../screens/kitchen/slots/SlotsScreen';
import StaffActivityScreen from '../screens/kitchen/staff/StaffActivityScreen';
import StaffScreen from '../screens/kitchen/staff/StaffScreen';
import StaffHomeScreen from '../screens/kitchen/today/StaffHomeScreen';
import { accountRoutes } from './accountRoutes';

export const kitchenRoutes = {
  tabs: {
    StaffHome: { path: '', label: 'Today', icon: 'home', screen: () => StaffHomeScreen },
    PrepList: { path: 'prep', label: 'Prep', icon: 'clipboard', screen: () => PrepListScreen },
    MenuEditor: { path: 'menu', label: 'Menu', icon: 'leaf', screen: () => MenuEditorScreen },
    Manage: { path: 'manage', icon: 'storefront', screen: () => ManageScreen },
    ...accountRoutes.tabs,
  },
  screens: {
    DishForm: { path: 'dish/:itemId?', screen: () => DishFormScreen },
    Products: { path: 'products', screen: () => ProductsScreen },
    ProductForm: { path: 'product/:productId?', screen: () => ProductFormScreen },
    Slots: { path: 'slots', screen: () => SlotsScreen },
    SlotForm: { path: 'slot/:slotId?', screen: () => SlotFormScreen },
    Coupons: { path: 'coupons', screen: () => CouponsScreen },
    CouponForm: { path: 'coupon/:code?', screen: () => CouponFormScreen },
    ClosedDays: { path: 'closed-days', screen: () => ClosedDaysScreen },
    ServiceArea: { path: 'service-area', screen: () => ServiceAreaScreen },
    Business: { path: 'business', screen: () => BusinessScreen },
    Staff: { path: 'staff', screen: () => StaffScreen },
    StaffActivity: { path: 'activity', screen: () => StaffActivityScreen },
    Customers: { path: 'customers', screen: () => CustomersScreen },
    Customer: { path: 'customers/:customerId', screen: () => CustomerScreen },
    CustomerPass: {
      path: 'customers/:customerId/passes/:passId',
      screen: () => CustomerPassScreen,
    },
    CreditNote: { path: 'credit-notes/:creditNoteId', screen: () => CreditNoteScreen },
    Reports: { path: 'reports', screen: () => ReportsScreen },
    PaymentReviews: { path: 'payment-reviews', screen: () => PaymentReviewsScreen },
    Sales: { path: 'sales', screen: () => SalesScreen },
    Announcements: { path: 'announcements', screen: () => AnnouncementsScreen },
    ...accountRoutes.screens,
  },
};
