import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';

// A Wednesday, so that every run sees the same week.
const START_TIME = new Date('2027-01-13T15:00:00-05:00');
const ACTION_TIMEOUT_MS = 20000;
const LOAD_TIMEOUT_MS = 180000;

// react-native-web logs these for props that the navigation and sheet libraries pass.
const LIBRARY_WARNING_PATTERN =
  /props\.pointerEvents is deprecated|"shadow\*" style props are deprecated/;

export const PHONE = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

function collectProblems(page) {
  const problems = [];
  page.on('pageerror', error => problems.push(error.stack));
  page.on('console', message => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !LIBRARY_WARNING_PATTERN.test(message.text())
    ) {
      problems.push(message.text());
    }
  });
  return problems;
}

function toStorageItems(controls) {
  return Object.entries(controls).map(([name, value]) => ({
    name: `control:${name}`,
    value,
  }));
}

/** Sets switches of `dev/controls.js`, such as `{ cloudFault: 'slow' }`. */
export function setControls(page, controls) {
  return page.evaluate(items => {
    items.forEach(({ name, value }) => localStorage.setItem(name, value));
    window.dispatchEvent(new Event('storage'));
  }, toStorageItems(controls));
}

/** Starts Chromium on the preview that server serves. */
export async function startPreview(server) {
  const [baseUrl] = server.resolvedUrls.local;
  const browser = await chromium.launch({ executablePath: findChromium() });

  /** Opens the app with empty browser storage. problems collects console errors and warnings. */
  async function openApp({
    scenario = 'sample',
    controls = {},
    device = PHONE,
    colorScheme = 'light',
    fontScale = 1,
    frame = 'none',
    hasRealClock = false,
  } = {}) {
    const context = await browser.newContext({
      viewport: { width: device.width, height: device.height },
      colorScheme,
      locale: 'en-US',
      timezoneId: 'America/New_York',
      permissions: ['clipboard-read', 'clipboard-write'],
      storageState: {
        origins: [{ origin: baseUrl, localStorage: toStorageItems(controls) }],
      },
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
    if (!hasRealClock) {
      await context.clock.setSystemTime(START_TIME);
    }
    const page = await context.newPage();
    const problems = collectProblems(page);
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: device.insets ?? {},
    });

    await page.goto(
      `${baseUrl}?${new URLSearchParams({ scenario, frame, fontScale })}`,
    );
    await page
      .getByRole('heading')
      .first()
      .waitFor({ timeout: LOAD_TIMEOUT_MS })
      .catch(error => {
        throw new Error(`The app did not start: ${problems.join('\n')}`, {
          cause: error,
        });
      });
    return { page, problems };
  }

  async function stop() {
    await browser.close();
    await server.close();
  }

  return { openApp, stop };
}
