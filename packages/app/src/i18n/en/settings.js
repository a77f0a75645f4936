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
    statuses: { missing: 'Not set up', ok: 'Works', error: 'Check' }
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
  signOut: {
    here: {
      label: 'Sign out',
      title: 'Sign out on this device?',
      message:
        'Bots on the server keep trading. Bots that run on this device make no new decisions.'
    },
    everywhere: {
      label: 'Sign out everywhere',
      title: 'Sign out on every device?',
      message:
        'Bots on the server keep trading. Bots that run on your phone or computer make no new decisions.'
    }
  }
};
