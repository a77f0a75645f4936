import { i18n } from '../../i18n';
import { formatStats } from '../botDetail/results/StatsGrid';
import { describeValue } from '../editor/form/describeValue';
import { PUBLIC_SETTINGS_BY_TAB } from '../publicProfile/settingNames';

// An average of small text, including a share of the gap between columns.
const CHARACTER_WIDTH = 8;
const MAX_LINE_COUNT = 2;

export const MAX_BOT_COUNT = 4;
/** The colour of each bot's line, by its index. Green and red are reserved for gain and loss. */
export const SERIES_TONES = ['primary', 'orange', 'purple', 'teal'];

/** The ids of the route's `botIds` parameter. */
export const parseBotIds = (text = '') =>
  [...new Set(text.split(',').filter(Boolean))].slice(0, MAX_BOT_COUNT);

/** Rows of `{label, cells}`, with a `{value, tone?}` for each bot. */
export const buildResultRows = bots => {
  const statsByBot = bots.map(({ stats }) => formatStats(stats));
  return statsByBot[0].map(({ name }, index) => ({
    label: i18n.t(`botDetail.stats.${name}`),
    cells: statsByBot.map(stats => stats[index])
  }));
};

/** The same rows for the settings whose values are not all equal. */
export const buildDifferenceRows = bots =>
  Object.values(PUBLIC_SETTINGS_BY_TAB)
    .flat()
    .map(name => ({
      label: i18n.t(`editor.fields.${name}`),
      cells: bots.map(bot => ({
        value: (name === 'model' && bot.modelName) || describeValue(name, bot)
      }))
    }))
    .filter(({ cells }) => cells.some(({ value }) => value !== cells[0].value));

/** Whether `cells` fit equal columns in `width` points of small text, without breaking a word. */
export const fitsColumns = (cells, width) => {
  const lineLength = width / cells.length / CHARACTER_WIDTH;
  return cells.every(
    ({ value }) =>
      value.length <= lineLength * MAX_LINE_COUNT &&
      value.split(' ').every(word => word.length <= lineLength)
  );
};
