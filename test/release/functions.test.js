// A deploy uploads functions/ alone, and installs only what its own package.json lists.
import assert from 'node:assert/strict';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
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
const { packages: lockedPackages } = require('../package-lock.json');
const getInstallPath = (name) =>
  [`functions/node_modules/${name}`, `node_modules/${name}`].find((path) => path in lockedPackages);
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
  for (const [name, version] of Object.entries(dependencies)) {
    assert.equal(version, lockedPackages[getInstallPath(name)].version, name);
  }
});

test('a copy outside the workspace loads with only its declared packages', (context) => {
  const copyDirectory = mkdtempSync(join(tmpdir(), 'katori-functions-'));
  context.after(() => rmSync(copyDirectory, { recursive: true }));
  cpSync(FOLDER, copyDirectory, {
    recursive: true,
    filter: (path) => basename(path) !== 'node_modules',
  });
  for (const name of Object.keys(dependencies)) {
    const linkPath = join(copyDirectory, 'node_modules', name);
    mkdirSync(dirname(linkPath), { recursive: true });
    symlinkSync(join(FOLDER, '..', getInstallPath(name)), linkPath, 'junction');
  }
  assert.deepEqual(Object.keys(require(copyDirectory)), Object.keys(deployed));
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
