import type { targets as english } from '../en/targets';

export const targets: typeof english = {
  tracked: 'Suivis',
  untracked: 'Non suivis',
  idealValue: 'Idéal\u00a0: {{value}}',
  source: {
    cya: 'Selon le stabilisant, {{cya}}',
    user: 'Votre propre plage',
    cleanup: 'Pendant le rattrapage',
  },
  resetAll: 'Tout réinitialiser',
  resetAllDone: 'Cibles réinitialisées',
  reset: 'Réinitialiser',
  resetDone: 'Cible réinitialisée',
  enabled: 'Suivre ce paramètre',
  enabledHint: 'Figure dans les analyses, l’onglet Eau et les conseils',
  bound: {
    min: 'Minimum',
    ideal: 'Idéal',
    max: 'Maximum',
  },
  recommended: 'Conseillé\u00a0: {{value}}',
  maxBelowMin: 'Ne doit pas être inférieur au minimum.',
  idealOutsideRange: 'Doit être entre le minimum et le maximum.',
  notice: {
    followsCya:
      'Cette plage suit votre stabilisant, actuellement à {{cya}}. Si vous saisissez la vôtre, elle ne le suivra plus.',
    awaitsCya:
      'Cette plage suivra votre stabilisant dès qu’il sera mesuré, sauf si vous saisissez la vôtre.',
    ignoresCya:
      'Votre plage ne suit pas le stabilisant. Réinitialisez-la pour qu’elle le suive à nouveau.',
    cleanup: 'Le rattrapage utilise sa propre plage. Celle-ci s’appliquera de nouveau ensuite.',
  },
  unlikely: {
    title: 'Vérifiez cette cible',
    message: '{{value}} est très inhabituel pour {{name}}, et les doses viseront cette valeur.',
    change: 'Corriger',
  },
  fillWater: {
    title: 'Eau d’appoint',
    hint: 'Celle de votre robinet ou de votre puits',
    introduction:
      'Analysez l’eau qui sert au remplissage pour que Limpid sache combien en renouveler. Laissez vide ce que vous ignorez.',
    assumed: 'Si vide\u00a0: {{value}}',
    estimated: 'Si vide\u00a0: estimé',
  },
};
