export const signIn = {
  title: 'Sign in',
  email: {
    heading: 'What is your e-mail?',
    message:
      'We send you a link that signs you in. There is no password, and your first sign-in creates your account.',
    label: 'E-mail',
    placeholder: 'name@example.com',
    invalid: 'Enter an e-mail address, such as name@example.com',
    submit: 'Send sign-in link',
    hasCode: 'I already have a link or code'
  },
  inbox: {
    heading: 'Check your inbox',
    message:
      'We sent a link to {{email}}. It works once and expires in 15 minutes.',
    resend: 'Resend link',
    resendIn: 'Resend in {{seconds}} s',
    resent: 'We sent a new link.',
    changeEmail: 'Use another address'
  },
  code: {
    heading: 'Paste your link',
    message:
      'Copy the link from the e-mail, or the code from the page that it opens.',
    label: 'Link or code',
    help: 'Reading the e-mail on another device? Paste its link or code here.',
    required: 'Paste the link or the code from the e-mail.',
    submit: 'Sign in'
  },
  link: {
    heading: 'Finish signing in',
    message: 'Continue only if you asked for this link yourself.',
    replacesSession:
      'You are already signed in here. Continuing switches to the account that this link was sent to.',
    submit: 'Continue to Tickwell',
    requestNew: 'Request a new link'
  }
};
