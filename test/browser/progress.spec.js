import { openTab, press } from './support/actions';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

test('a weight is typed straight after "Log weight"', async ({ page, previewUrl }) => {
  await openApp(page, previewUrl, { data: '1-week' });

  await press(page, 'Log weight');
  await expect(page.getByRole('textbox', { name: 'Weight', exact: true })).toBeFocused();
  await page.keyboard.type('82,6');
  await press(page, 'Save');

  await expect(page.getByText('Saved 82.6 kg', { exact: true })).toBeVisible();
});

test('touching the end of the chart shows the trend of today', async ({ page, previewUrl }) => {
  await openApp(page, previewUrl, { data: '1-week' });
  await openTab(page, 'Progress');
  const chart = page.getByRole('img', { name: /^Weight chart/ });
  const { width, height } = await chart.boundingBox();

  await chart.tap({ position: { x: width - 2, y: height / 2 } });

  await expect(page.getByText('Thu 14 Jan', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Trend \d+\.\d kg$/)).toBeVisible();
});
