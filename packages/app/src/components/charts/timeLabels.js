import { formatDate, formatTime } from '../../format';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;
const POSITIONS = [
  { fraction: 0, anchor: 'start' },
  { fraction: 1 / 3, anchor: 'middle' },
  { fraction: 2 / 3, anchor: 'middle' },
  { fraction: 1, anchor: 'end' }
];

const formatDay = time => formatDate(time).split(',')[0];

/** The labels of a time axis from `start` to `end`, in epoch milliseconds. None repeats the previous one. */
export const listTimeLabels = (start, end) => {
  const formatLabel = end - start > TWO_DAYS_MS ? formatDay : formatTime;
  return POSITIONS.map(position => ({
    ...position,
    text: formatLabel(start + (end - start) * position.fraction)
  })).filter(({ text }, index, labels) => text !== labels[index - 1]?.text);
};
