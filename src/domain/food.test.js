import { createFoodFormSchema, foodSchema, sumNutrients } from './food';

const BLANK_FORM = {
  name: 'Oats',
  servingLabel: '',
  kcal: '150',
  proteinG: '',
  carbsG: '',
  fatG: '',
  saved: false,
};

test('blank macros are 0 and a blank serving label is "1 serving"', () => {
  expect(createFoodFormSchema().parse(BLANK_FORM)).toEqual({
    name: 'Oats',
    servingLabel: '1 serving',
    kcal: 150,
    proteinG: 0,
    carbsG: 0,
    fatG: 0,
    saved: false,
  });
});

test.each(['1,200', '1.200'])('"%s" in the calorie field is 1200', (kcal) => {
  expect(createFoodFormSchema().parse({ ...BLANK_FORM, kcal }).kcal).toBe(1200);
});

test('an untouched field keeps its stored value unrounded', () => {
  const schema = createFoodFormSchema({ proteinG: 5.25 });

  expect(schema.parse({ ...BLANK_FORM, proteinG: '5.3' }).proteinG).toBe(5.25);
});

test.each([
  [{ name: ' ' }, 'Enter a name.'],
  [{ name: 'x'.repeat(81) }, 'Use 80 characters or fewer.'],
  [{ kcal: 5001 }, 'Enter a number from 0 to 5,000 kcal.'],
  [{ kcal: -1 }, 'Enter a number from 0 to 5,000 kcal.'],
  [{ fatG: 501 }, 'Enter a number from 0 to 500 g.'],
])('foodSchema rejects %j', (fields, expectedMessage) => {
  const { error } = foodSchema.safeParse({ name: 'Oats', kcal: 150, ...fields });

  expect(error.issues[0].message).toBe(expectedMessage);
});

test('sumNutrients multiplies each entry by its servings', () => {
  const entries = [
    { servings: 2, kcal: 150, proteinG: 5, carbsG: 27, fatG: 3 },
    { servings: 0.5, kcal: 100, proteinG: 17, carbsG: 6, fatG: 1 },
  ];

  expect(sumNutrients(entries)).toEqual({ kcal: 350, proteinG: 18.5, carbsG: 57, fatG: 6.5 });
});
