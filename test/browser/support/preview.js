// Serves the static browser export (npm run build:preview) on loopback and opens it in Chromium.
import http from 'node:http';
import path from 'node:path';
import { chromium } from '@playwright/test';
import serveStatic from 'serve-handler';
import which from 'which';

const EXPORT_DIRECTORY = path.join(__dirname, '../../../dev/dist');
const LAUNCH_TIMEOUT_MS = 90_000;
const CHROMIUM_ARGUMENTS = ['--disable-gpu', '--disable-quic', '--disable-background-networking'];
const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  timezoneId: 'Europe/Berlin',
  hasTouch: true,
};
export const DEFAULT_NOW = '2027-01-14T12:30';

export async function startPreviewServer() {
  const server = http.createServer((request, response) =>
    serveStatic(request, response, { public: EXPORT_DIRECTORY }),
  );
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

function getLaunchOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');
  return { executablePath, args: CHROMIUM_ARGUMENTS };
}

export function launchChromium() {
  return chromium.launch(getLaunchOptions());
}

/** Returns a page with temporary storage of its own. `contextOptions` are Playwright's. */
export async function createPhonePage(browser, contextOptions) {
  const context = await browser.newContext({ ...PHONE_OPTIONS, ...contextOptions });
  return context.newPage();
}

/** Returns a page whose database is a real file in `profileDirectory`, as it is on a phone. */
export async function launchPersistentPhonePage(profileDirectory) {
  const options = { ...getLaunchOptions(), ...PHONE_OPTIONS };
  const context = await chromium.launchPersistentContext(profileDirectory, options);
  return context.pages()[0];
}

/** dev/browser/createBrowserPlatform.js documents the `parameters`. */
export function createAppUrl(previewUrl, { now = DEFAULT_NOW, ...parameters } = {}) {
  const definedParameters = Object.entries({ now, ...parameters }).filter(([, value]) => value);
  return `${previewUrl}?${new URLSearchParams(definedParameters)}`;
}

/** Loads the app and waits for its first screen. */
export async function openApp(page, previewUrl, parameters) {
  await page.goto(createAppUrl(previewUrl, parameters));
  await page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}
