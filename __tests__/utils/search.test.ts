import {searchByName} from '../../src/utils/search';

const BUYERS = [
  {name: '老王蔬菜', phone: '138 0013 8000'},
  {name: '王记饭店', phone: null},
  {name: '单大姐', phone: null},
  {name: '绿源超市', phone: null},
  {name: 'Corner Shop', phone: null},
  {name: 'B2 (C++)', phone: null},
];

test.each([
  ['characters', '饭店', ['王记饭店']],
  ['full pinyin', 'laowang', ['老王蔬菜']],
  ['pinyin initials', 'lwsc', ['老王蔬菜']],
  ['uncommitted syllables', "lao'wa", ['老王蔬菜']],
  ['a rare reading', 'shan', ['单大姐']],
  ['v for ü', 'lvyuan', ['绿源超市']],
  ['full-width capitals', 'ＣＯＲＮＥＲ', ['Corner Shop']],
  ['phone digits', '138001', ['老王蔬菜']],
  ['a prefix before an inner match', 'wang', ['王记饭店', '老王蔬菜']],
  ['pattern syntax as text', '(c++', ['B2 (C++)']],
  ['nothing for a wildcard', '.*', []],
  ['nothing for initials that skip a character', 'lsc', []],
  ['nothing for a pasted page of text', 'w'.repeat(100_000), []],
  ['nothing for an unknown name', 'zhao', []],
])('a search finds %s', (_description, query, expectedNames) => {
  const matches = searchByName(
    BUYERS,
    query,
    buyer => buyer.name,
    buyer => buyer.phone,
  );

  expect(matches.map(buyer => buyer.name)).toEqual(expectedNames);
});

test('a blank query keeps every item', () => {
  expect(searchByName(BUYERS, ' ', buyer => buyer.name)).toBe(BUYERS);
});
