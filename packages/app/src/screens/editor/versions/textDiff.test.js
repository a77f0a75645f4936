import { combineTexts, condenseParts, diffWords } from './textDiff';

const getChanges = (before, after) =>
  diffWords(before, after)
    .filter(({ kind }) => kind !== 'same')
    .map(({ kind, words }) => [kind, words.join('').trim()]);

const buildWords = (prefix, count) =>
  Array.from({ length: count }, (_, index) => prefix + index).join(' ');

test.each([
  ['Покупай выше средней', 'Покупай ниже средней', 'выше', 'ниже'],
  ['价格上涨时买入', '价格上涨时卖入', '买', '卖'],
  ['Buy above 45 today', 'Buy above 50 today', '45', '50']
])('%p changes by one word', (before, after, removed, added) => {
  expect(getChanges(before, after)).toEqual([
    ['removed', removed],
    ['added', added]
  ]);
});

test('a rewritten prompt is one removal and one addition', () => {
  expect(getChanges(buildWords('a', 1500), buildWords('b', 1500))).toHaveLength(
    2
  );
});

test('condensing keeps the words next to a change', () => {
  const text = buildWords('a', 100);
  const [{ words }] = condenseParts(diffWords(text, `${text} end`));
  expect([words[0], words.at(-1), words.length]).toEqual([' […]', ' a99', 13]);
});

test('combining keeps both wordings and the common lines once', () => {
  expect(combineTexts('Same\nPhone', 'Same\nComputer')).toBe(
    'Same\nPhone\nComputer'
  );
});
