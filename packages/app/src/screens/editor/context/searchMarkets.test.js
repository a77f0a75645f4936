import { searchMarkets } from './searchMarkets';

const MARKETS = ['BTC', 'SOL', 'kPEPE', 'S'].map(symbol => ({ symbol }));

const searchSymbols = text =>
  searchMarkets(MARKETS, text).map(({ symbol }) => symbol);

test.each([' btc ', '$BTC', 'BTC-PERP', 'BTC/USDT', 'bitco', 'ＢＴＣ'])(
  '%p finds BTC',
  text => {
    expect(searchSymbols(text)).toEqual(['BTC']);
  }
);

test('an exact match comes first', () => {
  expect(searchSymbols('s')).toEqual(['S', 'SOL']);
});
