import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { REGION } from '#domain/deployment';
import App from './App';
import { createApis } from './apis';
import { openFirebase } from './apis/firebase';
import MissingSettingsScreen from './screens/MissingSettingsScreen';
import { createNotifier, unpluggedPush } from './services/notifier';
import { createPaymentGateway, unpluggedSheet } from './services/paymentGateway';
import { phoneServices } from './services/phone';
import { createTripSharing } from './services/tripSharing';

const { firebase: firebaseOptions, missingSettings, privacyPolicyUrl } = Constants.expoConfig.extra;

function registerApp() {
  const functionsUrl = `https://${REGION}-${firebaseOptions.projectId}.cloudfunctions.net`;
  const firebase = openFirebase(
    { ...firebaseOptions, functionsUrl },
    phoneServices.authPersistence,
  );
  const apis = createApis(firebase, phoneServices.storage);
  const services = {
    ...phoneServices,
    notifier: createNotifier(unpluggedPush),
    paymentGateway: createPaymentGateway(apis.payments, unpluggedSheet),
    privacyPolicyUrl,
    tripSharing: createTripSharing(apis, phoneServices.tracker),
  };
  registerRootComponent(() => <App apis={apis} services={services} />);
}

if (missingSettings.length) {
  registerRootComponent(() => <MissingSettingsScreen names={missingSettings} />);
} else {
  registerApp();
}
