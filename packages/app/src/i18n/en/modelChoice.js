export const modelChoice = {
  key: {
    label: 'AI key',
    placeholder: 'Choose a key',
    add: 'Add an AI key',
    addAnother: 'Add another key…',
    deleted: 'This bot’s key was deleted. Choose another.',
    untested:
      'This key is not tested yet. A bot starts only on a key that works.',
    testing: 'Testing…',
    emptyTitle: 'No AI key yet',
    emptyMessage:
      'The bot decides with a model on your own key. Your draft stays as it is while you add one.'
  },
  label: 'Model',
  choose: 'Choose a model',
  search: 'Search models or type a name',
  showAll: 'Show all {{formattedCount}} models',
  estimateBasis_one: 'Estimated at 1 decision a day',
  estimateBasis_other: 'Estimated at {{formattedCount}} decisions a day',
  estimateFailed: 'Costs could not be estimated.',
  perDay: 'a day',
  unknownCost: 'Unknown',
  noPrice: 'no price listed',
  latency: 'Answers in about {{seconds}} s',
  notTried: 'Not tried yet',
  unlisted: 'No details available. Check it with a dry run.',
  listFailed: 'The model list did not load.',
  typeInstead: 'You can still type a model’s name above.',
  noMatch:
    'No model matches. To use an unlisted one, type its name as the provider writes it, without spaces.',
  useTyped: 'Use “{{name}}”',
  useTypedHelp: 'Sent to the provider exactly as typed',
  effort: {
    label: 'Reasoning effort',
    help: 'More effort answers more slowly and can cost several times the estimate.',
    default: 'The model’s default',
    none: 'None',
    minimal: 'Minimal',
    low: 'Low',
    medium: 'Medium',
    high: 'High',
    xhigh: 'Very high',
    max: 'Maximum'
  },
  compare: 'Compare models on live data'
};
