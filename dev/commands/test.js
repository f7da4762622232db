// `npm test` runs every suite; `npm test -- domain e2e` runs the named ones.
import { emulatorCommand, EXPORT_WEB, requirePrerequisites, run } from './tools.js';

// Two files at once: on two cores Node would run one, and many would swamp the emulator.
const nodeTests = (folder) =>
  `node --test --test-concurrency=2 --test-reporter=spec test/${folder}/*.test.js`;

// The Firestore emulator's optimising compiler and parallel collector use more CPU than they save
// in a test run.
const JAVA_TOOL_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC -Xms512m';

const SUITES = {
  lint: { alone: 'npm run lint' },
  domain: { alone: nodeTests('domain') },
  app: { alone: 'jest' },
  server: { onEmulators: nodeTests('server') },
  simulation: { onEmulators: nodeTests('simulation') },
  rules: { onEmulators: nodeTests('rules') },
  e2e: { onEmulators: 'playwright test --project e2e' },
  indexes: { onEmulators: nodeTests('indexes') },
  release: { alone: `npm run build && ${nodeTests('release')}` },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = names.find((name) => !SUITES[name]);
if (unknown) {
  console.error(`There is no suite "${unknown}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(1);
}

const joinCommands = (kind) => names.flatMap((name) => SUITES[name][kind] ?? []).join(' && ');
const env = { EXPO_UNSTABLE_HEADLESS: '1' };

async function runEmulatorSuites(script) {
  if (names.includes('e2e')) {
    const exportResult = await run(EXPORT_WEB, { shell: true, env });
    if (exportResult.failed) return exportResult;
  }
  return run(...emulatorCommand('exec', [script], { JAVA_TOOL_OPTIONS }));
}

/** Runs `script` on otherwise idle CPU time, and prints its output in one piece when it exits. */
async function runInBackground(script) {
  const options = { env, stdio: ['ignore', 'pipe', 'pipe'], all: true };
  const result = await run('nice', ['-n', '19', 'sh', '-c', script], options);
  console.log(result.all);
  return result;
}

const standaloneScript = joinCommands('alone');
const emulatorScript = joinCommands('onEmulators');
const tasks = [];
if (emulatorScript) {
  requirePrerequisites();
  tasks.push(runEmulatorSuites(emulatorScript));
  if (standaloneScript) tasks.push(runInBackground(standaloneScript));
} else {
  tasks.push(run(standaloneScript, { shell: true, env }));
}

const failures = (await Promise.all(tasks)).filter(({ failed }) => failed);
failures.forEach(({ shortMessage }) => console.error(shortMessage));
if (failures.length) process.exitCode = 1;
