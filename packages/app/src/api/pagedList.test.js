import { mergeFirstPage } from './pagedList';

const buildList = (ids, nextCursor) => ({
  items: ids.map(id => ({ id })),
  nextCursor
});

test('a new first page keeps the older rows and their cursor', () => {
  expect(
    mergeFirstPage(
      buildList([4, 3, 2, 1], 'after-1'),
      buildList([5, 4], 'after-4')
    )
  ).toEqual(buildList([5, 4, 3, 2, 1], 'after-1'));
});

test('a row that left the first page is removed', () => {
  expect(
    mergeFirstPage(buildList([4, 3, 2], null), buildList([5, 3], 'after-3'))
  ).toEqual(buildList([5, 3, 2], null));
});

test('a first page without overlap replaces the list, so no gap is hidden', () => {
  const page = buildList([9, 8], 'after-8');

  expect(mergeFirstPage(buildList([2, 1], null), page)).toEqual(page);
});
