export const welcome = {
  headline: 'Your strategy.\nYour model.\n',
  headlineAccent: 'Your limits.',
  introduction:
    'Tickwell runs AI trading bots on your own exchange account. Your funds never leave it.',
  risks: {
    loss: {
      title: 'You can lose all your funds',
      detail: 'Leverage multiplies losses as well as gains.'
    },
    model: {
      title: 'AI can be wrong',
      detail: 'Limits cap a mistake. They do not prevent it.'
    },
    history: {
      title: 'Past results promise nothing',
      detail: 'A top bot today can lose tomorrow.'
    },
    advice: {
      title: 'This is not advice',
      detail: 'Every trade is your own responsibility.'
    }
  },
  accept: 'I understand',
  acceptRequired: 'Confirm that you understand these risks to continue.',
  signIn: 'Sign in with e-mail',
  browse: 'Browse the leaderboard',
  continue: 'Continue'
};
