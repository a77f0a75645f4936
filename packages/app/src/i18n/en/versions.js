export const versions = {
  title: 'Versions',
  intro: 'Every Save is a version, with its own results.',
  version: 'Version {{version}}',
  current: 'Current',
  first: 'First version',
  decisionCount_one: '{{value}} decision',
  decisionCount_other: '{{value}} decisions',
  tradeCount_one: '{{value}} trade',
  tradeCount_other: '{{value}} trades',
  pnl: 'PnL',
  trades: 'Trades',
  decisions: 'Decisions',
  modelCost: 'Model cost',
  baseline: 'Show changes against',
  againstVersion: 'Against version {{version}}',
  againstDraft: 'Against your draft',
  changedSettings: 'Changed settings',
  wordCounts: 'Words: {{added}} added, {{removed}} removed',
  sameWording: 'Same wording',
  spoken: {
    same: '{{text}}',
    added: '(added: {{text}})',
    removed: '(removed: {{text}})',
    setting: '{{label}}: from {{from}} to {{to}}'
  },
  compare: 'Compare',
  compareLabel: 'Compare with draft in a dry run',
  restore: 'Restore',
  restoreTitle: 'Restore version {{version}}?',
  restoreMessage:
    'It goes into your draft. The bot changes only when you save.',
  restoreOverEdits:
    'It replaces the unsaved edits in your draft. The bot changes only when you save.',
  restoreAll: 'Restore prompt and settings',
  restorePrompt: 'Restore the prompt only',
  restored: 'Version {{version}} is in your draft. Save to use it.'
};
