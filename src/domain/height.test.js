import { createHeightInput, createHeightInputSchema, formatFeetAndInches } from './height';

function parseImperial(feet, inches) {
  return createHeightInputSchema({ units: 'imperial', storedValue: null }).safeParse({
    feet,
    inches,
  });
}

test('182.5 cm is 6 ft 0 in', () => {
  expect(formatFeetAndInches(182.5)).toBe('6 ft 0 in');
});

test('feet and inches convert to centimetres', () => {
  expect(parseImperial('5', '11').data).toBeCloseTo(180.34);
});

test('blank inches are zero', () => {
  expect(parseImperial('6', '').data).toBeCloseTo(182.88);
});

test.each([
  ['', ''],
  ['5.11', ''],
  ['5', '12'],
  ['3', '11'],
  ['7', '7'],
])('rejects "%s" ft "%s" in', (feet, inches) => {
  expect(parseImperial(feet, inches).error.issues[0].message).toBe(
    'Enter a height from 4 ft 0 in to 7 ft 6 in.',
  );
});

test.each(['metric', 'imperial'])('untouched %s fields keep the stored height', (units) => {
  const schema = createHeightInputSchema({ units, storedValue: 182.53 });

  expect(schema.parse(createHeightInput(182.53))).toBe(182.53);
});
