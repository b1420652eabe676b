import { pickDate, press } from '@test/browser/support/actions';

export const scenes = [
  { name: 'today', data: '12-weeks', isFullHeight: true },
  {
    name: 'today-past-date',
    data: '12-weeks',
    run: (page) => pickDate(page, /^Change date/, '2026-12-23'),
  },
  { name: 'today-date-picker', data: '12-weeks', run: (page) => press(page, /^Change date/) },
];
