/** The pictures in docs/images/, by file name. Each is one row of stories. */
const DOCS_IMAGES = {
  'phone-light.png': {
    width: 390,
    theme: 'light',
    storyIds: [
      'trade--default',
      'bot-detail--running',
      'decision-detail--trimmed',
      'dry-run--three-models'
    ]
  },
  'phone-dark.png': {
    width: 390,
    theme: 'dark',
    storyIds: [
      'editor--prompt',
      'risk-tab--saved',
      'leaderboard--bots',
      'public-profile--running'
    ]
  },
  'wide.png': {
    width: 1440,
    theme: 'light',
    storyIds: ['trade--on-computer']
  }
};

module.exports = { DOCS_IMAGES };
