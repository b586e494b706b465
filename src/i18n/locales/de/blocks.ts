import type { Translation } from '../translation';

export const blocks: Translation['blocks'] = {
  reported_one: '{{name}} meldet einen Block',
  reported_other: '{{name}} meldet {{count}} Blöcke',
  heightAndDifficulty: 'Höhe {{height}}, Difficulty {{difficulty}}.',
  heightOnly: 'Höhe {{height}}.',
  difficultyOnly: 'Difficulty {{difficulty}}.',
  caveat: 'Nur dein Pool kann einen Block und seine Belohnung bestätigen.',
  height: 'Höhe',
  difficulty: 'Difficulty',
  foundAt: 'Gefunden',
  acknowledge: 'OK',
  celebration: {
    title_one: 'Block gefunden',
    title_other: '{{count}} Blöcke gefunden',
    reportedBy: 'gemeldet von {{name}}',
    dismiss: 'Zum Schließen tippen',
  },
};
