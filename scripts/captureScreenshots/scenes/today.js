import { completeOnboarding, pickDate, press } from '@test/browser/support/actions';

const SAMPLE = { data: '12-weeks' };

export const scenes = [
  { name: 'today', ...SAMPLE, isFullHeight: true },
  { name: 'today-first-use', run: completeOnboarding },
  { name: 'today-years-imperial', data: '5-years', units: 'imperial' },
  {
    name: 'today-past-date',
    ...SAMPLE,
    run: (page) => pickDate(page, /^Change date/, '2026-12-23'),
  },
  { name: 'today-date-picker', ...SAMPLE, run: (page) => press(page, /^Change date/) },
  { name: 'today-loading', ...SAMPLE, initScript: 'window.stalledSqlPattern = /FROM foodEntries/' },
  {
    name: 'today-read-failure',
    ...SAMPLE,
    initScript:
      'window.failedSqlPattern = /^\\s*(SELECT|WITH)[^]*(foodEntries|workouts|measurements)/',
  },
  { name: 'startup-failure', initScript: 'window.failedSqlPattern = /PRAGMA/' },
];
