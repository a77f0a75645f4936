export const common = {
  appName: 'Tickwell',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  done: 'Done',
  hasError: '{{label}}, needs attention',
  hide: 'Hide {{label}}',
  loading: 'Loading',
  paste: 'Paste',
  pasteFailed:
    'Tickwell could not read the clipboard. Paste into the field instead.',
  retry: 'Retry',
  showMore: 'Show more',
  save: 'Save',
  show: 'Show {{label}}',
  tabs: { Trade: 'Trade', Leaderboard: 'Leaderboard', Settings: 'Settings' },
  network: {
    waiting: 'Waiting for network. Stops at the exchange stay active.',
    updated: 'Last updated {{age}}',
    offlineTitle: 'No connection',
    offlineMessage: 'This loads by itself once Tickwell is back in reach.'
  },
  computer: { online: '{{name}} · online', offline: '{{name}} · offline' },
  errors: {
    loadTitle: 'This did not load',
    notFoundTitle: 'Nothing here',
    network:
      'The request did not reach Tickwell. Check your connection and try again.',
    timeout:
      'Tickwell did not answer in time. Check the result before you try again.',
    unexpected: 'Something went wrong on our side. Try again in a moment.'
  },
  notFound: {
    message: 'This address leads nowhere in Tickwell.',
    action: 'Go to Tickwell'
  },
  recovery: {
    title: 'This screen hit a problem',
    message: 'Your bots and their stops at the exchange are not affected.',
    action: 'Try again'
  },
  time: {
    justNow: 'just now',
    ago: '{{duration}} ago',
    in: 'in {{duration}}',
    seconds: '{{count}} s',
    minutes: '{{count}} min',
    hours: '{{count}} h',
    days_one: '{{count}} day',
    days_other: '{{count, number}} days',
    today: 'Today {{time}}',
    yesterday: 'Yesterday {{time}}'
  }
};
