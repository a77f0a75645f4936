export const TABS = [
  { name: 'Trade', icon: 'activity' },
  { name: 'Leaderboard', icon: 'award' },
  { name: 'Settings', icon: 'settings' }
];

export const isTab = name => TABS.some(tab => tab.name === name);
