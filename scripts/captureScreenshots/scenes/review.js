import {
  completeOnboarding,
  failStatements,
  openTab,
  press,
  stallStatements,
} from '@test/browser/support/actions';
import { relaunchAt } from '@test/browser/support/relaunch';

const REVIEW_STATEMENT_PATTERN = /AS setCount/;

function openNewestReview(page) {
  return press(page, /^Your weekly review is ready/);
}

async function openReviews(page) {
  await openTab(page, 'More');
  await press(page, 'Weekly reviews');
}

export const scenes = [
  { name: 'review', data: '12-weeks', isFullHeight: true, run: openNewestReview },
  {
    name: 'review-imperial-flex-week',
    data: '12-weeks',
    units: 'imperial',
    isFullHeight: true,
    async run(page) {
      await openReviews(page);
      await press(page, /^7 – 13 Dec/);
      await page.getByTestId('bar-2026-12-12').click();
    },
  },
  {
    name: 'review-several-lines',
    data: '1-week',
    now: '2027-01-13T12:30',
    isFullHeight: true,
    async run(page) {
      await relaunchAt(page, '2027-01-18T08:00');
      await openNewestReview(page);
    },
  },
  {
    name: 'review-not-enough-data',
    async run(page) {
      await completeOnboarding(page);
      await relaunchAt(page, '2027-01-18T08:00');
      await openNewestReview(page);
    },
  },
  {
    name: 'review-loading',
    data: '12-weeks',
    async run(page) {
      await stallStatements(page, REVIEW_STATEMENT_PATTERN);
      await openNewestReview(page);
    },
  },
  {
    name: 'review-read-failure',
    data: '12-weeks',
    async run(page) {
      await failStatements(page, REVIEW_STATEMENT_PATTERN);
      await openNewestReview(page);
    },
  },
  {
    name: 'review-list-first-use',
    async run(page) {
      await completeOnboarding(page);
      await openReviews(page);
    },
  },
  { name: 'review-list-years', data: '5-years', run: openReviews },
  {
    name: 'review-list-empty-weeks',
    data: '12-weeks',
    units: 'imperial',
    async run(page) {
      await relaunchAt(page, '2027-03-03T08:00');
      await openReviews(page);
    },
  },
  {
    name: 'review-list-read-failure',
    data: '12-weeks',
    async run(page) {
      await failStatements(page, REVIEW_STATEMENT_PATTERN);
      await openReviews(page);
    },
  },
];
