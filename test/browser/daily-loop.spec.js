import { completeOnboarding, enterText, getControl, openTab, press } from './support/actions';
import { expect, test } from './support/fixtures';
import { logNewFood } from './support/food';
import { openApp } from './support/preview';

test('a food and a weight logged after onboarding survive a reload', async ({
  page,
  previewUrl,
}) => {
  await openApp(page, previewUrl);
  await completeOnboarding(page);
  // Onboarding stored that day's weight, so the log starts on the next day.
  await openApp(page, previewUrl, { now: '2027-01-15T12:30' });
  await press(page, 'Log weight');
  await enterText(page, 'Weight', '79.6');
  await press(page, 'Save');
  await press(page, 'Log food');
  await logNewFood(page, { Name: 'Oats', Calories: '150', Protein: '5' });

  await page.reload();

  await expect(page.getByLabel(/^Calories: 300 of 2,210 kcal/)).toBeVisible();
  await press(page, 'Log weight');
  await expect(page.getByText(/^Last: 79\.6\skg on 15\sJan/)).toBeVisible();
  await press(page, 'Close');
  await openTab(page, 'Food');
  await expect(getControl(page, /^Oats, 2 × 1 serving\s· 300\skcal/)).toBeVisible();
});
