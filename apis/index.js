import { addressesApi } from './addresses';
import { createClient } from './client';
import { createServerClock } from './clock';
import { deliveriesApi } from './deliveries';
import { menuApi } from './menu';
import { paymentsApi } from './payments';
import { photosApi } from './photos';
import { productsApi } from './products';
import { profileApi } from './profile';
import { sessionApi } from './session';
import { settingsApi } from './settings';

const RESOURCES = {
  addresses: addressesApi,
  deliveries: deliveriesApi,
  menu: menuApi,
  payments: paymentsApi,
  photos: photosApi,
  products: productsApi,
  profile: profileApi,
  session: sessionApi,
  settings: settingsApi,
};

export function createApis(firebase, storage) {
  const { learn, ...clock } = createServerClock(storage);
  const client = createClient(firebase, learn);
  const resources = Object.entries(RESOURCES).map(([name, api]) => [name, api(client, firebase)]);
  return {
    ...Object.fromEntries(resources),
    clock: { ...clock, sync: () => client.call('getServerTime') },
  };
}
