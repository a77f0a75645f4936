import { listTimeLabels } from './timeLabels';

const listTexts = (start, end) =>
  listTimeLabels(Date.parse(start), Date.parse(end)).map(({ text }) => text);

test('a month is labelled with four days', () => {
  expect(listTexts('2026-06-01T12:00', '2026-07-01T12:00')).toEqual([
    'Jun 1',
    'Jun 11',
    'Jun 21',
    'Jul 1'
  ]);
});

test('a span of two minutes repeats no label', () => {
  expect(listTexts('2026-06-01T09:35:30', '2026-06-01T09:37:10')).toEqual([
    '09:35',
    '09:36',
    '09:37'
  ]);
});
