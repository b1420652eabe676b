import path from 'node:path';
import { findAccessibilityProblems } from '@test/browser/support/accessibility';
import { createPhonePage, openApp } from '@test/browser/support/preview';
import { scaleText } from './scaleText';
import { VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ACTION_TIMEOUT_MS = 20_000;
const SETTLE_TIME_MS = 400;
const MAX_SCREEN_COUNT = 3;

// Runs in the page. Keeps a toast on the screen while every variant is captured.
function disableLongTimeouts() {
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...rest) =>
    delayMs >= 5000 ? 0 : setTimeout(callback, delayMs, ...rest);
}

// Runs in the page.
function measureOverflowHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

async function applyVariant({ page, session, scene, variant }) {
  const { width, insets, fontScale } = variant;
  const height = variant.height - (scene.hasKeyboard ? variant.keyboardHeight : 0);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { ...insets, ...(scene.hasKeyboard && { bottom: 0 }) },
  });
  await page.evaluate((value) => Object.assign(window, { fontScale: value }) && null, fontScale);
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(SETTLE_TIME_MS);

  if (fontScale) {
    await page.evaluate(scaleText, fontScale);
  }
  if (scene.isFullHeight) {
    const fullHeight = height + (await page.evaluate(measureOverflowHeight));
    await page.setViewportSize({ width, height: Math.min(fullHeight, MAX_SCREEN_COUNT * height) });
  }
  if (scene.hasKeyboard) {
    await page.evaluate(() => document.activeElement.scrollIntoView({ block: 'center' }));
  }
  await page.waitForTimeout(SETTLE_TIME_MS / 2);
}

/**
 * Writes the scene's screenshot in each of `variantNames`, and returns the problems found: page
 * errors, failed actions and accessibility violations.
 *
 * A scene is `{ name, data?, units?, now?, initScript?, run?(page), hasKeyboard?, isFullHeight? }`.
 * `data`, `units` and `now` are URL parameters of the dev entry; `initScript` runs in the page
 * before the app; `isFullHeight` extends the viewport to the end of the scrolling content.
 */
export async function captureScene({ browser, url, scene, variantNames }) {
  const page = await createPhonePage(browser, { deviceScaleFactor: 2 });
  const session = await page.context().newCDPSession(page);
  const problems = [];
  const saveScreenshot = (directoryName) =>
    page.screenshot({ path: path.join(OUTPUT_DIRECTORY, directoryName, `${scene.name}.png`) });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => problems.push(`Uncaught ${error}`));

  try {
    await page.addInitScript(disableLongTimeouts);
    await page.addInitScript(scene.initScript ?? '');
    await openApp(page, url, { data: scene.data, units: scene.units, now: scene.now });
    await scene.run?.(page);
    await page.waitForTimeout(SETTLE_TIME_MS);
    problems.push(...(await findAccessibilityProblems(page)));
    for (const variantName of variantNames) {
      await applyVariant({ page, session, scene, variant: VARIANTS[variantName] });
      await saveScreenshot(variantName);
    }
  } catch (error) {
    problems.push(error.message);
    await saveScreenshot('failed');
  }
  await page.context().close();
  return problems;
}
