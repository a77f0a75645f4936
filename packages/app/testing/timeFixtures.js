import moment from 'moment';

export const getMinutesAgo = minuteCount =>
  moment().subtract(minuteCount, 'minutes').toISOString();

/** A deterministic uneven series from `start` to `end`. */
export const buildSeries = (start, end, count) =>
  Array.from({ length: count }, (_, index) => {
    const progress = index / (count - 1);
    const noise =
      Math.sin(index * 0.35) * 0.07 +
      Math.sin(index * 1.1) * 0.03 +
      Math.sin(index * index) * 0.02;
    return (
      start + (end - start) * (progress + noise * Math.sin(progress * Math.PI))
    );
  });
