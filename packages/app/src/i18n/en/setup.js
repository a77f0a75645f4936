export const setup = {
  title: 'Set up Tickwell',
  introduction:
    'A bot needs your exchange account and an AI key before it can start.',
  step: 'Step {{step}} of 3',
  progress: '{{doneCount}} of {{stepCount}}',
  progressTitle: 'Finish setting up',
  completeTitle: 'You are all set',
  custody:
    'Your funds stay in your exchange account. Tickwell can trade with them, but never withdraw or transfer them.',
  finish: 'Go to Trade',
  later: 'Later',
  skip: 'Not now',
  statuses: { missing: 'To do', ok: 'Done', error: 'Fix' },
  risk: {
    message: 'Bots can start once you accept the risk warning.',
    action: 'Read it'
  },
  exchange: {
    title: 'Exchange',
    missing: 'Connect it with a trade-only API wallet.',
    ok: '{{equity}} in equity.',
    error: 'The connection is not verified.',
    actions: {
      missing: 'Connect your exchange',
      error: 'Fix the connection'
    }
  },
  aiKey: {
    title: 'AI key',
    missing: 'Add a key from your AI provider.',
    ok_one: '1 key works.',
    ok_other: '{{count}} keys work.',
    error: 'No key has passed its test yet.',
    actions: { missing: 'Add an AI key', error: 'Fix your AI key' }
  },
  notifications: {
    title: 'Notifications',
    granted: 'Allowed on this device.',
    undetermined: 'Hear about fills, stops and errors.',
    denied: 'Blocked. Allow them in your settings.',
    unsupported: 'This browser has none. Bots run without them.',
    browserHint:
      'Allow notifications for this site in your browser’s settings.',
    channelName: 'Bot activity',
    actions: { missing: 'Turn on notifications', error: 'Allow notifications' }
  }
};
