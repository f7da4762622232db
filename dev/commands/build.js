import { runOrExit } from './tools.js';

// Hermes ships no bytecode compiler for Linux on Arm.
const canCompile = !(process.platform === 'linux' && process.arch === 'arm64');

await runOrExit('expo', [
  ...['export', '--platform', 'android', '--platform', 'ios', '--output-dir', 'dist'],
  ...['--source-maps', ...(canCompile ? [] : ['--no-bytecode'])],
]);
