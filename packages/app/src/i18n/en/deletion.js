export const deletion = {
  trades: {
    long: 'Long {{size}}',
    short: 'Short {{size}}',
    pending: '{{symbol}} entry order',
    protected: 'Entry {{entryPrice}} · Stop\u00A0{{stopPrice}}',
    unprotected: 'Entry {{entryPrice}} · No confirmed stop',
    unfilled: 'Not filled yet. It will be cancelled.',
    notClosed:
      'Not everything could be closed yet, so nothing was deleted. Tickwell keeps trying to close it.'
  },
  bot: {
    openTrades:
      'Still open at the exchange: {{trades}}. Positions are first closed at the market price.',
    closeAndDelete: 'Close and delete'
  },
  deletedBots: {
    title: 'Recently deleted',
    introduction:
      'The decisions and trades of a deleted bot stay readable here for 30 days, and only to you.',
    dates: 'Deleted {{deletedDate}}\nErased {{purgeTime}}',
    emptyTitle: 'No deleted bots',
    detailTitle: 'Deleted bot',
    notice:
      'Only you can see this history. It will be erased for good on {{date}}.',
    export: 'Export the history',
    gone: 'This bot has been erased'
  },
  account: {
    title: 'Delete account',
    warningTitle: 'This cannot be undone.',
    warning: 'Your funds stay in your exchange account.',
    effects: {
      bots: {
        title: 'Your bots stop',
        subtitle: 'They leave the leaderboard, and their history is erased.'
      },
      keys: {
        title: 'All keys are deleted at once',
        subtitle: 'Your API wallet key and every AI key.'
      },
      sessions: {
        title: 'Every device is signed out',
        subtitle: 'Your e-mail address and Telegram link are erased.'
      }
    },
    openTitle: 'Open at the exchange',
    nothingOpen: 'Your bots have no open positions or orders.',
    options: {
      close: 'Close positions and delete',
      keep: 'Delete and leave them open',
      delete: 'Delete my account'
    },
    leaveHint:
      'In the next step you can close positions at the market price. If you leave them open, they keep their stops, but Tickwell no longer watches them.',
    confirmTitle: 'Delete your account for good?',
    confirmMessage: 'Your bots, keys and history cannot be restored.',
    confirmOpen: 'Still open at the exchange: {{trades}}.',
    doneTitle: 'Your account is deleted',
    doneMessage:
      'Your keys are gone from Tickwell. You can also revoke the API wallet at your exchange, and the AI keys at their providers.',
    remainingTitle: 'Still open at the exchange',
    done: 'Done'
  }
};
