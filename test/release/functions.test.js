// A deploy uploads functions/ alone, and installs only what its own package.json lists.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { REGION } from '#domain/deployment';
import { devCalls } from '../../dev/functions/devCalls.js';
import { definitions } from '../../functions/src/definitions.js';

const FOLDER = join(import.meta.dirname, '../../functions/');
const IMPORT = /(?:^import |^(?:import|export|}).* from |\b(?:import|require)\()'([^']+)'/gm;
const LONGEST_TIMEOUT = { calls: 3600, pages: 3600, jobs: 1800, triggers: 540 };

process.env.GCLOUD_PROJECT = 'demo-release';
process.env.METADATA_SERVER_DETECTION = 'none';

const require = createRequire(FOLDER);
const { main, dependencies } = require('./package.json');
const deployed = require(FOLDER);

const imports = readdirSync(FOLDER, { recursive: true })
  .filter((file) => /\.c?js$/.test(file) && !file.startsWith('node_modules'))
  .flatMap((file) => {
    const source = readFileSync(join(FOLDER, file), 'utf8');
    return [...source.matchAll(IMPORT)].map(([, target]) => ({ file, target }));
  });
const isRelative = ({ target }) => target.startsWith('.');

test('no import reaches outside the folder', () => {
  const isInside = ({ file, target }) => join(FOLDER, dirname(file), target).startsWith(FOLDER);
  assert.deepEqual(
    imports.filter((one) => isRelative(one) && !isInside(one)),
    [],
  );
});

test('the packages imported are the ones declared', () => {
  const used = imports
    .filter((one) => !isRelative(one) && !one.target.startsWith('node:'))
    .map(({ target }) => /^(@[^/]+\/)?[^/]+/.exec(target)[0]);
  // The fonts are opened as files.
  const declared = Object.keys(dependencies).filter((name) => !name.includes('google-fonts'));
  assert.deepEqual(new Set(used), new Set(declared));
});

test('each is pinned to the tested version, since the lockfile stays behind', () => {
  const { packages } = require('../package-lock.json');
  for (const [name, version] of Object.entries(dependencies)) {
    const tested = packages[`functions/node_modules/${name}`] ?? packages[`node_modules/${name}`];
    assert.equal(version, tested.version, name);
  }
});

test('the entry exposes every function, and no dev call', () => {
  assert.match(main, /\.cjs$/);
  const names = Object.values(definitions).flatMap(Object.keys);
  assert.deepEqual(Object.keys(deployed).sort(), names.sort());
  assert.deepEqual(
    names.filter((name) => name in devCalls || /^dev[A-Z]/.test(name)),
    [],
  );
});

test('every function has its region, its secrets, a ceiling and a timeout that can deploy', () => {
  for (const [kind, byName] of Object.entries(definitions)) {
    for (const name of Object.keys(byName)) {
      const endpoint = JSON.parse(JSON.stringify(deployed[name].__endpoint));
      const secrets = endpoint.secretEnvironmentVariables.map(({ key }) => key);
      assert.deepEqual(endpoint.region, [REGION], name);
      assert.ok(secrets.includes('CODE_KEY') && secrets.includes('SMTP_URL'), name);
      assert.ok(endpoint.maxInstances >= 1 && endpoint.maxInstances <= 10, name);
      assert.ok(endpoint.timeoutSeconds <= LONGEST_TIMEOUT[kind], name);
      if (kind === 'jobs') assert.equal(endpoint.scheduleTrigger.timeZone, 'Asia/Kolkata', name);
    }
  }
});
