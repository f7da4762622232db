import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { PORTS } from './emulators';

const STORAGE_KEY = 'katori.dev.airplaneMode';
const EMULATORS = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`);

/** Cuts the app off from Firestore, callables and Auth, and gives a `network` that says so. */
export function createAirplaneMode({ db }, { network, signInStorage }) {
  const listeners = new Set();
  let isOn = false;

  function set(on) {
    isOn = on;
    signInStorage.setItem(STORAGE_KEY, String(on));
    (on ? disableNetwork : enableNetwork)(db);
    listeners.forEach((listener) => listener());
  }
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }
  const restored = signInStorage.getItem(STORAGE_KEY).then((was) => was === 'true' && set(true));

  const { fetch } = globalThis;
  globalThis.fetch = async (resource, options) => {
    await restored;
    if (isOn && EMULATORS.test(resource.url ?? resource)) throw new TypeError('Airplane mode');
    return fetch(resource, options);
  };

  function watch(onChange) {
    let hasNetwork = true;
    const report = () =>
      restored.then(() => listeners.has(report) && onChange(hasNetwork && !isOn));
    const stops = [
      subscribe(report),
      network.watch((connected) => {
        hasNetwork = connected;
        report();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return { isOn: () => isOn, set, subscribe, network: { watch } };
}
