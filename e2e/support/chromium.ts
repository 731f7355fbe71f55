import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

if (!executablePath) throw new Error('Put Chromium on the PATH, or set CHROMIUM_PATH to it.');

export const launchOptions = {
  executablePath,
  // Playwright itself turns off background networking, component updates and sync.
  args: ['--disable-gpu', '--disable-quic'],
};
