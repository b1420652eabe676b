import { completeOnboarding, enterText, getControl, press } from './support/actions';
import { expect, test } from './support/fixtures';
import { openApp } from './support/preview';

const SMALL_PHONE = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 216;

test.beforeEach(async ({ page, previewUrl }) => {
  await openApp(page, previewUrl);
  await completeOnboarding(page);
  await press(page, 'Start workout');
  await press(page, 'Add exercise');
  await press(page, 'Squat');
});

async function enterSets(page, sets) {
  for (const [index, [weightText, repsText]] of sets.entries()) {
    if (index > 0) {
      await press(page, 'Add set to Squat');
    }
    await enterText(page, `Squat set ${index + 1} weight`, weightText);
    await enterText(page, `Squat set ${index + 1} reps`, repsText);
  }
}

test('three sets are resumed after a reload', async ({ page }) => {
  const sets = [
    ['100', '5'],
    ['102.5', '4'],
    ['105', '3'],
  ];
  await enterSets(page, sets);
  // This screen's reads are queued behind the draft's writes, so its result shows that they ended.
  await press(page, 'Squat progress');
  await page.getByText('No history yet').waitFor();

  await page.reload();
  await press(page, 'Resume workout');

  for (const [index, [weightText, repsText]] of sets.entries()) {
    await expect(page.getByLabel(`Squat set ${index + 1} weight`)).toHaveValue(weightText);
    await expect(page.getByLabel(`Squat set ${index + 1} reps`)).toHaveValue(repsText);
  }
});

test('edge case, Typing: the focus is kept and "102." is not reformatted', async ({ page }) => {
  const input = page.getByLabel('Squat set 1 weight');
  await input.click();

  await page.keyboard.type('102.', { delay: 50 });
  await expect(input).toHaveValue('102.');
  await page.keyboard.type('5');

  await expect(input).toHaveValue('102.5');
  await expect(input).toBeFocused();
});

// A browser has no on-screen keyboard, so the viewport loses its height instead.
test('edge case, Keyboard: the last of 12 sets is visible, and Finish works at once', async ({
  page,
}) => {
  await page.setViewportSize({ ...SMALL_PHONE, height: SMALL_PHONE.height - KEYBOARD_HEIGHT });
  await enterSets(
    page,
    Array.from({ length: 12 }, (_, index) => ['100', String(index + 1)]),
  );
  const input = page.getByLabel('Squat set 12 reps');

  // A trial click fails if the footer covers the input.
  await input.click({ trial: true });
  await expect(input).toBeFocused();
  await expect(input).toBeInViewport({ ratio: 1 });
  await expect(getControl(page, 'Finish')).toBeInViewport({ ratio: 1 });
  await press(page, 'Finish');

  await expect(page.getByRole('heading', { name: 'Workout complete' })).toBeVisible();
});
