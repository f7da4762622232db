import { SHARE_EVERY } from '../../functions/src/domain/fulfilment/arrival';
import { isInCity } from '../../functions/src/domain/city';
import { KITCHEN, RIDE_KEY } from '../route';

let handle;
let timer;

// Few developers sit in Ahmedabad, so a browser anywhere else stands at the demo kitchen.
function placeOf({ latitude: lat, longitude: lng }) {
  const ride = JSON.parse(localStorage.getItem(RIDE_KEY));
  if (Date.now() < ride?.until) return ride.point;
  return isInCity({ lat, lng }) ? { lat, lng } : KITCHEN;
}

const takeFix = () =>
  navigator.geolocation.getCurrentPosition(({ coords }) =>
    handle({ ...placeOf(coords), stamp: Date.now() }),
  );

/** The browser's `tracker`. It runs only while its tab is open. */
export const tracker = {
  async obstacle() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted' ? null : 'denied';
  },
  openSettings: async () => alert('Allow location from the icon at the left of the address bar.'),
  onFix: (handler) => void (handle = handler),
  async start() {
    clearInterval(timer);
    timer = setInterval(takeFix, SHARE_EVERY);
    takeFix();
  },
  stop: async () => clearInterval(timer),
};
