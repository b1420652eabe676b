import { addDays } from '@/domain/dates';
import { APPLE, OATS, seedEntry } from '@test/support/foodData';
import { createOnboardedContext, readAllTables } from '@test/support/serviceContext';
import {
  createFood,
  deleteFood,
  editFood,
  getRecentFoods,
  getSavedFoods,
  getUsualFoods,
  restoreFood,
  searchFoods,
} from './foods';

const TODAY = '2027-01-14';

let context;
beforeEach(async () => {
  context = await createOnboardedContext();
});

const listNames = (foods) => foods.map((food) => food.name);

async function createSavedFoods(names) {
  for (const [index, name] of names.entries()) {
    await createFood(context, { food: { name, kcal: index, saved: true } });
  }
}

describe('getRecentFoods', () => {
  test('returns the last 30 distinct foods, newest first', async () => {
    for (let index = 1; index <= 32; index += 1) {
      await seedEntry(context, { name: `Food ${index}`, kcal: 100 });
    }
    await seedEntry(context, { name: 'Food 20', kcal: 100 });

    const names = listNames(await getRecentFoods(context));

    expect(names.slice(0, 3)).toEqual(['Food 20', 'Food 32', 'Food 31']);
    expect(new Set(names).size).toBe(30);
    expect(names.at(-1)).toBe('Food 3');
  });

  test('remembers the servings of the newest entry', async () => {
    await seedEntry(context, OATS, { servings: 1 });
    await seedEntry(context, OATS, { servings: 2.5 });

    expect(await getRecentFoods(context)).toMatchObject([{ servings: 2.5 }]);
  });

  test('leaves out foods that are deleted or were never logged', async () => {
    const { foodId } = await seedEntry(context, OATS);
    await deleteFood(context, { id: foodId });
    await createSavedFoods(['Skyr']);

    expect(await getRecentFoods(context)).toEqual([]);
  });
});

describe('getSavedFoods', () => {
  test('sorts alphabetically, ignoring case and accents', async () => {
    await createSavedFoods(['Zucchini', 'Éclair', 'apple', 'Fig']);
    await seedEntry(context, OATS);

    const { items } = await getSavedFoods(context, { cursor: null });

    expect(listNames(items)).toEqual(['apple', 'Éclair', 'Fig', 'Zucchini']);
  });

  test('pages through foods of one name without a gap or a repeat', async () => {
    await createSavedFoods(Array(60).fill('Oats'));

    const firstPage = await getSavedFoods(context, { cursor: null });
    const lastPage = await getSavedFoods(context, { cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...lastPage.items].map((food) => food.id);
    expect([ids.length, new Set(ids).size, lastPage.nextCursor]).toEqual([60, 60, null]);
  });
});

describe('searchFoods', () => {
  const searchNames = async (searchText) => listNames(await searchFoods(context, { searchText }));

  test.each([
    ['CREME', ['Crème fraîche']],
    ['fraîche crème', ['Crème fraîche']],
    ['weisswurst', ['Weißwurst']],
    ['ТВОРОГ', ['Творог']],
    ['%', ['Milk 2%']],
    ['_', []],
  ])('"%s" finds %j', async (searchText, expectedNames) => {
    await createSavedFoods(['Crème fraîche', 'Weißwurst', 'Творог', 'Milk 2%']);

    expect(await searchNames(searchText)).toEqual(expectedNames);
  });

  test('ranks the exact name, then word starts, then other matches, each by last use', async () => {
    for (const name of ['Rice', 'Rice cake', 'Fried rice', 'Liquorice']) {
      await seedEntry(context, { name, kcal: 100 });
    }

    expect(await searchNames('rice')).toEqual(['Rice', 'Fried rice', 'Rice cake', 'Liquorice']);
  });

  test('finds a renamed food by its new name only', async () => {
    const { foodId } = await seedEntry(context, OATS);

    await editFood(context, { id: foodId, food: { ...OATS, name: 'Müsli', saved: false } });

    expect([await searchNames('musli'), await searchNames('oats')]).toEqual([['Müsli'], []]);
  });

  test('returns at most 50 foods', async () => {
    await createSavedFoods(Array(60).fill('Oats'));

    expect(await searchNames('oats')).toHaveLength(50);
  });
});

test('creating a food that already exists saves the existing one', async () => {
  const { foodId } = await seedEntry(context, OATS);

  await createFood(context, { food: { ...OATS, saved: true } });

  expect((await readAllTables(context)).foods).toMatchObject([{ id: foodId, saved: 1 }]);
});

describe('deleteFood', () => {
  test('soft-deletes a food that entries use', async () => {
    const entry = await seedEntry(context, OATS);

    await deleteFood(context, { id: entry.foodId });

    expect(await readAllTables(context)).toMatchObject({
      foods: [{ deletedAt: expect.any(String) }],
      foodEntries: [entry],
    });
  });

  test('removes a food that no entry uses', async () => {
    const id = await createFood(context, { food: OATS });

    await deleteFood(context, { id });

    expect((await readAllTables(context)).foods).toEqual([]);
  });

  test('restoreFood undoes both kinds of deletion', async () => {
    const { foodId: usedId } = await seedEntry(context, OATS);
    const unusedId = await createFood(context, { food: { ...APPLE, saved: true } });
    const expectedTables = await readAllTables(context);

    await restoreFood(context, await deleteFood(context, { id: usedId }));
    await restoreFood(context, await deleteFood(context, { id: unusedId }));

    expect(await readAllTables(context)).toEqual(expectedTables);
  });
});

describe('getUsualFoods', () => {
  async function logOnDays(food, daysAgoList, { time = '07:30', ...portion } = {}) {
    for (const daysAgo of daysAgoList) {
      context.clock.setLocalTime(`${addDays(TODAY, -daysAgo)}T${time}`);
      await seedEntry(context, food, portion);
    }
  }

  function getUsualFoodsAt(time) {
    context.clock.setLocalTime(`${TODAY}T${time}`);
    const currentHour = context.clock.getCurrentHour();
    return getUsualFoods(context, { date: TODAY, currentDate: TODAY, currentHour });
  }

  test('offers different foods at different times of day', async () => {
    await logOnDays(OATS, [2, 1]);
    await logOnDays(APPLE, [2, 1], { time: '12:30', meal: 'lunch' });

    expect(listNames(await getUsualFoodsAt('08:00'))).toEqual(['Oats']);
    expect(listNames(await getUsualFoodsAt('13:00'))).toEqual(['Apple']);
    expect(await getUsualFoodsAt('19:00')).toEqual([]);
  });

  test('uses the most frequent servings, not the latest', async () => {
    await logOnDays(OATS, [3, 2], { servings: 2 });
    await logOnDays(OATS, [1], { servings: 1 });

    expect(await getUsualFoodsAt('08:00')).toMatchObject([{ meal: 'breakfast', servings: 2 }]);
  });

  test.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'offers a breakfast that is usually logged at 17:00 at that time in %s',
    async (zone) => {
      context.clock.setZone(zone);
      await logOnDays(OATS, [2, 1], { time: '17:00' });

      expect(await getUsualFoodsAt('17:45')).toMatchObject([{ name: 'Oats', meal: 'breakfast' }]);
    },
  );

  test('ignores the logging time of an entry that was added on a later day', async () => {
    context.clock.setLocalTime(`${TODAY}T08:00`);
    await seedEntry(context, APPLE, { date: '2027-01-12', meal: 'dinner' });
    await seedEntry(context, APPLE, { date: '2027-01-13', meal: 'dinner' });

    expect(await getUsualFoodsAt('08:00')).toEqual([]);
    expect(listNames(await getUsualFoodsAt('19:00'))).toEqual(['Apple']);
  });

  test('ranks by frequency, and entries on the date itself do not count', async () => {
    await logOnDays(OATS, [3, 2, 1]);
    await logOnDays(APPLE, [2, 1, 0, 0]);

    expect(listNames(await getUsualFoodsAt('08:00'))).toEqual(['Oats', 'Apple']);
  });

  test('needs two different days', async () => {
    await logOnDays(OATS, [1, 1]);

    expect(await getUsualFoodsAt('08:00')).toEqual([]);
  });

  test('reads the 28 days that end on the last logged day', async () => {
    await logOnDays(APPLE, [128, 127]);
    await logOnDays(OATS, [127, 100]);

    expect(listNames(await getUsualFoodsAt('08:00'))).toEqual(['Oats']);
  });

  test('leaves out a deleted food', async () => {
    await logOnDays(OATS, [2, 1]);
    const [{ id }] = await getUsualFoodsAt('08:00');

    await deleteFood(context, { id });

    expect(await getUsualFoodsAt('08:00')).toEqual([]);
  });
});
