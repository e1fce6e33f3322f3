import which from 'which';

/** The headless shell is first because it starts a page much faster. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is unset, and PATH has none of: ${EXECUTABLE_NAMES.join(', ')}`);
  }
  return executablePath;
}

export function getLaunchOptions(): { executablePath: string; args: string[] } {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}
