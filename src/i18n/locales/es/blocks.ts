import type { Translation } from '../translation';

export const blocks: Translation['blocks'] = {
  reported_one: '{{name}} informa de un bloque',
  reported_other: '{{name}} informa de {{count}} bloques',
  heightAndDifficulty: 'Altura {{height}}, dificultad {{difficulty}}.',
  heightOnly: 'Altura {{height}}.',
  difficultyOnly: 'Dificultad {{difficulty}}.',
  caveat: 'Solo tu pool puede confirmar un bloque y su recompensa.',
  height: 'Altura',
  difficulty: 'Dificultad',
  foundAt: 'Hallado',
  acknowledge: 'OK',
  celebration: {
    title_one: 'Bloque encontrado',
    title_other: '{{count}} bloques encontrados',
    reportedBy: 'según {{name}}',
    dismiss: 'Toca para cerrar',
  },
};
