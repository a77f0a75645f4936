export const exchange = {
  title: 'Exchange connection',
  connectTitle: 'Connect your exchange',
  replaceTitle: 'Replace API wallet',
  exchangeName: 'Hyperliquid',
  warningTitle: 'Never paste your main wallet key or recovery phrase.',
  warning: 'Use an API wallet: it can trade, but cannot withdraw or transfer.',
  replaceNote:
    'Your current wallet stays connected until the new one is verified. On the same account, your bots keep running.',
  address: 'Account address',
  addressHint: 'Public',
  addressEnding: 'Ends in {{ending}}',
  privateKey: 'API wallet private key',
  privateKeyHint: 'Stored encrypted',
  verify: 'Verify',
  verifyAgain: 'Verify again',
  continueSetup: 'Continue setup',
  verifying: 'Verifying…',
  connectedToast: 'Exchange connected',
  verifiedToast: 'All three checks passed',
  notSaved: 'This key was not saved.',
  notReplaced: 'This key was not saved. Your current wallet is unchanged.',
  errors: {
    recoveryPhrase:
      'This looks like a recovery phrase. Never share it. Only an API wallet key is accepted.',
    addressMissing: 'Enter your account address.',
    addressIsKey:
      'This looks like a private key. Enter your public address here.',
    addressInvalid:
      'An account address is 0x followed by 40 letters and digits.',
    keyMissing: 'Enter the API wallet’s key.',
    keyIsAddress:
      'This is an address. Enter the API wallet’s private key here.',
    keyInvalid: 'An API wallet key is 0x followed by 64 letters and digits.'
  },
  checks: {
    title: 'Checks',
    verified: 'Verified {{age}}',
    passed: 'Passed',
    failed: 'Failed',
    pending: 'Not checked yet',
    expired: {
      title: 'API wallet expired',
      detail: 'Create a new one on the API page of your exchange.'
    },
    accountMode: {
      title: 'Manual account mode',
      detail: 'Not unified or portfolio margin.'
    },
    collateral: {
      title: 'Collateral in perps',
      detail: 'USDC in your perps balance, not in spot.'
    },
    authorization: {
      title: 'API wallet authorized',
      detail: 'Approved to trade for this account.'
    }
  },
  guide: {
    link: 'How do I create an API wallet?',
    title: 'Create an API wallet',
    subtitle: 'A separate key that can only trade',
    open: 'Open the API page',
    steps: {
      open: {
        title: 'Open the API page',
        detail:
          'On Hyperliquid, connect the wallet you trade with and choose More, then API.'
      },
      generate: {
        title: 'Name it and choose Generate',
        detail:
          'Use a name such as Tickwell, and use this wallet for nothing else.'
      },
      copy: {
        title: 'Copy its private key',
        detail:
          'Choose Authorize API Wallet to see the key. It is shown only once.'
      },
      authorize: {
        title: 'Authorize it',
        detail:
          'Choose the longest validity, 180 days, and confirm in your wallet.'
      },
      paste: {
        title: 'Paste it here',
        detail:
          'Enter it with the address of your main account, not the API wallet’s.'
      }
    }
  },
  status: {
    ok: 'Connected',
    error: 'Needs attention',
    unverified: 'Not verified'
  },
  equity: 'Equity when last verified',
  account: 'Account',
  apiWallet: 'API wallet',
  expires: 'Wallet valid until',
  noExpiry: 'No end date',
  fees: 'Taker / maker fee',
  expiry: {
    soonTitle: 'Your API wallet expires {{time}}.',
    soon: 'Replace it before then, or your bots cannot trade or close positions.',
    pastTitle: 'Your API wallet has expired.',
    past: 'Bots cannot trade or close positions until you replace it. Stops at the exchange stay active.'
  },
  replace: 'Replace API wallet',
  switchAccount: {
    title: 'Switch to another account?',
    message:
      'Running bots stop, and every bot starts new results on the other account. Earlier results stay readable.',
    confirm: 'Switch account'
  },
  disconnect: {
    action: 'Disconnect',
    title: 'Disconnect your exchange?',
    stopsBots_one: '{{names}} stops.',
    stopsBots_other: '{{count}} bots stop: {{names}}.',
    message:
      'The API wallet key is deleted and unfilled entries are cancelled. Open positions stay open with their stops, and you can then close them only at the exchange.',
    done: 'Exchange disconnected',
    remainingTitle: 'Still open at the exchange:'
  }
};
