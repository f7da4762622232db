import which from 'which';

const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
if (!executablePath)
  throw new Error('`chromium` is not on PATH. Install it, or set CHROMIUM_PATH.');

export const launchOptions = { executablePath, args: ['--disable-gpu', '--disable-quic'] };
