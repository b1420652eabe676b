// Usage: npm run evaluate-maintenance -- [DIRECTORY]
import fs from 'node:fs';
import path from 'node:path';
import meanBy from 'lodash/meanBy';
import { printTable } from '../benchmark/report';
import { parseSeries, scoreSeries, SPARSE_WEIGHT_COUNT } from './series';
import { scoreSimulation } from './simulation';

const SIMULATIONS = [
  { dayCount: 28, hasLoggingErrors: false },
  { dayCount: 56, hasLoggingErrors: false },
  { dayCount: 28, hasLoggingErrors: true },
  { dayCount: 56, hasLoggingErrors: true },
];

function printSimulations() {
  const rows = SIMULATIONS.map((simulation) => {
    const { medianErrorKcal, formulaErrorKcal, coverage } = scoreSimulation(simulation);
    return [
      simulation.hasLoggingErrors ? 'Partial days and a mistyped weight' : 'Clean',
      simulation.dayCount,
      medianErrorKcal.toFixed(0),
      formulaErrorKcal.toFixed(0),
      `${(coverage * 100).toFixed(1)}%`,
    ];
  });
  const headers = ['Log', 'Days', 'Median error', 'Formula', 'Margin covers'];
  printTable('Simulation, kcal', headers, rows);
}

function readSeriesDirectory(directory) {
  const fileNames = fs.readdirSync(directory).filter((fileName) => /\.csv$/i.test(fileName));
  if (fileNames.length === 0) {
    throw new Error(`DIRECTORY contains no CSV file: ${directory}`);
  }
  return fileNames.sort().map((fileName) => {
    try {
      const text = fs.readFileSync(path.join(directory, fileName), 'utf8');
      return { fileName, records: parseSeries(text) };
    } catch (error) {
      throw new Error(`${fileName}: ${error.message}`);
    }
  });
}

function formatMeanScore(scores) {
  const validScores = scores.filter(Boolean);
  const formatMean = (name) => meanBy(validScores, name).toFixed(0);
  return validScores.length === 0
    ? 'not scored'
    : `${formatMean('medianErrorKcal')} / ${formatMean('weeklyChangeKcal')}`;
}

function printSeries(seriesList) {
  const results = seriesList.map(({ fileName, records }) => ({
    fileName,
    ...scoreSeries(records),
  }));
  const rows = results.map((result) => [
    result.fileName,
    result.scoredDayCount,
    formatMeanScore([result.estimate]),
    formatMeanScore([result.baseline]),
    `${result.sparseNullCount} of ${result.sparseDayCount} days`,
  ]);
  const meanRow = [
    'Mean of scored series',
    '',
    formatMeanScore(results.map((result) => result.estimate)),
    formatMeanScore(results.map((result) => result.baseline)),
    '',
  ];
  const sparseHeader = `Null with under ${SPARSE_WEIGHT_COUNT} weights`;
  const headers = ['Series', 'Scored days', 'Estimate', 'Previous 28 days', sparseHeader];
  printTable('Series: median error / median weekly change, kcal', headers, [...rows, meanRow]);
}

export function runScript([directory]) {
  try {
    const seriesList = directory && readSeriesDirectory(directory);
    printSimulations();
    if (seriesList) {
      printSeries(seriesList);
    }
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
