import {
  failStatements,
  getControl,
  openFromMore,
  pickFile,
  press,
  stallStatements,
} from '@test/browser/support/actions';
import { editFixture, FIXTURE_PATH } from '@test/support/backups';

const COUNT_STATEMENT_PATTERN = /AS foodEntryCount/;

async function openConfirmation(page) {
  await openFromMore(page, 'Import backup');
  await pickFile(page, 'Choose file', FIXTURE_PATH);
  await getControl(page, 'Replace my data').waitFor();
}

async function openDeletionDialog(page) {
  await openFromMore(page, 'Delete all data');
  await press(page, 'Delete everything');
}

export const scenes = [
  {
    name: 'backup-reminder',
    data: '12-weeks',
    run: (page) => getControl(page, 'Not now').scrollIntoViewIfNeeded(),
    isFullHeight: true,
  },
  { name: 'backup-export', data: '12-weeks', run: (page) => openFromMore(page, 'Export backup') },
  {
    name: 'backup-export-saved',
    data: '1-week',
    async run(page) {
      await openFromMore(page, 'Export backup');
      await press(page, 'Save to folder');
      await page.getByText('Backup saved to your folder.').last().waitFor();
    },
  },
  {
    name: 'backup-export-loading',
    data: '1-week',
    async run(page) {
      await stallStatements(page, COUNT_STATEMENT_PATTERN);
      await openFromMore(page, 'Export backup');
    },
  },
  {
    name: 'backup-export-read-failure',
    data: '1-week',
    async run(page) {
      await failStatements(page, COUNT_STATEMENT_PATTERN);
      await openFromMore(page, 'Export backup');
    },
  },
  { name: 'backup-import', data: '1-week', run: (page) => openFromMore(page, 'Import backup') },
  {
    name: 'backup-import-refused',
    data: '1-week',
    async run(page) {
      const text = editFixture(({ foodEntries }) => {
        foodEntries[11].name = 'Slow-roasted chicken thighs with lemon, garlic and rosemary';
        foodEntries[11].servings = 'two';
      });
      await openFromMore(page, 'Import backup');
      await pickFile(page, 'Choose file', {
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(text),
      });
      await page.getByText('Can’t import this file').waitFor();
    },
  },
  {
    name: 'backup-import-confirmation',
    data: '5-years',
    run: openConfirmation,
    isFullHeight: true,
  },
  {
    name: 'backup-import-onboarding',
    async run(page) {
      await press(page, 'Import backup');
      await pickFile(page, 'Choose file', FIXTURE_PATH);
    },
  },
  {
    name: 'backup-import-progress',
    data: '1-week',
    async run(page) {
      await openConfirmation(page);
      await stallStatements(page, /INSERT INTO workoutSets/);
      await press(page, 'Replace my data');
    },
  },
  {
    name: 'backup-import-write-failure',
    data: '1-week',
    async run(page) {
      await openConfirmation(page);
      await failStatements(page, /INSERT INTO workoutSets/);
      await press(page, 'Replace my data');
      await page
        .getByText(/nothing was changed/)
        .last()
        .waitFor();
    },
  },
  { name: 'backup-delete', data: '12-weeks', run: (page) => openFromMore(page, 'Delete all data') },
  { name: 'backup-delete-dialog', data: '1-week', run: openDeletionDialog },
  {
    name: 'backup-deleted',
    data: '1-week',
    async run(page) {
      await openDeletionDialog(page);
      await press(page, 'Delete');
      await page.getByText('All your data was deleted.').waitFor();
    },
  },
];
