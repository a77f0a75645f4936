// Finds what an English prompt refers to. A missed mention costs less than a false alarm.

const EXCLUSION_BEFORE =
  /\b(?:ignore|disregard|without|except|avoid|exclude|(?:never|not|n['’]t) (?:use|trade|touch|need|rely on|look at))(?: (?:the|any))?(?: [\w$]+(?:,| and| or))* ?$/i;
const NEGATION_IN_CLAUSE =
  /(?:\b(?:never|not|no|nor|avoid|without|instead of|rather than)|n['’]t)\b[^.,;:!?\n]*$/i;
const LOOK_BEHIND_LENGTH = 60;

const TICKERS_THAT_ARE_WORDS = new Set(
  `ACE ACT ADX AI ALL ALT ANIME APE APEX ARK ATH ATR BABY BADGER BANANA BIO BLAST BLUR CAKE CASH CAT
  CPI DASH DOT EMA ETC ETF FED FLOW FOMO FUN GAS GMT GOAT GRASS HYPE INIT LAYER LINK LIT MAX MEME
  MET MON MOVE NEAR NEO NIL NOT ONE OPEN ORDER PEOPLE PNL PROMPT PROVE PUMP RED RENDER RSI SAFE SAND
  SKY SMA SPX STABLE STOP SUN SUPER TON TREND TURBO USD USDC USDT USUAL UTC VIRTUAL ZERO`.split(
    /\s+/
  )
);
export const SYMBOLS_BY_NAME = new Map([
  ['btc', 'BTC'],
  ['bitcoin', 'BTC'],
  ['eth', 'ETH'],
  ['ether', 'ETH'],
  ['ethereum', 'ETH'],
  ['sol', 'SOL'],
  ['solana', 'SOL'],
  ['xrp', 'XRP'],
  ['doge', 'DOGE'],
  ['dogecoin', 'DOGE']
]);
const TICKER = /(\$)?\b([a-z][a-z\d]*?)([-/]?(?:usd[ct]?|perp))?\b/gi;

const CHART_NOUN =
  '(?:charts?|candles?|bars?|time ?frames?|trend|clos(?:e|es)|[es]ma|rsi|macd|atr|adx|vwap)';
const DURATION_BEFORE =
  /\b(?:every|for|wait|within|after|before|last|past|next|least|most|than|to|in) (?:the )?$/i;

const createTimeframePattern = (abbreviations, words) =>
  new RegExp(
    `\\b(?:${abbreviations})\\b(?! (?:ago|before|after|later|of)\\b)|\\b(?:${words}) ${CHART_NOUN}\\b`,
    'gi'
  );

const TIMEFRAME_PATTERNS = {
  '1m': createTimeframePattern('1m', '(?:1|one)[- ]?min(?:ute)?'),
  '5m': createTimeframePattern('5m|m5', '(?:5|five)[- ]?min(?:ute)?'),
  '15m': createTimeframePattern('15m|m15', '(?:15|fifteen)[- ]?min(?:ute)?'),
  '1h': createTimeframePattern('1h|h1', '(?:1|one)[- ]?h(?:ou)?r|hourly'),
  '4h': createTimeframePattern('4h|h4', '(?:4|four)[- ]?h(?:ou)?r'),
  '1d': createTimeframePattern('1d|d1', '(?:1|one)[- ]day|daily')
};

const INDICATOR_PATTERNS = {
  ema: /\bema(?:s|\d+)?\b|\bexponential moving average/gi,
  sma: /\bsma(?:s|\d+)?\b|\bsimple moving average/gi,
  rsi: /\brsi\d*\b|\brelative strength index/gi,
  macd: /\bmacd\b/gi,
  atr: /\batr\d*\b|\baverage true range/gi,
  bollinger: /\bbollinger\b/gi,
  vwap: /\bvwap\b/gi,
  adx: /\badx\d*\b/gi,
  stochastic: /\bstoch(?:astics?)?\b/gi,
  obv: /\bobv\b|\bon[- ]balance volume/gi
};

const SOURCE_PATTERNS = {
  useNews: /\b(?:news|headlines?)\b/gi,
  useCalendar:
    /\b(?:economic (?:calendar|releases?|events?)|fomc|cpi|non-?farm)\b/gi,
  useFunding: /\bfunding\b/gi,
  useOpenInterest: /\bopen interest\b/gi
};

const createSidePattern = side =>
  new RegExp(
    `\\b(?:(?:go|going|get|sell|flip|(?:open|enter|take)(?: an?)?) ${side}s?\\b` +
      `(?![- ](?:term|time|frame|run|break|pause|wick|period|while|enough|without|look))` +
      `|(?:^|[.:;,] |[-*•] |only )${side} (?:when|if|only|on|at|above|below|the)\\b)`,
    'gim'
  );

const SIDE_PATTERNS = {
  allowLong: createSidePattern('long'),
  allowShort: createSidePattern('short')
};

const LEVERAGE =
  /\b(\d{1,3}) ?[x×] (?:leverage|long|short)\b|\bleverage(?: (?:of|at|to|is|up to))?:? (\d{1,3})(?![\d%]|\.\d)|\b(?:use|using|at|with) (\d{1,3})[x×](?= ?(?:[.,;\n]|$))/gi;

const getTextBefore = ({ input, index }) =>
  input.slice(Math.max(index - LOOK_BEHIND_LENGTH, 0), index);

const findMatches = (prompt, pattern, exclusion = EXCLUSION_BEFORE) =>
  [...prompt.matchAll(pattern)].filter(
    match => !exclusion.test(getTextBefore(match))
  );

const findMentionedKeys = (prompt, patterns, exclusion) =>
  Object.keys(patterns).filter(
    key => findMatches(prompt, patterns[key], exclusion).length > 0
  );

const resolveTicker = (
  [, dollarSign, word, pairSuffix],
  symbolsByUpperCase
) => {
  const symbol = symbolsByUpperCase.get(
    SYMBOLS_BY_NAME.get(word.toLowerCase()) ?? word.toUpperCase()
  );
  if (dollarSign || pairSuffix || SYMBOLS_BY_NAME.has(word.toLowerCase()))
    return symbol;
  return word === symbol && word.length > 2 && !TICKERS_THAT_ARE_WORDS.has(word)
    ? symbol
    : null;
};

export const findSymbols = (prompt, knownSymbols) => {
  const symbolsByUpperCase = new Map(
    knownSymbols.map(symbol => [symbol.toUpperCase(), symbol])
  );
  const symbols = [...prompt.matchAll(TICKER)].flatMap(match => {
    const symbol = resolveTicker(match, symbolsByUpperCase);
    return symbol && !EXCLUSION_BEFORE.test(getTextBefore(match))
      ? [symbol]
      : [];
  });
  return [...new Set(symbols)];
};

// `5M` is five million, and `every 5m` or `for 1h` is a duration unless a chart follows.
const isChartReference = match => {
  const textFromMatch = match.input.slice(
    match.index,
    match.index + LOOK_BEHIND_LENGTH
  );
  const namesChart =
    match[0].includes(' ') ||
    new RegExp(`^\\w+ ${CHART_NOUN}\\b`, 'i').test(textFromMatch);
  if (/[\d.,$]$/.test(getTextBefore(match))) return false;
  return (
    namesChart ||
    !(/^\d+M$/.test(match[0]) || DURATION_BEFORE.test(getTextBefore(match)))
  );
};

export const findTimeframes = prompt =>
  Object.keys(TIMEFRAME_PATTERNS).filter(timeframe =>
    findMatches(prompt, TIMEFRAME_PATTERNS[timeframe]).some(isChartReference)
  );

export const findIndicators = prompt =>
  findMentionedKeys(prompt, INDICATOR_PATTERNS);

/** The periods in `EMA 50`, `EMA(50)`, `50 EMA` or `50-period EMA`, for `name` ema or sma. */
export const findAveragePeriods = (prompt, name) => {
  const pattern = new RegExp(
    `\\b${name}[ (-]?(\\d{1,3})\\b(?![%.]\\d|%| (?:times|candles|bars))|\\b(\\d{1,3})(?:[- ]period)?[- ]${name}\\b`,
    'gi'
  );
  return [
    ...new Set(
      findMatches(prompt, pattern).map(match => Number(match[1] ?? match[2]))
    )
  ];
};

/** Returns field names, such as `useNews`. */
export const findSources = prompt => findMentionedKeys(prompt, SOURCE_PATTERNS);

/** Returns `allowLong`, `allowShort`, both or neither. */
export const findRequestedSides = prompt =>
  findMentionedKeys(prompt, SIDE_PATTERNS, NEGATION_IN_CLAUSE);

/** The highest leverage that the prompt asks for, or 0. */
export const findRequestedLeverage = prompt =>
  Math.max(
    0,
    ...findMatches(prompt, LEVERAGE, NEGATION_IN_CLAUSE).map(match =>
      Number(match[1] ?? match[2] ?? match[3])
    )
  );
