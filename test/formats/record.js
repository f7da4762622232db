// Writes the current format's snapshot if it has none, and records the server's answers about it.
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { mapLeaves } from '#domain/mapLeaves';
import { DATA_FORMAT } from '../../functions/src/platform/dataFormat.js';
import { HOLDINGS } from '../../functions/src/privacy/holdings.js';
import { openKitchen } from '../support/kitchen.js';
import { askAsScreensDo } from './questions.js';
import { fileOf, openSnapshot, takeSnapshot } from './snapshot.js';
import { liveFourDays } from './story.js';

/** JSON with a line for each entry, down to `depth`. */
function inLines(value, depth) {
  if (!depth || typeof value !== 'object') return JSON.stringify(value);
  const lines = Object.entries(value).map(([key, one]) => `"${key}": ${inLines(one, depth - 1)}`);
  return `{\n${lines.join(',\n')}\n}`;
}

const database = fileOf(DATA_FORMAT, 'database');
if (!existsSync(database)) {
  const kitchen = await openKitchen();
  await liveFourDays(kitchen);
  const snapshot = await takeSnapshot(kitchen, Object.keys(HOLDINGS).sort());
  mkdirSync(new URL('.', database), { recursive: true });
  writeFileSync(database, `${inLines(snapshot, 2)}\n`);
}

const answers = await askAsScreensDo(await openSnapshot(DATA_FORMAT));
const withShortPdfs = mapLeaves(answers, (value, key) =>
  key === 'base64' ? value.slice(0, 12) : value,
);
writeFileSync(fileOf(DATA_FORMAT, 'answers'), `${inLines(withShortPdfs, 1)}\n`);
