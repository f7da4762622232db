import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import App from '../App';
import { createApis } from '../apis';
import { createClient } from '../apis/client';
import { createPaymentGateway } from '../services/paymentGateway';
import { createTripSharing } from '../services/tripSharing';
import { createAirplaneMode } from './airplaneMode';
import GoogleChooser from './browser/GoogleChooser';
import { connectToEmulators } from './connect';
import DevPanel from './panel/DevPanel';
import { notifier, pretendSystem } from './standIns/notifier';
import PaymentSheet from './standIns/PaymentSheet';

// The phone's modules crash a browser as they load, so each set is required only where it runs.
const deviceServices =
  Platform.OS === 'web'
    ? require('./browser').browserServices
    : require('../services/phone').phoneServices;

const firebase = connectToEmulators(deviceServices.authPersistence);
const airplaneMode = createAirplaneMode(firebase, deviceServices);
const apis = createApis(firebase, deviceServices.storage);
const { call } = createClient(firebase, apis.connection, () => {});
const paymentSheet = createRef();
const services = {
  ...deviceServices,
  network: airplaneMode.network,
  notifier,
  paymentGateway: createPaymentGateway(apis.payments, (order) => paymentSheet.current.open(order)),
  tripSharing: createTripSharing(apis, deviceServices.tracker),
};

// Browser tests sign in through this, and it is handy in the console.
globalThis.katori = { apis, call, PixelRatio, tapPush: pretendSystem.tapPush };

registerRootComponent(() => (
  <App apis={apis} services={services}>
    <GoogleChooser />
    <PaymentSheet ref={paymentSheet} call={call} />
    <DevPanel airplaneMode={airplaneMode} call={call} functionsUrl={firebase.functionsUrl} />
  </App>
));
