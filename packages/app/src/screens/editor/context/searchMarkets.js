import { SYMBOLS_BY_NAME } from '../prompt/mentions';

const PAIR_SUFFIX = /(?:usd[ct]?|perp)+$/;

/** Finds `BTC` from `btc`, `$BTC`, `BTC-PERP`, `BTC/USDT` or `bitcoin`. An exact match comes first. */
export const searchMarkets = (markets, searchText) => {
  if (!searchText.trim()) return markets;
  const text = searchText
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
  const term = text.replace(PAIR_SUFFIX, '') || text;
  if (!term) return [];

  const namedSymbols = [...SYMBOLS_BY_NAME]
    .filter(([name]) => name.startsWith(term))
    .map(([, symbol]) => symbol);
  const isExact = ({ symbol }) => symbol.toLowerCase() === term;
  const matches = markets.filter(
    ({ symbol }) =>
      symbol.toLowerCase().includes(term) || namedSymbols.includes(symbol)
  );
  return [
    ...matches.filter(isExact),
    ...matches.filter(market => !isExact(market))
  ];
};
