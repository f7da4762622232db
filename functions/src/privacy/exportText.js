// The export's JSON, a record at a time, so that years of history never sit in memory together.
import { Timestamp } from 'firebase-admin/firestore';
import { mapLeaves } from '../domain/mapLeaves.js';
import { toStored } from '../platform/records.js';
import { holdings } from './holdings.js';

const HOW_TO_READ = [
  'This is everything that Katori stores about you. A section with nothing in it is left out.',
  "Dates and slot times are India's. A time that ends in Z is UTC, 5 hours 30 minutes behind India.",
  'Amounts are in paise: 100 make a rupee. Invoice PDFs are in base64.',
];

const asIsoTime = (value) => (value instanceof Timestamp ? value.toDate().toISOString() : value);

const jsonOf = (value, indent) =>
  JSON.stringify(mapLeaves(toStored(value), asIsoTime), null, 2).replaceAll('\n', `\n${indent}`);

async function signInOf(auth, uid) {
  const { phoneNumber, email, displayName, photoURL, providerData, metadata } =
    await auth.getUser(uid);
  return { phoneNumber, email, displayName, photoURL, ways: providerData, ...metadata };
}

export async function* exportText({ store, auth, now }, uid) {
  yield `{\n  "about": ${jsonOf({ madeAt: now, howToRead: HOW_TO_READ }, '  ')}`;
  yield `,\n  "signIn": ${jsonOf(await signInOf(auth, uid), '  ')}`;

  for (const { section, pages, show } of holdings().filter((holding) => holding.section)) {
    let opened = false;
    for await (const page of pages(store, uid)) {
      for (const record of show ? page.map(show) : page) {
        yield `${opened ? ',' : `,\n  "${section}": [`}\n    ${jsonOf(record, '    ')}`;
        opened = true;
      }
    }
    if (opened) yield '\n  ]';
  }
  yield '\n}\n';
}
