import { accountRoutes } from './accountRoutes';

export const kitchenRoutes = {
  tabs: {
    StaffHome: {
      path: '',
      label: 'Today',
      icon: 'home',
      screen: () => require('../screens/kitchen/today/StaffHomeScreen').default,
    },
    PrepList: {
      path: 'prep',
      label: 'Prep',
      icon: 'clipboard',
      screen: () => require('../screens/kitchen/prep/PrepListScreen').default,
    },
    MenuEditor: {
      path: 'menu',
      label: 'Menu',
      icon: 'leaf',
      screen: () => require('../screens/kitchen/menu/MenuEditorScreen').default,
    },
    Manage: {
      path: 'manage',
      icon: 'storefront',
      screen: () => require('../screens/kitchen/manage/ManageScreen').default,
    },
    ...accountRoutes.tabs,
  },
  screens: {
    PrepSheet: {
      path: 'prep-sheet/:date',
      screen: () => require('../screens/kitchen/prep/PrepSheetScreen').default,
    },
    DishForm: {
      path: 'dish/:itemId?',
      screen: () => require('../screens/kitchen/menu/DishFormScreen').default,
    },
    Products: {
      path: 'products',
      screen: () => require('../screens/kitchen/products/ProductsScreen').default,
    },
    ProductForm: {
      path: 'product/:productId?',
      screen: () => require('../screens/kitchen/products/ProductFormScreen').default,
    },
    Slots: { path: 'slots', screen: () => require('../screens/kitchen/slots/SlotsScreen').default },
    SlotForm: {
      path: 'slot/:slotId?',
      screen: () => require('../screens/kitchen/slots/SlotFormScreen').default,
    },
    Coupons: {
      path: 'coupons',
      screen: () => require('../screens/kitchen/coupons/CouponsScreen').default,
    },
    CouponForm: {
      path: 'coupon/:code?',
      screen: () => require('../screens/kitchen/coupons/CouponFormScreen').default,
    },
    ClosedDays: {
      path: 'closed-days',
      screen: () => require('../screens/kitchen/closedDays/ClosedDaysScreen').default,
    },
    ServiceArea: {
      path: 'service-area',
      screen: () => require('../screens/kitchen/serviceArea/ServiceAreaScreen').default,
    },
    Business: {
      path: 'business',
      screen: () => require('../screens/kitchen/business/BusinessScreen').default,
    },
    Staff: { path: 'staff', screen: () => require('../screens/kitchen/staff/StaffScreen').default },
    StaffActivity: {
      path: 'activity',
      screen: () => require('../screens/kitchen/staff/StaffActivityScreen').default,
    },
    Customers: {
      path: 'customers',
      screen: () => require('../screens/kitchen/customers/CustomersScreen').default,
    },
    Customer: {
      path: 'customers/:customerId',
      screen: () => require('../screens/kitchen/customers/CustomerScreen').default,
    },
    CustomerPass: {
      path: 'customers/:customerId/passes/:passId',
      screen: () => require('../screens/kitchen/customers/CustomerPassScreen').default,
    },
    CreditNote: {
      path: 'credit-notes/:creditNoteId',
      screen: () => require('../screens/customer/invoice/CreditNoteScreen').default,
    },
    Reports: {
      path: 'reports',
      screen: () => require('../screens/kitchen/reports/ReportsScreen').default,
    },
    PaymentReviews: {
      path: 'payment-reviews',
      screen: () => require('../screens/kitchen/sales/PaymentReviewsScreen').default,
    },
    Sales: { path: 'sales', screen: () => require('../screens/kitchen/sales/SalesScreen').default },
    Announcements: {
      path: 'announcements',
      screen: () => require('../screens/kitchen/announcements/AnnouncementsScreen').default,
    },
    ...accountRoutes.screens,
  },
};
