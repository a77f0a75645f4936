import { createHistory, recordText, redoStep, undoStep } from './textHistory';

const recordEdits = edits =>
  edits.reduce(
    (history, [text, now]) => recordText(history, text, now),
    createHistory('')
  );

test('uninterrupted typing is one step', () => {
  expect(
    undoStep(
      recordEdits([
        ['a', 0],
        ['ab', 200]
      ])
    ).text
  ).toBe('');
});

test('a pause starts a new step', () => {
  expect(
    undoStep(
      recordEdits([
        ['a', 0],
        ['ab', 1500]
      ])
    ).text
  ).toBe('a');
});

test('a replacement of equal length is its own step', () => {
  const history = recordEdits([
    ['a'.repeat(19), 0],
    ['a'.repeat(20), 100],
    ['b'.repeat(20), 200]
  ]);
  expect(undoStep(history).text).toBe('a'.repeat(20));
});

test('redo brings back what was undone', () => {
  expect(redoStep(undoStep(recordEdits([['a', 0]]))).text).toBe('a');
});

test('typing after an undo ends redo', () => {
  expect(
    recordText(undoStep(recordEdits([['a', 0]])), 'b', 100).future
  ).toEqual([]);
});
