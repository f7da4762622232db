// The emulator enforces no index, but it lists those that each project's queries would have needed.
// So this runs after the suites that make the queries.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { HOST, PORTS, PROJECT_ID } from '../../dev/emulators.js';
import { HOLDINGS } from '../../functions/src/privacy/holdings.js';
import { notedProjects } from '../support/projects.js';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json'));

const shippedCode = ['apis', 'functions/src']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((path) => `${folder}/${path}`))
  .filter((path) => path.endsWith('.js'))
  .map((path) => readFileSync(path))
  .join('\n');

const fieldsIn = (pattern) => [...shippedCode.matchAll(pattern)].map(([, field]) => field);

const SORTED_FIELDS = [
  ...fieldsIn(/\b(?:orderBy|sum|average)\(\s*'([\w.]+)'/g),
  ...fieldsIn(/\bwhere\(\s*'([\w.]+)',\s*'(?:[<>]=?|!=|not-in)'/g),
];

const inWords = ({ collectionGroup, fields }) =>
  `${collectionGroup}: ${fields.map((f) => `${f.fieldPath} ${f.order ?? f.arrayConfig}`).join(', ')}`;

async function indexesUsedIn(projectId) {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${HOST}:${PORTS.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  assert.ok(response.ok, `The emulator did not list the indexes of ${projectId}`);
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3),
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

// Equalities alone need no index, yet they are listed too, and unmarked.
// What tells the others apart is their last field, which shipped code sorts by, bounds or sums.
const isNeeded = ({ collectionGroup, fields }) =>
  collectionGroup in HOLDINGS && SORTED_FIELDS.includes(fields.at(-1).fieldPath);

test('every query that the tests made has its index', async (t) => {
  const used = [];
  for (const projectId of [PROJECT_ID, ...(await notedProjects())]) {
    used.push(...(await indexesUsedIn(projectId)));
  }
  const needed = [...new Set(used.filter(isNeeded).map(inWords))];
  assert.ok(needed.length, 'No query has run. Try `npm test -- server e2e indexes`.');

  const declared = indexes.map(inWords);
  for (const index of declared.filter((one) => !needed.includes(one))) {
    t.diagnostic(`No query in this run used ${index}`);
  }
  const missing = needed.filter((one) => !declared.includes(one));
  assert.deepEqual(missing, []);
});

test('no query names a field that is exempt from indexing', () => {
  const queried = fieldsIn(/\b(?:where|orderBy|sum|average|withField)\(\s*'(\w+)/g);
  const clashes = fieldOverrides.filter(
    ({ fieldPath, ttl }) => !ttl && queried.includes(fieldPath),
  );
  assert.deepEqual(clashes, []);
});
