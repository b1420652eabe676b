import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '@/shared/components/Touchable';
import {
  advanceTime,
  answerDialog,
  delayWrites,
  enterText,
  getControl,
  getDialog,
  launchApp,
  openTab,
  press,
  pressSystemBack,
  waitForIdle,
} from '@test/support/app';
import { fillNewFood, listRowLabels, openPicker } from '@test/support/foodActions';
import { APPLE, OATS, seedEntry } from '@test/support/foodData';
import {
  createOnboardedContext,
  failStatements,
  readAllTables,
  WRITE_STATEMENT_PATTERN,
} from '@test/support/serviceContext';
import { ServingsField } from './components/ServingsField';

const EARLIER_DATE = '2027-01-05';
const OATS_LABEL = 'Oats, 2 × 40 g · 300 kcal · 10 g protein';
const APPLE_LABEL = 'Apple, 1 medium · 95 kcal';

let context;

async function readNewEntries() {
  const { foodEntries } = await readAllTables(context);
  return foodEntries.filter((entry) => entry.date !== EARLIER_DATE);
}

async function pressBackdrop() {
  // The test id that react-native-raw-bottom-sheet gives its backdrop.
  await act(async () => fireEvent.press(screen.getByTestId('TouchableOpacity')));
  await waitForIdle();
}

describe('on first use', () => {
  beforeEach(async () => {
    ({ context } = await launchApp());
    await openPicker();
  });

  test('the empty tabs say what will appear', async () => {
    expect(screen.getByText('Foods you log appear here')).toBeOnTheScreen();

    await press('Saved');

    expect(screen.getByText(/Tick “Save for reuse”/)).toBeOnTheScreen();
  });

  test('a new food with "Save for reuse" appears in Saved', async () => {
    await fillNewFood({ Name: 'Skyr', Calories: '90' });
    await press('Save for reuse');
    await press('Continue');
    await press('Add to lunch');

    await press('Saved');

    expect(listRowLabels()).toEqual(['Skyr, 1 serving · 90 kcal']);
  });

  test('a new food is marked as added in Recent', async () => {
    await fillNewFood({ Name: 'Skyr', Calories: '90' });
    await press('Continue');

    await press('Add to lunch');

    expect(getControl('Remove Skyr')).toBeOnTheScreen();
  });

  test('the New form is blank again after its food is added', async () => {
    await fillNewFood({ Name: 'Skyr', Calories: '90' });
    await press('Continue');
    await press('Add to lunch');

    await press('New');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('two new foods can be added in one visit', async () => {
    for (const name of ['Skyr', 'Honey']) {
      await fillNewFood({ Name: name, Calories: '90' });
      await press('Continue');
      await press('Add to lunch');
    }

    await press('Done · 2 added · 180 kcal');

    expect(screen.getByLabelText(/^Lunch total: 180 kcal/)).toBeOnTheScreen();
  });

  test('the New form shows an error for each invalid field', async () => {
    await fillNewFood({ Calories: '5001', Fat: '1e3' });

    await press('Continue');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number from 0 to 5,000 kcal.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number from 0 to 500 g.')).toBeOnTheScreen();
  });

  test('closing the servings sheet keeps the New form and stores nothing', async () => {
    await fillNewFood({ Name: 'Skyr', Calories: '90' });
    await press('Continue');

    await press('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Skyr');
    expect((await readAllTables(context)).foods).toEqual([]);
  });

  test('leaving asks before it discards New input, also from another tab', async () => {
    await fillNewFood({ Name: 'Skyr' });
    await press('Recent');

    await press('Back');
    expect(getDialog().title).toBe('Discard your changes?');

    await answerDialog('Keep editing');
    await press('New');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Skyr');
  });

  test('a search without a match starts a new food with that name', async () => {
    await enterText('Search your foods', 'Skyr ');

    await press('Create a food');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Skyr');
  });

  test('Quick add logs calories and protein', async () => {
    await press('Quick add calories');
    await enterText('Calories', '1,200');
    await enterText('Protein (optional)', '45');

    await press('Add to lunch');

    expect(listRowLabels()).toEqual(['Quick add, 1 serving · 1,200 kcal · 45 g protein']);
  });
});

describe('with recent foods', () => {
  beforeEach(async () => {
    context = await createOnboardedContext();
    await seedEntry(context, OATS, { date: EARLIER_DATE, servings: 2 });
    await seedEntry(context, APPLE, { date: EARLIER_DATE });
    await launchApp(context);
    await openPicker();
  });

  test('the plus button adds several foods without leaving or reordering the list', async () => {
    await press('Add Apple');
    await press('Add Oats');

    expect(listRowLabels()).toEqual([APPLE_LABEL, OATS_LABEL]);
    await press('Done · 2 added · 395 kcal');
    expect(screen.getByLabelText(/^Lunch total: 395 kcal/)).toBeOnTheScreen();
  });

  test('the check mark removes the entry that the plus button added', async () => {
    await press('Add Oats');
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await press('Remove Oats');

    expect(await readNewEntries()).toEqual([]);
    expect(getControl('Add Oats')).toBeOnTheScreen();
  });

  test('a double tap on the plus button keeps the entry when the write is fast', async () => {
    await press('Add Oats');

    await press('Remove Oats');

    expect(await readNewEntries()).toHaveLength(1);
  });

  test('a food added from a search is counted on the Done button', async () => {
    await enterText('Search your foods', 'app');

    await press('Add Apple');

    expect(getControl('Done · 1 added · 95 kcal')).toBeOnTheScreen();
  });

  test('search covers foods outside the open tab, ignoring case and accents', async () => {
    await press('Saved');

    await enterText('Search your foods', 'ÄPP');

    expect(listRowLabels()).toEqual([APPLE_LABEL]);
  });

  test('focusing the search field on the New tab moves to the list', async () => {
    await press('New');

    await act(async () => fireEvent(screen.getByLabelText('Search your foods'), 'focus'));
    await waitForIdle();

    expect(getControl('Recent')).toBeChecked();
    expect(screen.getByLabelText('Search your foods')).toHaveProp('autoFocus', true);
  });

  test('a food from Recent can be saved', async () => {
    await press(/^Apple,/);

    await press('Save for reuse');

    await press('Close');
    await press('Saved');
    expect(listRowLabels()).toEqual([APPLE_LABEL]);
  });

  test('a food from Recent can be corrected', async () => {
    await press(/^Apple,/);
    await press('Edit food');

    await enterText('Name', 'Pear');
    await press('Save');

    expect(listRowLabels()).toEqual(['Pear, 1 medium · 95 kcal', OATS_LABEL]);
  });

  test('a label without grams offers servings only', async () => {
    await press(/^Apple,/);

    expect(screen.queryByText('Grams')).toBeNull();
  });

  describe('in the servings sheet', () => {
    beforeEach(() => press(/^Oats,/));

    test('adding returns to the list, which shows the added amount', async () => {
      await enterText('Number of servings', '3');

      await press('Add to lunch');

      expect(listRowLabels()).toEqual([APPLE_LABEL, 'Oats, 3 × 40 g · 450 kcal · 15 g protein']);
      expect(getControl('Done · 1 added · 450 kcal')).toBeOnTheScreen();
    });

    test('the check mark removes every added entry of the food', async () => {
      await press('Add to lunch');
      await press(/^Oats,/);
      await press('Add to lunch');

      await press('Remove Oats');

      expect(await readNewEntries()).toEqual([]);
    });

    test('the remembered servings convert to grams', async () => {
      expect(screen.getByLabelText('Number of servings')).toHaveDisplayValue('2');

      await press('Grams');

      expect(screen.getByLabelText('Number of grams')).toHaveDisplayValue('80');
    });

    test('grams are stored as servings and remembered as grams', async () => {
      await press('Grams');
      await enterText('Number of grams', '65');

      await press('Add to lunch');

      expect(await readNewEntries()).toMatchObject([{ servings: 1.625 }]);
      await press(/^Done/);
      await press('Add to dinner');
      await press(/^Oats, 65 g/);
      expect(screen.getByLabelText('Number of grams')).toHaveDisplayValue('65');
    });

    test('the limits are stated in grams', async () => {
      await press('Grams');
      await enterText('Number of grams', '801');

      await press('Add to lunch');

      expect(screen.getByText('Enter a number from 4 to 800 g.')).toBeOnTheScreen();
    });

    test('going over the target is stated as a plain fact', async () => {
      await enterText('Number of servings', '15');

      expect(screen.getByText('Makes it 40 kcal over today')).toBeOnTheScreen();
    });

    test('a failed write keeps the input, and a second attempt succeeds', async () => {
      await enterText('Number of servings', '3');
      const restoreStatements = failStatements(context, WRITE_STATEMENT_PATTERN);

      await press('Add to lunch');
      expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();

      restoreStatements();
      await press('Add to lunch');
      expect(await readNewEntries()).toMatchObject([{ servings: 3 }]);
    });

    test('edge case, Decimal comma: "1,5" is 1.5 servings', async () => {
      await enterText('Number of servings', '1,5');

      await press('Add to lunch');

      expect(await readNewEntries()).toMatchObject([{ servings: 1.5 }]);
    });

    test.each(['0', '', '.'])(
      'edge case, Invalid number: servings "%s" show an error and write nothing',
      async (text) => {
        const expectedTables = await readAllTables(context);
        await enterText('Number of servings', text);

        await press('Add to lunch');

        const field = within(screen.UNSAFE_getByType(ServingsField));
        expect(field.getByText('Enter a number from 0.1 to 20.')).toBeOnTheScreen();
        expect(await readAllTables(context)).toEqual(expectedTables);
      },
    );

    test.each([
      ['the backdrop', pressBackdrop],
      ['Back', pressSystemBack],
    ])('edge case, Cancel: dismissing by %s changes nothing', async (description, dismissSheet) => {
      const expectedTables = await readAllTables(context);

      await dismissSheet();

      expect(screen.queryByLabelText('Number of servings')).toBeNull();
      expect(listRowLabels()).toEqual([APPLE_LABEL, OATS_LABEL]);
      expect(await readAllTables(context)).toEqual(expectedTables);
    });

    test('edge case, Double tap: Add writes one entry, and a later repeat a second', async () => {
      delayWrites(500);

      await press('Add to lunch');
      await press('Add to lunch');
      await advanceTime(1000);
      await waitForIdle();
      expect(await readNewEntries()).toHaveLength(1);

      await press(/^Oats,/);
      await press('Add to lunch');
      await advanceTime(1000);
      expect(await readNewEntries()).toHaveLength(2);
    });
  });

  test('edge case, Double tap: the plus button writes one entry', async () => {
    delayWrites(500);

    await press('Add Oats');
    await press('Add Oats');
    await advanceTime(1000);

    expect(await readNewEntries()).toHaveLength(1);
  });
});

describe('Saved foods', () => {
  beforeEach(async () => {
    context = await createOnboardedContext();
    await seedEntry(context, { ...OATS, saved: true });
    await launchApp(context);
    await openTab('More');
    await press(/^Saved foods/);
  });

  test('creates a food without logging it', async () => {
    await press('New food');
    await enterText('Name', 'Almonds');
    await enterText('Calories', '164');

    await press('Save');

    expect(listRowLabels()[0]).toBe('Almonds, 1 serving · 164 kcal');
    expect(await readNewEntries()).toHaveLength(1);
  });

  test('deletes a food with Undo', async () => {
    await press(/^Oats,/);

    await press('Delete food');
    expect(screen.getByText('No saved foods yet')).toBeOnTheScreen();

    await press('Undo');
    expect(listRowLabels()).toEqual(['Oats, 40 g · 150 kcal · 5 g protein']);
  });

  test('a failed save keeps the input', async () => {
    await press(/^Oats,/);
    await enterText('Calories', '160');
    failStatements(context, WRITE_STATEMENT_PATTERN);

    await press('Save');

    expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Calories')).toHaveDisplayValue('160');
  });
});
