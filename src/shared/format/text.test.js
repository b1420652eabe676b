import { bindUnits, NO_BREAK_SPACE } from './text';

test.each([
  ['You averaged 147 g of your 178 g.', 'You averaged 147_g of your 178_g.'],
  ['−0.2 kg in 7 days', '−0.2_kg in 7_days'],
  ['Last: Wed 13 Jan', 'Last: Wed 13_Jan'],
  ['Moderately active: × 1.55', 'Moderately active: ×_1.55'],
  ['2 green apples', '2 green apples'],
])('bindUnits(%p) is %p, where _ is a no-break space', (text, expectedText) => {
  expect(bindUnits(text).replaceAll(NO_BREAK_SPACE, '_')).toBe(expectedText);
});
