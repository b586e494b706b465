export const blocks = {
  reported_one: '{{name}} reported a block',
  reported_other: '{{name}} reported {{count}} blocks',
  heightAndDifficulty: 'Height {{height}}, difficulty {{difficulty}}.',
  heightOnly: 'Height {{height}}.',
  difficultyOnly: 'Difficulty {{difficulty}}.',
  caveat: 'Only your pool can confirm a block and its reward.',
  height: 'Height',
  difficulty: 'Difficulty',
  foundAt: 'Found',
  acknowledge: 'Got it',
  celebration: {
    title_one: 'Block found',
    title_other: '{{count}} blocks found',
    reportedBy: 'reported by {{name}}',
    dismiss: 'Tap anywhere to close',
  },
} as const;
