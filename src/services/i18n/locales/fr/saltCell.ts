import type { saltCell as english } from '../en/saltCell';

export const saltCell: typeof english = {
  model: 'Modèle',
  chooseModel: 'Choisissez votre cellule',
  otherModel: 'Autre\u00a0: saisir sa production',
  ratedOutput: 'Production',
  unitLabel: 'Unité',
  unit: {
    gramsPerHour: 'g/h',
    poundsPerDay: 'lb/j',
    hoursPerDay: 'h/jour',
  },
  pumpHours: 'Filtration',
  outputPct: 'Réglage actuel',
  dailyLoss: 'Chlore consommé par jour',
  typicalLoss:
    'En général de 2 à 4 en été, et moins de 1 en hiver. Limpid apprend le vôtre après quelques analyses.',
  learnedLoss: 'D’après vos analyses, tenir la cible demande {{loss}} par jour.',
  incomplete: 'Remplissez chaque champ pour voir le réglage conseillé.',
  advice: {
    title: 'Réglez l’électrolyseur sur',
    pumpHours: 'avec {{hours}} h de filtration par jour',
    runLonger: 'L’électrolyseur ne suffit pas avec votre durée de filtration. Allongez-la.',
    undersized:
      'Cela ne suffit pas\u00a0: ajoutez {{fc}} de chlore liquide par jour. Cherchez des algues, un manque de stabilisant ou de sel, ou du tartre sur la cellule.',
    note: 'Remesurez dans deux ou trois jours. L’électrolyseur maintient le niveau\u00a0: si le chlore est bas, remontez-le d’abord au chlore liquide.',
  },
  keep: 'Garder tel quel',
  apply: 'Réglé sur {{percent}}',
};
