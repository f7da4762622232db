import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { instantOf } from '#domain/calendar';
import OverlayHost from '../../../components/OverlayHost';
import { AccountProvider } from '../../../context/AccountContext';
import { OverlayProvider } from '../../../context/OverlayContext';
import { ApisContext, ServicesContext } from '../../../context/PlatformContext';

export const NOW = instantOf('2027-01-07', '11:30');

/** A fake watcher that answers once with `data`. */
export const answering = (data) => (onData) => {
  onData(data);
  return () => {};
};

/** Renders a piece of the app for a signed-in customer, with fake `apis` and `services` handed in. */
export function renderWithFakes(element, { apis, services } = {}) {
  const forever = { gcTime: Infinity, retry: false };
  const client = new QueryClient({ defaultOptions: { queries: forever, mutations: forever } });
  const allApis = {
    clock: { now: () => NOW, subscribe: () => () => {} },
    ...apis,
    session: { watch: answering({ uid: 'asha', claimedRole: 'customer' }), ...apis?.session },
  };
  return renderAsync(
    <ApisContext value={allApis}>
      <ServicesContext value={{ storage: AsyncStorage, signInStorage: AsyncStorage, ...services }}>
        <AccountProvider>
          <OverlayProvider>
            <QueryClientProvider client={client}>{element}</QueryClientProvider>
            <OverlayHost />
          </OverlayProvider>
        </AccountProvider>
      </ServicesContext>
    </ApisContext>,
  );
}
