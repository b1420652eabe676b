import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createExercise } from '@/services/exercises';
import { saveUnits } from '@/services/profile';
import { getReview } from '@/services/reviews';
import { WORKOUT_PAGE_SIZE } from '@/services/workoutLog';
import {
  advanceTime,
  answerDialog,
  delayWrites,
  enterText,
  getControl,
  launchApp,
  openTab,
  pickDate,
  press,
  resumeApp,
  waitForIdle,
} from '@test/support/app';
import { createSampleContext } from '@test/support/sampleContext';
import {
  createOnboardedContext,
  failStatements,
  readAllTables,
} from '@test/support/serviceContext';
import { addExercise, enterSet } from '@test/support/trainingActions';
import { addDraft, addWorkout, readStoredWorkouts } from '@test/support/trainingFixtures';

const LOWER = { date: '2027-01-11', name: 'Lower', sets: [['Squat', 100, 5]] };

let context;

beforeEach(async () => {
  context = await createOnboardedContext();
});

async function openTraining() {
  await launchApp(context);
  await openTab('Training');
}

async function openWorkoutMenu(description = LOWER) {
  await addWorkout(context, description);
  await openTraining();
  await press(/^Lower,/);
  await press('Workout options');
}

async function openExercise(name) {
  await openTraining();
  await press('Exercises');
  await press(name);
}

describe('the list', () => {
  test('with five years of workouts reads one page, and the next at its end', async () => {
    context = await createSampleContext('5-years');
    const listPageSizes = () =>
      context.connection.statementLog
        .filter(({ sql }) => sql.includes('WHERE (date, createdAt, id) <'))
        .map(({ rowCount }) => rowCount);
    await openTraining();
    expect(listPageSizes()).toEqual([WORKOUT_PAGE_SIZE]);

    await act(async () => fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached'));
    await waitForIdle();

    expect(listPageSizes()).toEqual([WORKOUT_PAGE_SIZE, WORKOUT_PAGE_SIZE]);
  });

  test('shows this week and each workout’s personal bests', async () => {
    await addWorkout(context, { ...LOWER, date: '2027-01-04', sets: [['Squat', 90, 5]] });
    await addWorkout(context, LOWER);

    await openTraining();

    expect(screen.getByLabelText('1 workout this week, Monday 1 set')).toBeOnTheScreen();
    expect(getControl(/^Lower, Monday 11 January 2027, 1 best/)).toBeOnTheScreen();
  });

  test('repeats a workout with one tap', async () => {
    await addWorkout(context, LOWER);
    await openTraining();

    await press('Repeat Lower, 11 Jan');

    expect(screen.getByLabelText('Squat set 1 weight')).toHaveDisplayValue('100');
    expect(getControl('Change date, 14 Jan')).toBeOnTheScreen();
  });

  test('recovers from a failed read through Retry', async () => {
    await addWorkout(context, LOWER);
    const restoreStatements = failStatements(context, /WHERE \(date, createdAt, id\) </);
    await openTraining();
    restoreStatements();

    await press('Retry');

    expect(getControl(/^Lower,/)).toBeOnTheScreen();
  });
});

describe('a completed workout', () => {
  test('is re-dated on Save', async () => {
    await openWorkoutMenu();
    await press('Edit workout');
    await pickDate(/^Change date/, '2027-01-09');

    await press('Save');

    expect(screen.getByText('Saturday 9 January 2027')).toBeOnTheScreen();
  });

  test('is unchanged when its edits are discarded', async () => {
    await openWorkoutMenu();
    await press('Edit workout');
    await enterText('Squat set 1 reps', '9');
    await press('Back');

    await answerDialog('Discard');

    expect((await readStoredWorkouts(context))[0].sets).toEqual([['Squat', 100, 5, true]]);
  });

  test('keeps supersets, 0-rep sets and unrounded weights through Save in pounds', async () => {
    const sets = [
      ['Squat', 100, 5],
      ['Dip', 0, 8],
      ['Squat', 142.123, 0],
      ['Dip', 0, 7],
    ];
    await saveUnits(context, { units: 'imperial' });
    await openWorkoutMenu({ ...LOWER, notes: 'Line 1\nLine 2', sets });
    const expectedWorkouts = await readStoredWorkouts(context);
    await press('Edit workout');

    await press('Save');

    expect(getControl('Repeat workout')).toBeOnTheScreen();
    expect(await readStoredWorkouts(context)).toEqual(expectedWorkouts);
  });

  test('is deleted, and Undo restores it', async () => {
    await openWorkoutMenu();
    await press('Delete workout');
    expect(screen.getByText('No workouts yet')).toBeOnTheScreen();

    await press('Undo');

    expect(getControl(/^Lower,/)).toBeOnTheScreen();
  });
});

describe('Today', () => {
  test('shows the logged workout', async () => {
    await addWorkout(context, { ...LOWER, date: '2027-01-14' });

    await launchApp(context);

    expect(screen.getByText('Logged · 1 set')).toBeOnTheScreen();
  });

  test('offers to resume yesterday’s unfinished workout', async () => {
    await addDraft(context, { ...LOWER, date: '2027-01-13' });
    await launchApp(context);
    await press('Start workout');

    await press('Resume Lower, Yesterday');

    expect(getControl('Squat set 1 done')).toBeChecked();
  });
});

describe('an exercise', () => {
  test('is found by search', async () => {
    await addWorkout(context, { sets: [...LOWER.sets, ['Dip', 0, 8]] });
    await openTraining();
    await press('Exercises');

    await enterText('Search exercises', 'di');

    expect(screen.getByText('Dip')).toBeOnTheScreen();
    expect(screen.queryByText('Squat')).toBeNull();
  });

  test('with only bodyweight sets charts best reps', async () => {
    await addWorkout(context, { date: '2027-01-04', sets: [['Dip', 0, 8]] });
    await addWorkout(context, { date: '2027-01-11', sets: [['Dip', 0, 10]] });

    await openExercise(/^Dip/);

    expect(screen.getByLabelText(/from 8 reps on Monday 4 .* to 10 reps/)).toBeOnTheScreen();
  });

  test('is renamed', async () => {
    await addWorkout(context, LOWER);
    await openExercise(/^Squat/);
    await press('Edit exercise');
    await press('Rename');
    await enterText('Name', 'Back squat');

    await press('Save');

    expect(screen.getByRole('heading', { name: 'Back squat' })).toBeOnTheScreen();
  });

  describe('with a misspelt twin', () => {
    beforeEach(async () => {
      await addWorkout(context, LOWER);
      await addWorkout(context, { sets: [['Sqat', 110, 5]] });
      await openExercise(/^Sqat/);
      await press('Edit exercise');
    });

    test('is merged, and shows both histories', async () => {
      await press('Merge into another');
      await press('Squat');

      await answerDialog('Merge');

      expect(screen.getByRole('heading', { name: 'Squat' })).toBeOnTheScreen();
      expect(screen.getByLabelText(/from 116.7 kg .* to 128.3 kg/)).toBeOnTheScreen();
    });

    test('is merged by a rename to the other name', async () => {
      await press('Rename');
      await enterText('Name', 'squat');
      await press('Save');

      await answerDialog('Merge');

      expect((await readAllTables(context)).exercises).toMatchObject([{ name: 'Squat' }]);
    });
  });

  test('cannot be deleted while it has sets', async () => {
    await addWorkout(context, LOWER);
    await openExercise(/^Squat/);
    await press('Edit exercise');

    await press('Delete exercise');

    expect(screen.getByText(/^Squat can’t be deleted while it has 1 set\./)).toBeOnTheScreen();
  });

  test('without sets is deleted, and Undo restores it', async () => {
    await createExercise(context, { name: 'Dip' });
    await openExercise(/^Dip/);
    await press('Edit exercise');
    await press('Delete exercise');
    expect(screen.getByText('No exercises yet')).toBeOnTheScreen();

    await press('Undo');

    expect(getControl(/^Dip/)).toBeOnTheScreen();
  });
});

test('edge case, Midnight: a workout from Sunday 23:50 to Monday 00:10 counts for Sunday', async () => {
  context.clock.setLocalTime('2027-01-17T23:50');
  await launchApp(context);
  await press('Start workout');
  await addExercise('Squat');
  await enterSet('Squat set 1', '100', '5');
  await resumeApp('2027-01-18T00:10');

  await press('Finish');

  expect(await readStoredWorkouts(context)).toMatchObject([
    { date: '2027-01-17', status: 'completed' },
  ]);
  expect(await getReview(context, { weekStart: '2027-01-11' })).toMatchObject({ workouts: 1 });
});

test('edge case, Units: 100 kg × 5 is 220.5 lb with a 1RM of 257.2 lb', async () => {
  await addWorkout(context, LOWER);
  await saveUnits(context, { units: 'imperial' });

  await openExercise(/^Squat/);

  expect(screen.getByText('220.5 × 5')).toBeOnTheScreen();
  expect(screen.getByText('257.2 lb')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Est. 1RM: 257.2 lb/)).toBeOnTheScreen();
});

test('edge case, Double tap: Finish pressed twice during a 500 ms write finishes once', async () => {
  await addDraft(context, { sets: LOWER.sets });
  const { platform } = await launchApp(context);
  await press('Resume workout');
  delayWrites(500);

  await press('Finish');
  await press('Finish');
  await advanceTime(1500);

  expect(await readStoredWorkouts(context)).toMatchObject([
    { status: 'completed', sets: [['Squat', 100, 5, true]] },
  ]);
  expect(platform.haptics.notifyCompleted).toHaveBeenCalledTimes(1);
});

test('edge case, Double tap: a later repeat of Finish stores a second workout', async () => {
  await addDraft(context, { name: 'Morning', sets: LOWER.sets });
  await addDraft(context, { name: 'Evening', sets: LOWER.sets });
  await openTraining();
  delayWrites(500);
  await press(/^Resume Morning/);
  await press('Finish');
  await press('Finish');
  await advanceTime(1500);
  await press('Done');

  await press(/^Resume Evening/);
  await press('Finish');
  await advanceTime(1500);

  expect(await readStoredWorkouts(context)).toMatchObject([
    { status: 'completed' },
    { status: 'completed' },
  ]);
});

test('edge case, Process death: three sets survive and count in no statistic', async () => {
  await launchApp(context);
  await press('Start workout');
  await addExercise('Squat');
  await enterSet('Squat set 1', '100', '5');
  await press('Add set to Squat');
  await enterSet('Squat set 2', '102.5', '4');
  await press('Add set to Squat');
  await enterSet('Squat set 3', '105', '3');

  await openTraining();

  expect(screen.getByLabelText('0 workouts this week')).toBeOnTheScreen();
  expect(await getReview(context, { weekStart: '2027-01-11' })).toMatchObject({ workouts: 0 });
  await press(/^Resume Workout/);
  const inputs = screen.getAllByLabelText(/^Squat set \d (weight|reps)$/);
  expect(inputs.map(({ props }) => props.value)).toEqual(['100', '5', '102.5', '4', '105', '3']);
  await press('Squat progress');
  expect(screen.getByText('No history yet')).toBeOnTheScreen();
});
