// Serves the static browser export (npm run build:preview) on loopback and opens it in Chromium.
import http from 'node:http';
import path from 'node:path';
import { chromium } from '@playwright/test';
import serveStatic from 'serve-handler';
import which from 'which';

const EXPORT_DIRECTORY = path.join(__dirname, '../../../dev/dist');
const LAUNCH_TIMEOUT_MS = 90_000;
const CHROMIUM_ARGUMENTS = ['--disable-gpu', '--disable-quic', '--disable-background-networking'];

export const DEFAULT_NOW = '2027-01-14T12:30';
export const DEFAULT_VIEWPORT = { width: 390, height: 844 };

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

export function launchChromium() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');
  return chromium.launch({ executablePath, args: CHROMIUM_ARGUMENTS });
}

/** Returns a page with storage of its own. `contextOptions` are Playwright's. */
export async function createPhonePage(browser, contextOptions) {
  const context = await browser.newContext({
    viewport: DEFAULT_VIEWPORT,
    timezoneId: 'Europe/Berlin',
    hasTouch: true,
    ...contextOptions,
  });
  return context.newPage();
}

/** Loads the app and waits for its first screen. dev/browser documents the URL `parameters`. */
export async function openApp(page, previewUrl, { now = DEFAULT_NOW, ...parameters } = {}) {
  const definedParameters = Object.entries({ now, ...parameters }).filter(([, value]) => value);
  await page.goto(`${previewUrl}?${new URLSearchParams(definedParameters)}`);
  await page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}
