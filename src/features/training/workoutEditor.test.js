import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import {
  advanceTime,
  answerDialog,
  enterText,
  getControl,
  getDialog,
  launchApp,
  openTab,
  pickDate,
  press,
} from '@test/support/app';
import {
  createOnboardedContext,
  failStatements,
  WRITE_STATEMENT_PATTERN,
} from '@test/support/serviceContext';
import { addExercise, enterSet } from '@test/support/trainingActions';
import { addDraft, addWorkout, readStoredWorkouts } from '@test/support/trainingFixtures';
import { RETRY_DELAY_MS } from './hooks/useDraftAutosave';

const LAST_WEEK = {
  date: '2027-01-07',
  name: 'Lower',
  sets: [
    ['Squat', 100, 5],
    ['Squat', 97.5, 4],
    ['Lunge', 20, 10],
  ],
};

let context;

beforeEach(async () => {
  context = await createOnboardedContext();
});

async function readLatestWorkout() {
  return (await readStoredWorkouts(context)).at(-1);
}

async function repeatLastWeek() {
  await addWorkout(context, LAST_WEEK);
  const app = await launchApp(context);
  await press('Start workout');
  await press(/^Repeat Lower/);
  return app;
}

async function resumeDraft(sets) {
  await addDraft(context, { sets });
  await launchApp(context);
  await press(/^(Start|Resume) workout$/);
}

/** Returns the labels of the inputs on which the native mock's `methodName` ran during `action`. */
async function recordInputCalls(methodName, action) {
  const spy = jest.spyOn(TextInput.prototype, methodName).mockClear();
  await action();
  return [...new Set(spy.mock.contexts.map((input) => input.props['aria-label']))];
}

describe('logging', () => {
  test('from launch, a repeat takes two taps and each set one', async () => {
    await addWorkout(context, LAST_WEEK);
    await launchApp(context);

    await press('Start workout');
    await press(/^Repeat Lower/);
    await press('Squat set 1 done');
    await press('Squat set 2 done');
    await press('Lunge set 1 done');

    expect((await readLatestWorkout()).sets).toEqual(LAST_WEEK.sets.map((set) => [...set, true]));
  });

  test('an added exercise shows last time’s sets and is prefilled with them', async () => {
    await addWorkout(context, LAST_WEEK);
    await resumeDraft([]);

    await addExercise('Squat');

    expect(screen.getByText('97.5 × 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Squat set 2 weight')).toHaveDisplayValue('97.5');
    expect(getControl('Squat set 2 done')).not.toBeChecked();
  });

  test('an exercise is created inline', async () => {
    await resumeDraft([]);

    await addExercise('Zottman curl', 'Create “Zottman curl”');

    expect((await readLatestWorkout()).sets).toEqual([['Zottman curl', null, null, false]]);
  });

  test('changing a prefilled weight completes the set and marks its personal best', async () => {
    await repeatLastWeek();

    await enterText('Squat set 1 weight', '102,5');

    expect(getControl('Squat set 1 done')).toBeChecked();
    expect(getControl('Squat set 1 options, personal best')).toBeOnTheScreen();
  });

  test('an added set is prefilled from the one above', async () => {
    await resumeDraft([['Squat', 60, 8]]);

    await press('Add set to Squat');

    expect((await readLatestWorkout()).sets.at(-1)).toEqual(['Squat', 60, 8, false]);
  });

  test('a duplicate follows its set', async () => {
    await repeatLastWeek();
    await press('Squat set 1 options');

    await press('Duplicate set');

    const { sets } = await readLatestWorkout();
    expect(sets.map(([, weightKg]) => weightKg)).toEqual([100, 100, 97.5, 20]);
  });

  test('a set is deleted, with haptic feedback', async () => {
    const { platform } = await repeatLastWeek();
    await press('Squat set 1 options');

    await press('Delete set');

    expect(screen.getByLabelText('Squat set 1 weight')).toHaveDisplayValue('97.5');
    expect(platform.haptics.notifyDeleted).toHaveBeenCalledTimes(1);
  });

  test('an exercise moves down', async () => {
    await repeatLastWeek();
    await press('Squat options');

    await press('Move down');

    const { sets } = await readLatestWorkout();
    expect(sets.map(([name]) => name)).toEqual(['Lunge', 'Squat', 'Squat']);
  });

  test('removing an exercise with completed sets asks first', async () => {
    await resumeDraft(LAST_WEEK.sets);
    await press('Squat options');
    await press('Remove exercise');

    await answerDialog('Remove');

    expect((await readLatestWorkout()).sets).toEqual([['Lunge', 20, 10, true]]);
  });

  test('Next moves from weight to reps to the next exercise', async () => {
    await repeatLastWeek();

    const focusedLabels = await recordInputCalls('focus', () => {
      fireEvent(screen.getByLabelText('Squat set 2 weight'), 'submitEditing');
      fireEvent(screen.getByLabelText('Squat set 2 reps'), 'submitEditing');
    });

    expect(focusedLabels).toEqual(['Squat set 2 reps', 'Lunge set 1 weight']);
  });

  test('edge case, Typing: "102.5" keeps its input and is not reformatted', async () => {
    await resumeDraft([['Squat', null, null, false]]);
    const input = screen.getByLabelText('Squat set 1 weight');

    for (const text of ['1', '10', '102', '102.', '102.5']) {
      await enterText('Squat set 1 weight', text);

      expect(screen.getByLabelText('Squat set 1 weight')).toBe(input);
      expect(input).toHaveDisplayValue(text);
    }
  });
});

describe('a keystroke in a 40-set workout', () => {
  beforeEach(() =>
    resumeDraft(Array.from({ length: 40 }, (_, index) => [`Lift ${index % 8}`, 50, 5, false])),
  );

  test('renders only its own row', async () => {
    const renderedLabels = await recordInputCalls('render', () =>
      enterText('Lift 3 set 2 weight', '52'),
    );

    expect(renderedLabels).toEqual(['Lift 3 set 2 weight', 'Lift 3 set 2 reps']);
  });

  test('writes only its own set, and refreshes no other read', async () => {
    const { statementLog } = context.connection;
    statementLog.length = 0;

    await enterText('Lift 3 set 2 weight', '52');

    const verbs = statementLog.map(({ sql }) => sql.split(' ')[0]);
    expect(verbs).toEqual(['BEGIN', 'SELECT', 'SELECT', 'INSERT', 'COMMIT']);
    expect(JSON.parse(statementLog[3].parameters[1])).toMatchObject([{ weightKg: 52 }]);
  });
});

describe('Finish', () => {
  test.each([
    ['Log them', 3],
    ['Drop them', 1],
  ])('"%s" with two pending sets logs %i', async (answer, expectedSetCount) => {
    await repeatLastWeek();
    await press('Squat set 1 done');
    await press('Finish');

    await answerDialog(answer);

    const workout = await readLatestWorkout();
    expect(workout.status).toBe('completed');
    expect(workout.sets).toHaveLength(expectedSetCount);
  });

  test('summarises the personal bests', async () => {
    await repeatLastWeek();
    await enterText('Squat set 1 weight', '105');
    await press('Finish');

    await answerDialog('Drop them');

    expect(screen.getByText('1 personal best')).toBeOnTheScreen();
    expect(screen.getByText('Est. 1RM 122.5 kg · Heaviest set')).toBeOnTheScreen();
  });

  test.each([
    ['501', '5', 'Enter a number from 0 to 500 kg.'],
    ['100', '2.5', 'Enter a whole number from 0 to 100.'],
    ['100', '', 'Enter the reps, or delete this set.'],
  ])('is refused for "%s" × "%s"', async (weightText, repsText, expectedMessage) => {
    await resumeDraft(LAST_WEEK.sets);
    await enterSet('Squat set 2', weightText, repsText);

    await press('Finish');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect((await readLatestWorkout()).status).toBe('draft');
  });

  test('needs one set', async () => {
    await resumeDraft([['Squat', null, null, false]]);

    await press('Finish');

    expect(screen.getByText(/^A workout needs at least one set/)).toBeOnTheScreen();
  });
});

describe('leaving a draft', () => {
  test('"Keep editing" stays in the editor', async () => {
    await repeatLastWeek();
    await press('Back');

    await answerDialog('Keep editing');

    expect(getControl('Finish')).toBeOnTheScreen();
  });

  test('"Keep as draft" shows it on Today', async () => {
    await repeatLastWeek();
    await press('Squat set 1 done');
    await press('Back');

    await answerDialog('Keep as draft');

    expect(screen.getByText('In progress · 1/3')).toBeOnTheScreen();
  });

  test('"Discard" deletes it, and Undo restores it', async () => {
    await repeatLastWeek();
    await press('Back');
    await answerDialog('Discard');
    expect(await readStoredWorkouts(context)).toHaveLength(1);

    await press('Undo');

    expect(screen.getByText('Planned · 3 sets')).toBeOnTheScreen();
  });

  test('an unchanged draft is left without a question', async () => {
    await resumeDraft(LAST_WEEK.sets);

    await press('Back');

    expect(getDialog()).toBeUndefined();
    expect(getControl('Resume workout')).toBeOnTheScreen();
  });

  test('a blank draft leaves no trace', async () => {
    await launchApp(context);
    await press('Start workout');

    await press('Back');

    expect(await readStoredWorkouts(context)).toEqual([]);
  });

  test('a draft dated ahead is saved as a plan', async () => {
    await repeatLastWeek();
    await pickDate(/^Change date/, '2027-01-16');

    await press('Save plan');

    await openTab('Training');
    expect(getControl(/^Lower, Saturday 16 January 2027, Planned/)).toBeOnTheScreen();
  });
});

describe('a failed draft write', () => {
  let restoreStatements;

  beforeEach(async () => {
    await resumeDraft([['Squat', null, null, false]]);
    restoreStatements = failStatements(context, WRITE_STATEMENT_PATTERN);
    await enterSet('Squat set 1', '100', '5');
  });

  test('is shown', () => {
    expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  });

  test('is retried until it succeeds', async () => {
    await advanceTime(RETRY_DELAY_MS);
    restoreStatements();

    await advanceTime(RETRY_DELAY_MS);

    expect((await readLatestWorkout()).sets).toEqual([['Squat', 100, 5, true]]);
    expect(screen.queryByText(/aren’t saved yet/)).toBeNull();
  });

  test('keeps the editor open on "Keep as draft"', async () => {
    await press('Back');

    await answerDialog('Keep as draft');

    expect(screen.getByLabelText('Squat set 1 weight')).toHaveDisplayValue('100');
  });
});
