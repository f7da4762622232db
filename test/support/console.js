// What the browser and Firestore log when a test cuts the line, or has the server refuse something.
const CAUSED_ON_PURPOSE = [
  /^Failed to load resource: net::ERR_/,
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  /@firebase\/firestore.*(transport errored|Could not reach Cloud Firestore backend)/s,
];

/** Gives a list that gains each crash, console error and console warning of any of `browser`'s pages. */
export function complaintsOf(browser) {
  const complaints = [];
  browser.on('context', (context) => {
    context.on('weberror', (crash) => complaints.push(crash.error().stack));
    context.on('console', (message) => {
      const text = message.text();
      if (!['error', 'warning'].includes(message.type())) return;
      if (!CAUSED_ON_PURPOSE.some((pattern) => pattern.test(text))) complaints.push(text);
    });
  });
  return complaints;
}
