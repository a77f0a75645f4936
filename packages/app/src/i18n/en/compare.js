export const compare = {
  title: 'Compare',
  subtitle: 'Up to {{count}} bots, against holding BTC',
  choose: 'Choose bots',
  change: 'Add or remove bots',
  remove: 'Remove {{name}}',
  startOver: 'Start over',
  empty: {
    title: 'Put bots side by side',
    message:
      'See their ROI on one chart against holding BTC, with their results and the settings that differ.'
  },
  chart: 'ROI of the compared bots and of holding BTC',
  benchmark: 'Holding {{symbol}}',
  benchmarkDetail: 'Bought when the chart starts, without leverage',
  noBenchmark: 'BTC prices are not available right now.',
  noResults: 'No results yet',
  testnet: 'Test funds',
  transfers: '{{amount}} in transfers',
  results: 'Results',
  resultsHint: 'Since each bot’s start',
  differences: 'Settings that differ',
  noDifferences: 'These bots have the same settings.',
  prompts: 'Prompts',
  samePrompt: 'These bots have the same prompt.',
  picker: {
    count: '{{count}} of {{max}} chosen',
    full: '{{max}} of {{max}} chosen. Remove one to add another.',
    own: 'Your bots',
    public: 'Public bots',
    searchHint: 'Search to find more'
  }
};
