import { PORTS } from '../../dev/emulators.js';

// Tests cut the connection, abort requests and provoke refusals on purpose, and the browser logs each.
const CONNECTION_ERROR =
  /^Failed to load resource: net::ERR_(INTERNET_DISCONNECTED|FAILED|TIMED_OUT|NAME_NOT_RESOLVED)$/;
const FIRESTORE_OFFLINE_WARNING =
  /@firebase\/firestore.*(transport errored|Could not reach Cloud Firestore backend)/s;
const CLIENT_ERROR_STATUS = /^Failed to load resource: the server responded with a status of 4\d\d/;

/** A 4xx status is an answer from an API, but a bug when it is for an app asset or a dish photo. */
function isApiUrl(url) {
  const { port, pathname } = new URL(url);
  const apiPorts = [PORTS.auth, PORTS.firestore, PORTS.functions];
  return apiPorts.includes(Number(port)) && !pathname.includes('/photo/');
}

function isExpectedMessage(message) {
  const text = message.text();
  if (CLIENT_ERROR_STATUS.test(text)) return isApiUrl(message.location().url);
  return CONNECTION_ERROR.test(text) || FIRESTORE_OFFLINE_WARNING.test(text);
}

/** Returns an array that collects the uncaught errors, console errors and warnings of every page. */
export function collectConsoleErrors(browser) {
  const consoleErrors = [];
  browser.on('context', (context) => {
    context.on('weberror', (webError) => consoleErrors.push(webError.error().stack));
    context.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !isExpectedMessage(message)) {
        consoleErrors.push(`${message.text()} (${message.location().url})`);
      }
    });
  });
  return consoleErrors;
}
