import { addDays } from './dates';
import { measureBodyChange, measureStrengthChange } from './recompositionChanges';

const START_DATE = '2026-07-01';

function measureWeights(values, { intervalDays = 7, endDate = '2026-07-29' } = {}) {
  const readings = values.map((value, index) => ({
    date: addDays(START_DATE, index * intervalDays),
    value,
  }));
  return measureBodyChange({ readings, endDate, typicalNoise: 0.5 });
}

function createDailyWeights(getValue) {
  return Array.from({ length: 28 }, (_, index) => getValue(index));
}

describe('body change', () => {
  test('weekly readings compare the first with the last', () => {
    expect(measureWeights([80, 79.5, 79, 78.5, 78])).toEqual({
      change: -2,
      direction: 'down',
      weeklyFraction: -0.00625,
      startDate: START_DATE,
    });
  });

  test('1 kg between two single readings is steady', () => {
    expect(measureWeights([80, 80, 81, 81]).direction).toBe('steady');
  });

  test('1 kg between two full weeks is a change', () => {
    const weights = createDailyWeights((index) => (index < 14 ? 80 : 81));

    expect(measureWeights(weights, { intervalDays: 1 }).direction).toBe('up');
  });

  test('1 kg is steady for someone whose readings scatter widely', () => {
    const offsets = [0, 1, -1, 0.5, -0.5, 1, -1];
    const weights = createDailyWeights((index) => (index < 14 ? 80 : 81) + offsets[index % 7]);

    expect(measureWeights(weights, { intervalDays: 1 }).direction).toBe('steady');
  });

  test('a mistyped last reading is ignored', () => {
    expect(measureWeights([80, 80, 80, 80, 70]).change).toBe(0);
  });

  test('a real loss of 2% a week is not taken for mistyping', () => {
    expect(measureWeights([100, 98, 96, 94, 92]).change).toBe(-8);
  });

  test('readings 13 days apart give no change', () => {
    expect(measureWeights([80, 78], { intervalDays: 13 })).toBeNull();
  });

  test('readings that ended more than 28 days ago give no change', () => {
    expect(measureWeights([80, 79, 78], { endDate: '2026-08-13' })).toBeNull();
  });
});

describe('strength change', () => {
  const createSet = (exerciseId, weightKg, reps = 5) => ({ exerciseId, weightKg, reps });

  test('is the median over exercises of the change in the best set', () => {
    const startSets = ['a', 'b', 'c'].map((exerciseId) => createSet(exerciseId, 100));
    const endSets = [
      createSet('a', 60),
      createSet('a', 110),
      createSet('b', 90),
      createSet('c', 200),
    ];

    expect(measureStrengthChange(startSets, endSets)).toEqual({
      change: expect.closeTo(0.1),
      direction: 'up',
    });
  });

  test('2% is steady', () => {
    const { direction } = measureStrengthChange([createSet('a', 100)], [createSet('a', 98)]);

    expect(direction).toBe('steady');
  });

  test('leaves out bodyweight sets and exercises trained at one end only', () => {
    const startSets = [createSet('a', 100), createSet('c', 0)];
    const endSets = [createSet('b', 100), createSet('c', 0, 10)];

    expect(measureStrengthChange(startSets, endSets)).toBeNull();
  });
});
