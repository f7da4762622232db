import { openDevBackend } from '../functions/devBackend.js';
import { seedDemoKitchen } from '../seed/index.js';

try {
  await seedDemoKitchen(openDevBackend());
  console.log('The emulators now hold the demo kitchen.');
} catch (error) {
  if (error.cause?.code !== 'ECONNREFUSED') throw error;
  console.error('The emulators are not running. Start them with `npm run dev`.');
  process.exitCode = 1;
}
