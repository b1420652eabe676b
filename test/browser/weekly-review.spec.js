import { completeOnboarding, getControl, openTab, press } from './support/actions';
import { expect, test } from './support/fixtures';
import { createPhonePage, openApp } from './support/preview';
import { relaunchAt } from './support/relaunch';

// Each Sunday has a daylight saving change in its zone.
const WEEKS = [
  { timezoneId: 'Europe/Berlin', sunday: '2027-03-28', monday: '2027-03-29', week: '22 – 28 Mar' },
  {
    timezoneId: 'America/Los_Angeles',
    sunday: '2027-03-14',
    monday: '2027-03-15',
    week: '8 – 14 Mar',
  },
  {
    timezoneId: 'Pacific/Auckland',
    sunday: '2027-04-04',
    monday: '2027-04-05',
    week: '29 Mar – 4 Apr',
  },
];

for (const { timezoneId, sunday, monday, week } of WEEKS) {
  test(`in ${timezoneId}, the review arrives after local midnight`, async ({
    browser,
    previewUrl,
  }) => {
    const page = await createPhonePage(browser, { timezoneId });
    await openApp(page, previewUrl, { now: `${sunday}T23:30` });
    await completeOnboarding(page);
    await expect(getControl(page, /^Your weekly review is ready/)).toBeHidden();

    await relaunchAt(page, `${monday}T00:01`);

    await expect(getControl(page, `Your weekly review is ready, ${week}`)).toBeVisible();
    await page.context().close();
  });
}

test('the list loads older weeks when its end is in view', async ({ page, previewUrl }) => {
  await openApp(page, previewUrl, { data: '12-weeks' });
  await relaunchAt(page, '2027-03-03T08:00');
  await openTab(page, 'More');
  await press(page, 'Weekly reviews');

  await getControl(page, /^2 – 8 Nov 2026/).scrollIntoViewIfNeeded();

  await expect(getControl(page, /^19 – 25 Oct 2026/)).toBeAttached();
});
