import { addressesApi } from './addresses';
import { announcementsApi } from './announcements';
import { createClient, lineTo } from './client';
import { createServerClock } from './clock';
import { closedDaysApi } from './closedDays';
import { createConnection } from './connection';
import { couponsApi } from './coupons';
import { creditNotesApi } from './creditNotes';
import { customersApi } from './customers';
import { deliveriesApi } from './deliveries';
import { dropsApi } from './drops';
import { inboxApi } from './inbox';
import { invoicesApi } from './invoices';
import { ledgerApi } from './ledger';
import { menuApi } from './menu';
import { menuEditorApi } from './menuEditor';
import { ordersApi } from './orders';
import { passesApi } from './passes';
import { paymentsApi } from './payments';
import { photosApi } from './photos';
import { prepApi } from './prep';
import { privacyApi } from './privacy';
import { productsApi } from './products';
import { profileApi } from './profile';
import { ratingsApi } from './ratings';
import { reportsApi } from './reports';
import { salesApi } from './sales';
import { schedulesApi } from './schedules';
import { sessionApi } from './session';
import { settingsApi } from './settings';
import { slotsApi } from './slots';
import { staffApi } from './staff';

const RESOURCES = {
  addresses: addressesApi,
  announcements: announcementsApi,
  coupons: couponsApi,
  closedDays: closedDaysApi,
  creditNotes: creditNotesApi,
  customers: customersApi,
  deliveries: deliveriesApi,
  drops: dropsApi,
  inbox: inboxApi,
  invoices: invoicesApi,
  ledger: ledgerApi,
  menu: menuApi,
  menuEditor: menuEditorApi,
  orders: ordersApi,
  passes: passesApi,
  payments: paymentsApi,
  photos: photosApi,
  prep: prepApi,
  privacy: privacyApi,
  products: productsApi,
  profile: profileApi,
  ratings: ratingsApi,
  reports: reportsApi,
  sales: salesApi,
  schedules: schedulesApi,
  session: sessionApi,
  settings: settingsApi,
  slots: slotsApi,
  staff: staffApi,
};

export function createApis(firebase, storage) {
  const { learn, ...clock } = createServerClock(storage, 'katori.clockOffset');
  const { learn: learnReal, ...realClock } = createServerClock(storage, 'katori.realClockOffset');
  const connection = createConnection(lineTo(firebase));
  const client = createClient(firebase, connection, learn);
  const resources = Object.entries(RESOURCES).map(([name, api]) => [name, api(client, firebase)]);
  const sync = () => client.call('getServerTime').then(({ realNow }) => learnReal(realNow));
  return {
    ...Object.fromEntries(resources),
    clock: { ...clock, sync },
    connection,
    realClock,
  };
}
