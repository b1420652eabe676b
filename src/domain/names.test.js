import { createNameKey, createSearchKey } from './names';

test('case, spacing and Unicode composition do not change a name key', () => {
  const spellings = ['Überzüge', ' überzüge ', 'ÜBERZÜGE', 'U\u0308berzu\u0308ge'];

  expect(new Set(spellings.map(createNameKey))).toEqual(new Set(['überzüge']));
});

test('a search key has no accents', () => {
  expect(createSearchKey('Crème Fraîche')).toBe('creme fraiche');
});
