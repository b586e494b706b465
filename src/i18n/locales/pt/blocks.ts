import type { Translation } from '../translation';

export const blocks: Translation['blocks'] = {
  reported_one: '{{name}} informou um bloco',
  reported_other: '{{name}} informou {{count}} blocos',
  heightAndDifficulty: 'Altura {{height}}, dificuldade {{difficulty}}.',
  heightOnly: 'Altura {{height}}.',
  difficultyOnly: 'Dificuldade {{difficulty}}.',
  caveat: 'Só a sua pool pode confirmar um bloco e a recompensa dele.',
  height: 'Altura',
  difficulty: 'Dificuldade',
  foundAt: 'Achado',
  acknowledge: 'OK',
  celebration: {
    title_one: 'Bloco encontrado',
    title_other: '{{count}} blocos encontrados',
    reportedBy: 'informado por {{name}}',
    dismiss: 'Toque para fechar',
  },
};
