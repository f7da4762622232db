import * as accounts from './accounts/index.js';
import * as billing from './billing/index.js';
import * as booking from './booking/index.js';
import * as catalog from './catalog/index.js';
import * as fulfilment from './fulfilment/index.js';
import * as messaging from './messaging/index.js';
import * as privacy from './privacy/index.js';
import * as support from './support/index.js';

// Every answer carries the clock provider's time. This adds the one that Firestore's rules go by.
const clock = {
  calls: { getServerTime: { access: 'anyone', run: () => ({ realNow: Date.now() }) } },
};

const areas = [clock, accounts, billing, booking, catalog, fulfilment, privacy, support, messaging];
const gather = (kind) => Object.assign({}, ...areas.map((area) => area[kind]));

/** All that the server does, by kind and then by its deployed name. */
export const definitions = {
  calls: gather('calls'),
  jobs: gather('jobs'),
  triggers: gather('triggers'),
  pages: gather('pages'),
};
