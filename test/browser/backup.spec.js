import { enterText, getControl, openFromMore, openTab, pickFile, press } from './support/actions';
import { expect, test } from './support/fixtures';
import { logNewFood } from './support/food';
import { openApp } from './support/preview';

async function downloadBackup(page) {
  await openFromMore(page, 'Export backup');
  const downloadPromise = page.waitForEvent('download');
  await press(page, 'Share backup');
  const download = await downloadPromise;
  await press(page, 'Back');
  return download.path();
}

test('a backup restores Today after Delete all data', async ({ page, previewUrl }) => {
  await openApp(page, previewUrl, { data: '12-weeks' });
  const caloriesLabel = await page.getByLabel(/^Calories:/).getAttribute('aria-label');
  const backupPath = await downloadBackup(page);

  await press(page, 'Delete all data');
  await press(page, 'Delete everything');
  await press(page, 'Delete');
  await expect(page.getByText('All your data was deleted.')).toBeVisible();
  await press(page, 'Import backup');
  await pickFile(page, 'Choose file', backupPath);
  await press(page, 'Import this backup');

  await expect(page.getByLabel(caloriesLabel)).toBeVisible();
});

test('every tab works with the network off, and makes no request', async ({ page, previewUrl }) => {
  await openApp(page, previewUrl, { data: '12-weeks' });
  await page.waitForLoadState('networkidle');
  const problems = [];
  page.context().on('request', (request) => problems.push(`Request: ${request.url()}`));
  page.on('websocket', (socket) => problems.push(`WebSocket: ${socket.url()}`));
  page.on('pageerror', (error) => problems.push(`Uncaught: ${error}`));
  await page.context().setOffline(true);

  await press(page, 'Log weight');
  await enterText(page, 'Weight', '79.9');
  await press(page, 'Save');

  await press(page, 'Log food');
  await logNewFood(page, { Name: 'Lentil soup', Calories: '320' });
  await expect(getControl(page, /^Lentil soup,/)).toBeVisible();

  await openTab(page, 'Training');
  await press(page, 'New workout');
  await press(page, 'Add exercise');
  await enterText(page, 'Search or create', 'Zercher squat');
  await press(page, /^Create/);
  await enterText(page, 'Zercher squat set 1 weight', '60');
  await enterText(page, 'Zercher squat set 1 reps', '5');
  await press(page, 'Finish');
  await press(page, 'Done');

  await openTab(page, 'Progress');
  await press(page, '26 weeks');
  await expect(getControl(page, /79\.9\skg/)).toBeVisible();

  await downloadBackup(page);

  await expect(page.getByText(/couldn’t|didn’t/)).toHaveCount(0);
  expect(problems).toEqual([]);
});
