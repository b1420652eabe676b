import {
  completeOnboarding,
  failStatements,
  getControl,
  openFromMore,
  press,
  stallStatements,
} from '@test/browser/support/actions';
import { pickHistoryText } from '@test/browser/support/historyImport';
import { createStrongExport } from '../../../dev/sampleData/strongExport';

const WORKOUTS_TEXT = [
  createStrongExport({ setCount: 10_000, endDate: '2026-12-20' }),
  '2026-12-20 07:10:00,"Full body",51m,"Deadlift (Barbell)",Rest Timer,0,0,0,120,,,',
  '2026-12-20 07:10:00,"Full body",51m,"Running",1,0,0,2.1,900,,,',
  '2026-12-20 07:10:00,"Full body",51m,"Deadlift (Barbell)",5,140,555,0,0,,,',
].join('\n');
const DAILY_LOG_TEXT =
  'Date;Weight (kg);Waist (cm);Calories\n13.03.2026;82,5;90;2150\n14.03.2026;82,1;;2300\n15.03.2026;8;;1980';
const LONG_NAME =
  'Slow-cooked beef and black bean chilli with brown rice, soured cream and coriander leaves';
const LONG_NAMES_TEXT = `Day,Group,Food Name,Amount,Energy (kcal)\n2026-03-02,Dinner,"${LONG_NAME}",1 pot,9999`;

async function previewText(page, text, fileName) {
  await pickHistoryText(page, text, fileName);
  await getControl(page, 'Add to Leeway').waitFor();
}

const openExport = (page) => openFromMore(page, 'Export as spreadsheets');

const IMPORT_SCENES = [
  { name: 'history-import', run: (page) => openFromMore(page, 'Import from another app') },
  {
    name: 'history-import-refused',
    run: (page) => pickHistoryText(page, 'Date,Steps\n2026-03-02,9000'),
  },
  {
    name: 'history-import-questions',
    run: (page) => pickHistoryText(page, 'Date,Weight\n3/2/2026,180.4'),
  },
  {
    name: 'history-import-preview',
    run: (page) => previewText(page, WORKOUTS_TEXT, 'strong_workouts.csv'),
  },
  {
    name: 'history-import-preview-imperial',
    units: 'imperial',
    async run(page) {
      await pickHistoryText(page, DAILY_LOG_TEXT.replace(' (kg)', ''), 'My cut.csv');
      await press(page, /^Kilograms/);
      await press(page, 'Continue');
    },
  },
  {
    name: 'history-import-preview-long-names',
    run: (page) => previewText(page, LONG_NAMES_TEXT, `${LONG_NAME.replaceAll(' ', '_')}.csv`),
  },
  {
    name: 'history-import-nothing-new',
    run: (page) => pickHistoryText(page, 'Date,Weight (kg)\n2026-03-02,0'),
  },
  {
    name: 'history-import-progress',
    async run(page) {
      await previewText(page, DAILY_LOG_TEXT);
      await stallStatements(page, /INSERT INTO measurements/);
      await press(page, 'Add to Leeway');
    },
  },
  {
    name: 'history-import-write-failure',
    async run(page) {
      await previewText(page, DAILY_LOG_TEXT);
      await failStatements(page, /INSERT INTO measurements/);
      await press(page, 'Add to Leeway');
    },
  },
  {
    name: 'history-import-done',
    async run(page) {
      await previewText(page, DAILY_LOG_TEXT);
      await press(page, 'Add to Leeway');
      await getControl(page, 'Done').waitFor();
    },
  },
];

export const scenes = [
  ...IMPORT_SCENES.map((scene) => ({ data: '1-week', isFullHeight: true, ...scene })),
  { name: 'history-export', data: '12-weeks', isFullHeight: true, run: openExport },
  {
    name: 'history-export-first-use',
    async run(page) {
      await completeOnboarding(page);
      await openExport(page);
    },
  },
  {
    name: 'history-export-loading',
    data: '1-week',
    async run(page) {
      await stallStatements(page, /AS endDate/);
      await openExport(page);
    },
  },
  {
    name: 'history-export-read-failure',
    data: '1-week',
    async run(page) {
      await failStatements(page, /AS endDate/);
      await openExport(page);
    },
  },
];
