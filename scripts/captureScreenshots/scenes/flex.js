import {
  completeOnboarding,
  enterText,
  failStatements,
  openTab,
  pickDate,
  press,
  stallStatements,
} from '@test/browser/support/actions';
import { DEFAULT_NOW } from '@test/browser/support/preview';
import { relaunchAt } from '@test/browser/support/relaunch';

const LONGEST_NAME =
  'Grandmother Wilhelmina’s ninetieth birthday lunch at the lakeside hotel, Como IT';

function openPlanner(page) {
  return press(page, /^Flex occasions/);
}

async function fillForm(page, { name = 'Birthday dinner', date, extraKcal = '1000', spread } = {}) {
  await press(page, 'Plan an occasion');
  await enterText(page, 'Name', name);
  if (date) {
    await pickDate(page, /^Date:/, date);
  }
  if (spread) {
    await press(page, spread);
  }
  await enterText(page, 'Extra calories', extraKcal);
}

async function setCalorieTarget(page, targetKcal) {
  await openTab(page, 'More');
  await press(page, /^Daily targets/);
  await enterText(page, 'Calories', targetKcal);
  await press(page, 'Save');
  await page.getByText(/^From today/).waitFor();
  // A relaunch clears the toast, which covers the link to the planner.
  await relaunchAt(page, DEFAULT_NOW);
}

function createFormScene(name, values, sceneOptions) {
  async function run(page) {
    await openPlanner(page);
    await fillForm(page, values);
    await sceneOptions?.run?.(page);
  }
  return { name, data: '12-weeks', isFullHeight: true, ...sceneOptions, run };
}

export const scenes = [
  {
    name: 'flex-planner-first-use',
    async run(page) {
      await completeOnboarding(page);
      await openPlanner(page);
    },
  },
  { name: 'flex-planner', data: '12-weeks', run: openPlanner },
  { name: 'flex-planner-years', data: '5-years', run: openPlanner },
  createFormScene(
    'flex-planner-longest-name',
    { name: LONGEST_NAME, extraKcal: '1900', spread: '6 days' },
    { run: (page) => press(page, 'Save occasion') },
  ),
  {
    name: 'flex-planner-loading',
    data: '12-weeks',
    async run(page) {
      await stallStatements(page, /ORDER BY date DESC, id DESC/);
      await openPlanner(page);
    },
  },
  {
    name: 'flex-planner-read-failure',
    data: '12-weeks',
    async run(page) {
      await failStatements(page, /FROM flexEvents/);
      await openPlanner(page);
    },
  },
  {
    name: 'flex-planner-target-dropped',
    data: '12-weeks',
    async run(page) {
      await setCalorieTarget(page, '1300');
      await openPlanner(page);
    },
  },
  createFormScene('flex-form', {}),
  createFormScene('flex-form-blank', { name: '', extraKcal: '' }),
  createFormScene(
    'flex-form-keyboard',
    { extraKcal: '2000' },
    { hasKeyboard: true, isFullHeight: false },
  ),
  createFormScene('flex-form-over-limit', { spread: '2 days' }),
  createFormScene('flex-form-overlap', { date: '2027-01-18', extraKcal: '600' }),
  createFormScene('flex-form-too-soon', { date: '2027-01-17', extraKcal: '200' }),
  createFormScene('flex-form-longest', {
    name: LONGEST_NAME,
    extraKcal: '20000',
    spread: '6 days',
  }),
  createFormScene(
    'flex-form-invalid',
    { extraKcal: '1e3' },
    { run: (page) => press(page, 'Save occasion') },
  ),
  createFormScene(
    'flex-form-write-failure',
    {},
    {
      async run(page) {
        await failStatements(page, /INSERT INTO flexEvents/);
        await press(page, 'Save occasion');
      },
    },
  ),
  {
    name: 'flex-form-no-room',
    data: '12-weeks',
    isFullHeight: true,
    async run(page) {
      await setCalorieTarget(page, '1200');
      await openPlanner(page);
      await press(page, 'Plan an occasion');
    },
  },
  {
    name: 'flex-form-started',
    data: '12-weeks',
    isFullHeight: true,
    async run(page) {
      await openPlanner(page);
      await press(page, /^Birthday dinner/);
    },
  },
  {
    name: 'flex-today-event-day',
    data: '12-weeks',
    isFullHeight: true,
    async run(page) {
      await openPlanner(page);
      await fillForm(page, {
        name: LONGEST_NAME,
        date: '2027-01-17',
        extraKcal: '100',
        spread: '1 day',
      });
      await press(page, 'Save occasion');
      await page.getByText(LONGEST_NAME).waitFor();
      await relaunchAt(page, '2027-01-16T09:00');
    },
  },
];
