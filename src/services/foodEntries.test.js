import * as fc from 'fast-check';
import { MEALS } from '@/domain/meals';
import { APPLE, OATS, seedEntry } from '@test/support/foodData';
import {
  createOnboardedContext,
  failStatements,
  readAllTables,
} from '@test/support/serviceContext';
import { getWeekDays } from './days';
import {
  copyEntries,
  deleteEntries,
  editEntry,
  getFoodLog,
  logFood,
  logQuickAdd,
  restoreEntries,
} from './foodEntries';
import { deleteFood, editFood, getRecentFoods, searchFoods } from './foods';

const TODAY = '2027-01-14';
const YESTERDAY = '2027-01-13';

let context;
beforeEach(async () => {
  context = await createOnboardedContext();
});

async function listEntries(date = TODAY) {
  return (await getFoodLog(context, { date })).entries;
}

function changeOats(foodId, changes) {
  return editFood(context, { id: foodId, food: { ...OATS, saved: false, ...changes } });
}

describe('logging', () => {
  test('an entry stores a snapshot that includes the serving label', async () => {
    const { foodId } = await seedEntry(context, OATS, { servings: 2 });

    await changeOats(foodId, { name: 'Rolled oats', servingLabel: '50 g', kcal: 160 });

    expect(await listEntries()).toMatchObject([{ ...OATS, servings: 2 }]);
  });

  test('a day with one 0 kcal entry is logged, and a day without entries is not', async () => {
    await seedEntry(context, { name: 'Black coffee', kcal: 0 });

    const days = await getWeekDays(context, { weekStart: '2027-01-11' });

    expect(days.filter((day) => day.intake).map((day) => day.date)).toEqual([TODAY]);
  });

  test.each([{ servings: 0.09 }, { servings: 20.01 }, { meal: 'brunch' }, { date: '2027-02-30' }])(
    'an invalid portion %j stores neither the food nor the entry',
    async (portion) => {
      await expect(seedEntry(context, OATS, portion)).rejects.toMatchObject({
        name: 'UserFacingError',
      });

      expect(await readAllTables(context)).toMatchObject({ foods: [], foodEntries: [] });
    },
  );

  test('a failed entry insert rolls back the new food', async () => {
    failStatements(context, /INSERT INTO foodEntries/);

    await expect(seedEntry(context, OATS)).rejects.toThrow('Injected failure');

    expect((await readAllTables(context)).foods).toEqual([]);
  });

  test('a name with quotes and SQL is stored as text', async () => {
    const name = `Ben's "best"'); DROP TABLE foods; -- 🥣`;

    await seedEntry(context, { name, kcal: 1 });

    expect(await listEntries()).toMatchObject([{ name }]);
  });

  test('logging an unknown food is a user-facing error', async () => {
    const argument = { foodId: 'missing', date: TODAY, meal: 'lunch', servings: 1 };

    await expect(logFood(context, argument)).rejects.toThrow('That food has been deleted');
  });

  test('Quick add logs an entry whose food is in neither Recent nor search', async () => {
    await logQuickAdd(context, { kcal: 450, proteinG: 30, date: TODAY, meal: 'lunch' });

    expect(await listEntries()).toMatchObject([{ kcal: 450, proteinG: 30, servings: 1 }]);
    expect(await getRecentFoods(context)).toEqual([]);
    expect(await searchFoods(context, { searchText: 'quick' })).toEqual([]);
  });
});

describe('editEntry', () => {
  test('uses the snapshot: 150 kcal × 3 stays 450 after the food changes to 160', async () => {
    const { id, foodId } = await seedEntry(context, OATS);
    await changeOats(foodId, { kcal: 160 });

    await editEntry(context, { id, meal: 'breakfast', servings: 3 });

    const [entry] = await listEntries();
    expect(entry.kcal * entry.servings).toBe(450);
  });

  test('rejects servings outside the limits', async () => {
    const { id } = await seedEntry(context, OATS);

    await expect(editEntry(context, { id, meal: 'lunch', servings: 21 })).rejects.toThrow(
      'Enter a number from 0.1 to 20.',
    );
  });
});

describe('copyEntries', () => {
  const COPY_BREAKFAST = {
    sourceDate: YESTERDAY,
    sourceMeal: 'breakfast',
    date: TODAY,
    meal: 'breakfast',
  };

  test('uses the current values of the food', async () => {
    const { foodId } = await seedEntry(context, OATS, { date: YESTERDAY, servings: 2 });
    await changeOats(foodId, { kcal: 160 });

    await copyEntries(context, COPY_BREAKFAST);

    expect(await listEntries()).toMatchObject([{ foodId, kcal: 160, servings: 2 }]);
  });

  test('uses the snapshot when the food is deleted, and leaves it deleted', async () => {
    const { foodId } = await seedEntry(context, OATS, { date: YESTERDAY });
    await changeOats(foodId, { kcal: 160 });
    await deleteFood(context, { id: foodId });

    await copyEntries(context, COPY_BREAKFAST);

    expect(await listEntries()).toMatchObject([{ kcal: 150 }]);
    expect(await getRecentFoods(context)).toEqual([]);
  });

  test('copies one meal into another', async () => {
    await seedEntry(context, OATS, { date: YESTERDAY });
    await seedEntry(context, APPLE, { date: YESTERDAY, meal: 'lunch' });

    await copyEntries(context, { ...COPY_BREAKFAST, meal: 'dinner' });

    expect(await listEntries()).toMatchObject([{ name: 'Oats', meal: 'dinner' }]);
  });

  test('copies a day in order, after the entries already on the date', async () => {
    await seedEntry(context, OATS, { date: YESTERDAY });
    await seedEntry(context, APPLE, { date: YESTERDAY, meal: 'lunch' });
    await seedEntry(context, { name: 'Tea', kcal: 2 });

    await copyEntries(context, { sourceDate: YESTERDAY, date: TODAY });

    expect(await listEntries()).toMatchObject([
      { name: 'Tea' },
      { name: 'Oats', meal: 'breakfast' },
      { name: 'Apple', meal: 'lunch' },
    ]);
  });

  test('an empty source is a user-facing error', async () => {
    await expect(copyEntries(context, COPY_BREAKFAST)).rejects.toThrow('nothing to copy');
  });

  test('getFoodLog summarises what a copy would add, for empty meals only', async () => {
    const { foodId } = await seedEntry(context, OATS, { date: YESTERDAY, servings: 2 });
    await seedEntry(context, APPLE, { date: YESTERDAY, meal: 'lunch' });
    await seedEntry(context, APPLE, { meal: 'lunch' });
    await changeOats(foodId, { kcal: 160 });

    const { previousMeals } = await getFoodLog(context, { date: TODAY });

    expect(previousMeals).toEqual([{ meal: 'breakfast', entryCount: 1, kcal: 320 }]);
  });
});

describe('deleteEntries', () => {
  test('restoring any deleted entries gives the same ids, meals, positions and Recent order', async () => {
    const item = fc.record({
      food: fc.constantFrom(OATS, APPLE),
      meal: fc.constantFrom(...MEALS),
      servings: fc.integer({ min: 1, max: 200 }).map((tenths) => tenths / 10),
      isDeleted: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(item, { minLength: 1, maxLength: 6 }), async (items) => {
        const ids = [];
        for (const { food, isDeleted, ...portion } of items) {
          const entry = await seedEntry(context, food, portion);
          ids.push(...(isDeleted ? [entry.id] : []));
        }
        const expectedTables = await readAllTables(context);

        await restoreEntries(context, await deleteEntries(context, { ids }));

        expect(await readAllTables(context)).toEqual(expectedTables);
      }),
      { numRuns: 20 },
    );
  });

  test('undoing an addition restores the order of Recent', async () => {
    await seedEntry(context, OATS);
    await seedEntry(context, APPLE);
    const { id } = await seedEntry(context, OATS);

    await deleteEntries(context, { ids: [id] });

    expect(await getRecentFoods(context)).toMatchObject([{ name: 'Apple' }, { name: 'Oats' }]);
  });

  test('a food stays in Recent after its only entry is deleted', async () => {
    const { id } = await seedEntry(context, OATS);

    await deleteEntries(context, { ids: [id] });

    expect(await getRecentFoods(context)).toMatchObject([{ name: 'Oats' }]);
  });
});
