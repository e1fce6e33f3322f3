import type { cleanup as english } from '../en/cleanup';

export const cleanup: typeof english = {
  summary: 'Rattrapage d’eau verte, jour {{day}}',
  step: {
    test: 'Analysez {{names}}',
    dilutedTest: 'Refaites l’analyse en diluant',
    morningTest: 'Faites l’analyse du matin',
    replaceWater: 'Renouvelez {{percent}} de l’eau',
    wait: 'Attendez jusqu’à {{time}}',
    holdLevel: 'Le chlore est au niveau choc',
    waitOvernight: 'N’ajoutez rien jusqu’au matin',
    finish: 'Les algues sont éliminées',
  },
};
