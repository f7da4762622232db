// `npm test` runs every suite; `npm test -- domain e2e` runs the named ones.
import { EXPORT_WEB, requirePrerequisites, runOnEmulators, runOrExit } from './tools.js';

// Two files at once: on two cores Node would run one, and many would swamp the emulator.
const nodeTests = (folder) =>
  `node --test --test-concurrency=2 --test-reporter=spec test/${folder}/*.test.js`;

const SUITES = {
  lint: { alone: 'npm run lint' },
  domain: { alone: nodeTests('domain') },
  app: { alone: 'jest' },
  server: { onEmulators: nodeTests('server') },
  simulation: { onEmulators: nodeTests('simulation') },
  rules: { onEmulators: nodeTests('rules') },
  e2e: { alone: EXPORT_WEB, onEmulators: 'playwright test --project e2e' },
  indexes: { onEmulators: nodeTests('indexes') },
  release: { alone: `npm run build && ${nodeTests('release')}` },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = names.find((name) => !SUITES[name]);
if (unknown) {
  console.error(`There is no suite "${unknown}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(1);
}

const scriptFor = (step) => names.flatMap((name) => SUITES[name][step] ?? []).join(' && ');
const env = { EXPO_UNSTABLE_HEADLESS: '1' };

if (scriptFor('onEmulators')) requirePrerequisites();
if (scriptFor('alone')) await runOrExit(scriptFor('alone'), { shell: true, env });
if (scriptFor('onEmulators')) await runOnEmulators(scriptFor('onEmulators'));
