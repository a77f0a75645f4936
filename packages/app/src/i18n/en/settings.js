export const settings = {
  title: 'Settings',
  account: { since: 'Member since {{date}}' },
  visitor: {
    title: 'You are not signed in',
    message: 'Sign in to build bots and run them on your own account.',
    signIn: 'Sign in'
  },
  trading: {
    title: 'Trading',
    setup: 'Setup checklist',
    exchange: 'Exchange',
    aiKeys: 'AI keys',
    statuses: { missing: 'Not set up', ok: 'Working', error: 'Check' }
  },
  devices: {
    title: 'Devices and alerts',
    devices: 'Devices',
    notifications: 'Notifications'
  },
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark'
  },
  about: { title: 'About', riskWarning: 'Risk warning', version: 'Version' },
  sessionEnded: 'You were signed out before this finished.',
  otherTab: {
    signedOut: 'You were signed out in another tab.',
    replaced: 'Another tab has signed in. Reload this page to continue.'
  },
  signOut: {
    unsentDrafts: {
      title: 'Discard your unsent edits?',
      message_one:
        'A draft has edits that are only on this device. Signing out deletes them. To keep them, open the draft while you are online.',
      message_other:
        '{{count}} drafts have edits that are only on this device. Signing out deletes them. To keep them, open each draft while you are online.',
      confirmLabel: 'Discard edits'
    },
    here: {
      label: 'Sign out',
      title: 'Sign out on this device?',
      message: 'Bots on the server and on your other devices keep trading.'
    },
    everywhere: {
      label: 'Sign out everywhere',
      title: 'Sign out on every device?',
      message:
        'Bots on the server keep trading. Bots that run on your phone or computer make no new decisions.'
    }
  }
};
