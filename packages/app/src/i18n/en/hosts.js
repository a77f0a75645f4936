export const hosts = {
  server: 'Server',
  kinds: { phone: 'Phone', computer: 'Computer', browser: 'Browser' },
  thisDevice: { phone: 'This phone', computer: 'This computer' },
  asBackup: '{{name}} (backup)',
  asCover: 'Server (covering)',
  runningHere: {
    phone_one: '{{count}} bot running on this phone',
    phone_other: '{{count}} bots running on this phone',
    computer_one: '{{count}} bot running on this computer',
    computer_other: '{{count}} bots running on this computer'
  },
  runningElsewhere: '{{count}}\u00a0elsewhere',
  pausedCount: '{{count}}\u00a0paused',
  service: {
    channelName: 'Running bots',
    standingBy: 'Standing by for your computer',
    waitingForNetwork: 'Waiting for network. Bots are paused.'
  },
  selector: {
    open: 'Runs on {{name}}. Change',
    title: 'Where it runs',
    subtitle: 'Stops are held at the exchange, wherever it runs.',
    server: 'Always on. Needs no device.',
    phone: 'Keeps running with the screen off, and after a restart.',
    computer: 'Runs from the tray while Tickwell is open.',
    withThisBackup:
      'With this phone as backup: it takes over if the computer goes offline.',
    withBackup: 'With {{name}} as backup.',
    withBackup_offline:
      'Its backup, {{name}}, is offline and cannot take over.',
    offline: 'Offline since {{time}}. Open Tickwell on it to run bots there.',
    coveredTitle: '{{name}}, then the server',
    covered:
      'Runs on the phone only while Tickwell is open. The server takes over when you leave the app.',
    uncoveredTitle: '{{name}} only',
    uncovered:
      'Runs only while Tickwell is open. It pauses when you leave the app or lock the phone.',
    browserHint:
      'A browser cannot run bots. Sign in to the phone or desktop app to run them there.',
    moved: '{{name}} was moved'
  },
  cover: {
    title: 'What happens when you leave the app?',
    message:
      'This phone can run {{name}} only while Tickwell is open on the screen.',
    server: 'The server takes over',
    pause: 'The bot pauses'
  },
  notificationsOff: {
    title: 'Notifications are off',
    message:
      'Android requires a notification while bots run on this phone. They still run without it, but you will not see that they do, or hear of fills and errors.',
    fix: 'Open notification settings',
    skip: 'Continue without'
  },
  batteryRestricted: {
    title: 'Let bots run with the screen off',
    message:
      'Android cuts Tickwell’s network to save battery, which pauses your bots. Allow it to run in the background. This uses more battery.',
    fix: 'Allow background use',
    skip: 'Continue without'
  },
  silent: {
    message: '{{name}} has not responded since {{time}}.',
    stops: 'Open positions keep their stops.',
    move: 'Move to server'
  },
  signOut: {
    message_one:
      '1 bot runs on this device and cannot run here once you sign out. Its open positions keep their stops.',
    message_other:
      '{{count}} bots run on this device and cannot run here once you sign out. Their open positions keep their stops.',
    backup: 'This phone also stops backing up your computer.',
    move: 'Move to server and sign out',
    stop_one: 'Stop it and sign out',
    stop_other: 'Stop them and sign out',
    leave: 'Just sign out'
  }
};
