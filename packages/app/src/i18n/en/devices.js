export const devices = {
  title: 'Devices',
  emptyTitle: 'No devices yet',
  emptyMessage:
    'Sign in to Tickwell on your phone or computer and it appears here, ready to run bots.',
  online: 'Online',
  offline: 'Offline',
  lastHeartbeat: 'Last heartbeat {{age}}',
  noBots: 'No bots running here',
  foregroundOnly: 'Runs bots only while Tickwell is open',
  server: 'Always on',
  backup: {
    toggle: 'This phone backs up {{name}}',
    hint: 'It takes over if the computer goes offline, and hands back when it returns.',
    replaces: 'Replaces {{name}} as its backup.',
    other: 'Backed up by {{name}}',
    offline:
      'It is offline, and cannot take over until Tickwell is open and signed in on it.',
    unavailable:
      'This phone cannot be a backup, because it runs bots only while Tickwell is open.'
  },
  menu: 'Options for {{name}}',
  rename: {
    label: 'Rename',
    title: 'Rename device',
    field: 'Name',
    invalid: 'Name must be 1 to {{max}} characters',
    save: 'Save'
  },
  remove: {
    label: 'Remove',
    title: 'Remove {{name}}?',
    message_zero: 'It is signed out. Sign in on it to add it again.',
    message_one:
      'It is signed out, and the bot that it runs needs another place. Open positions keep their stops.',
    message_other:
      'It is signed out, and the {{count}} bots that it runs need another place. Open positions keep their stops.',
    move: 'Move to server and remove',
    stop_one: 'Stop the bot and remove',
    stop_other: 'Stop the bots and remove',
    done: '{{name}} was removed'
  }
};
