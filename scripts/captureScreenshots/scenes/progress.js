import {
  completeOnboarding,
  enterText,
  failStatements,
  getControl,
  openTab,
  press,
} from '@test/browser/support/actions';

const openProgress = (page) => openTab(page, 'Progress');

async function openFirstProgress(page) {
  await completeOnboarding(page);
  await openProgress(page);
}

async function openMeasurements(page) {
  await openProgress(page);
  await press(page, 'All measurements');
}

async function submitWeight(page, weightText, waistText = '') {
  await press(page, 'Log weight');
  await enterText(page, 'Weight', weightText);
  await enterText(page, 'Waist (optional)', waistText);
  await press(page, 'Save');
}

async function logWeightOnDate(page, date, weightText) {
  await press(page, 'Log weight');
  await enterText(page, 'Weight', weightText);
  await press(page, /^Date:/);
  await page.getByLabel('Date picker').fill(date);
  await press(page, 'Save');
  await getControl(page, 'Save').waitFor({ state: 'detached' });
}

const WEEKLY_WEIGHTS = {
  '2026-12-10': '82.6',
  '2026-12-17': '81.9',
  '2026-12-24': '81.7',
  '2026-12-31': '81.8',
  '2027-01-07': '80.7',
};

export const scenes = [
  { name: 'progress', data: '12-weeks', run: openProgress, isFullHeight: true },
  { name: 'progress-first-use', run: openFirstProgress, isFullHeight: true },
  { name: 'progress-one-week', data: '1-week', run: openProgress, isFullHeight: true },
  {
    name: 'progress-empty',
    async run(page) {
      await openFirstProgress(page);
      await press(page, /^Today, 80.0 kg/);
      await press(page, 'Delete measurement');
    },
  },
  {
    name: 'progress-weekly-weigh-ins',
    async run(page) {
      await openFirstProgress(page);
      for (const [date, weightText] of Object.entries(WEEKLY_WEIGHTS)) {
        await logWeightOnDate(page, date, weightText);
      }
      await press(page, '12 weeks');
    },
    isFullHeight: true,
  },
  {
    name: 'progress-years-imperial',
    data: '5-years',
    units: 'imperial',
    async run(page) {
      await openProgress(page);
      await press(page, '26 weeks');
      await page.getByRole('img', { name: /^Weight chart/ }).click();
    },
    isFullHeight: true,
  },
  {
    name: 'progress-maintenance-in-use',
    data: '12-weeks',
    async run(page) {
      await openProgress(page);
      await press(page, 'Use measured maintenance');
    },
    isFullHeight: true,
  },
  {
    name: 'progress-loading',
    data: '12-weeks',
    initScript: 'window.stalledSqlPattern = /FROM measurements WHERE date BETWEEN/',
    run: openProgress,
  },
  {
    name: 'progress-read-failure',
    data: '12-weeks',
    initScript: 'window.failedSqlPattern = /FROM measurements WHERE date BETWEEN/',
    run: openProgress,
  },
  { name: 'measurements', data: '12-weeks', run: openMeasurements },
  {
    name: 'measurement-sheet',
    data: '12-weeks',
    hasKeyboard: true,
    async run(page) {
      await press(page, 'Log weight');
      await enterText(page, 'Weight', '79.2');
    },
  },
  {
    name: 'measurement-sheet-edit-imperial',
    data: '12-weeks',
    units: 'imperial',
    async run(page) {
      await openMeasurements(page);
      await press(page, /^Yesterday,/);
    },
  },
  {
    name: 'measurement-sheet-invalid',
    data: '12-weeks',
    units: 'imperial',
    run: (page) => submitWeight(page, '1750', '3'),
  },
  {
    name: 'measurement-sheet-write-failure',
    data: '12-weeks',
    async run(page) {
      await failStatements(page, /INSERT INTO measurements/);
      await submitWeight(page, '79.2', '85');
    },
  },
  {
    name: 'measurement-target-change',
    data: '12-weeks',
    units: 'imperial',
    run: (page) => submitWeight(page, '661.3', '78.7'),
  },
  { name: 'measurement-card-no-trend', run: completeOnboarding, isFullHeight: true },
];
