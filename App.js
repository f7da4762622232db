import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import OverlayHost from './components/OverlayHost';
import { AccountProvider } from './context/AccountContext';
import { AccountQueries } from './context/AccountQueries';
import { OverlayProvider } from './context/OverlayContext';
import { ApisContext, ServicesContext } from './context/PlatformContext';
import { ThemeProvider } from './context/ThemeContext';
import RootNavigator from './navigation/RootNavigator';
import { FONTS } from './utils/fonts';

preventAutoHideAsync();

/** `children` float over every screen: the place for a service's own UI, such as a payment sheet. */
export default function App({ apis, services, children }) {
  const [fontsLoaded, fontsFailed] = useFonts(FONTS);
  const ready = fontsLoaded || Boolean(fontsFailed);
  return (
    <ApisContext value={apis}>
      <ServicesContext value={services}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <AccountProvider>
                <OverlayProvider>
                  <AccountQueries>{ready && <RootNavigator />}</AccountQueries>
                  <OverlayHost />
                  {ready && children}
                </OverlayProvider>
              </AccountProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ServicesContext>
    </ApisContext>
  );
}
