import type { Translation } from '../translation';

export const blocks: Translation['blocks'] = {
  reported_one: '{{name}} signale un bloc',
  reported_other: '{{name}} signale {{count}} blocs',
  heightAndDifficulty: 'Hauteur {{height}}, difficulté {{difficulty}}.',
  heightOnly: 'Hauteur {{height}}.',
  difficultyOnly: 'Difficulté {{difficulty}}.',
  caveat: 'Seul votre pool peut confirmer un bloc et sa récompense.',
  height: 'Hauteur',
  difficulty: 'Difficulté',
  foundAt: 'Trouvé',
  acknowledge: 'OK',
  celebration: {
    title_one: 'Bloc trouvé',
    title_other: '{{count}} blocs trouvés',
    reportedBy: 'signalé par {{name}}',
    dismiss: 'Touchez pour fermer',
  },
};
