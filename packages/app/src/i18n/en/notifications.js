export const notifications = {
  title: 'Notifications',
  bell_zero: 'Notifications',
  bell_one: 'Notifications, 1 unread',
  bell_other: 'Notifications, {{count}} unread',
  new: 'New',
  empty: {
    title: 'Nothing to report yet',
    message:
      'Fills, stops, errors and daily summaries from your bots are kept here for 90 days.'
  },
  channels: { push: 'Push', messenger: 'Telegram' },
  settings: {
    title: 'Notification settings',
    events: 'Tell me about',
    switch: '{{event}} by {{channel}}',
    note: 'These switches apply to all your devices and never change how a bot trades. The list in the app keeps every event.'
  },
  events: {
    orderFilled: { title: 'Order filled', hint: 'A position opens or closes' },
    stopHit: { title: 'Stop hit', hint: 'A stop closes a position' },
    liquidation: { title: 'Liquidation', hint: 'Margin runs out' },
    error: { title: 'Error', hint: 'Something needs you' },
    botStopped: { title: 'Bot stopped', hint: 'Other than by pressing Stop' },
    haltedByLimit: {
      title: 'Halted by limit',
      hint: 'Daily loss limit reached'
    },
    hostOffline: { title: 'Device offline', hint: 'One that runs your bots' },
    apiWalletExpiring: {
      title: 'API wallet expiring',
      hint: '14, 3 and 1 days ahead'
    },
    dailySummary: { title: 'Daily summary', hint: 'Just after 00:00 UTC' }
  },
  push: {
    title: 'Push on this device',
    statuses: {
      granted: 'On',
      undetermined: 'Off',
      denied: 'Blocked',
      unsupported: 'Unavailable',
      unregistered: 'Not connected'
    },
    timing: {
      backgroundPhone:
        'Arrives while Tickwell is open, and while this phone runs bots or backs up a computer. At other times it can be 15 minutes late or more.',
      foregroundPhone:
        'Arrives while Tickwell is open. When it is closed, push can be hours late or not come at all.',
      computer: 'Arrives while Tickwell is running, also in the tray.',
      browser: 'Arrives while Tickwell is open in a tab.',
      unsupported:
        'This browser cannot show notifications. The list in the app keeps them.'
    },
    messengerAdvice: 'To always hear at once, use Telegram.',
    turnOn: 'Turn on notifications',
    denied: 'Notifications are blocked in your settings. Your bots still run.',
    allow: 'Allow',
    unregistered:
      'This device could not register for push. Your bots still run.'
  },
  messenger: {
    statuses: {
      unavailable: 'Unavailable',
      unlinked: 'Not linked',
      linked: 'Linked',
      blocked: 'Blocked'
    },
    descriptions: {
      unavailable: 'Telegram is not set up on this Tickwell server.',
      unlinked: 'Get a message at any time, even when Tickwell is closed.',
      linked: 'Messages arrive in your chat, even when Tickwell is closed.',
      blocked:
        'Messages have stopped, because the chat is blocked or gone. Unblock Tickwell in Telegram and send a test, or unlink and link again.'
    },
    link: 'Link Telegram',
    renew: 'Get a new code',
    instruction:
      'Open the chat and press Start, or send this code to @{{botUsername}}.',
    copy: 'Copy the code',
    copied: 'Code copied.',
    openChat: 'Open the chat',
    waiting: 'Waiting for the code. It expires in {{countdown}}.',
    expired: 'The code has expired.',
    sendTest: 'Send a test',
    testSent: 'Test message sent. Check Telegram.',
    unlink: {
      title: 'Unlink Telegram?',
      message: 'Tickwell will send no more messages to this chat.',
      confirmLabel: 'Unlink'
    }
  }
};
