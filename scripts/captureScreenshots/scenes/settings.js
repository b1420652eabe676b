import {
  enterText,
  failStatements,
  openFromMore,
  openTab,
  press,
  stallStatements,
} from '@test/browser/support/actions';

const SAMPLE = { data: '12-weeks' };

export const scenes = [
  { name: 'more', ...SAMPLE, isFullHeight: true, run: (page) => openTab(page, 'More') },
  {
    name: 'more-profile-imperial',
    ...SAMPLE,
    units: 'imperial',
    isFullHeight: true,
    async run(page) {
      await openFromMore(page, /^Profile and goal/);
      await press(page, /^Maintain/);
    },
  },
  {
    name: 'more-targets',
    ...SAMPLE,
    isFullHeight: true,
    run: (page) => openFromMore(page, /^Daily targets/),
  },
  {
    name: 'more-targets-invalid-keyboard',
    ...SAMPLE,
    hasKeyboard: true,
    async run(page) {
      await openFromMore(page, /^Daily targets/);
      await enterText(page, 'Calories', '900');
      await press(page, 'Save');
    },
  },
  {
    name: 'more-targets-write-failure',
    ...SAMPLE,
    async run(page) {
      await openFromMore(page, /^Daily targets/);
      await enterText(page, 'Calories', '2000');
      await failStatements(page, /UPDATE/);
      await press(page, 'Save');
    },
  },
  {
    name: 'more-targets-loading',
    ...SAMPLE,
    async run(page) {
      await openTab(page, 'More');
      await stallStatements(page, /FROM targetHistory ORDER BY/);
      await press(page, /^Daily targets/);
    },
  },
  {
    name: 'more-targets-read-failure',
    ...SAMPLE,
    async run(page) {
      await openTab(page, 'More');
      await failStatements(page, /FROM targetHistory ORDER BY/);
      await press(page, /^Daily targets/);
    },
  },
  { name: 'more-privacy', ...SAMPLE, run: (page) => openFromMore(page, 'Privacy') },
  { name: 'more-disclaimer', ...SAMPLE, run: (page) => openFromMore(page, 'Health disclaimer') },
  { name: 'more-licences', ...SAMPLE, run: (page) => openFromMore(page, 'Licences') },
  {
    name: 'more-licence-text',
    ...SAMPLE,
    async run(page) {
      await openFromMore(page, 'Licences');
      await press(page, /^Inter/);
    },
  },
];
