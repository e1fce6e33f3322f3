import type { graphs as english } from '../en/graphs';

export const graphs: typeof english = {
  chooseParameter: 'Choisir un paramètre',
  periodLabel: 'Période',
  period: {
    week: '7\u00a0j',
    month: '30\u00a0j',
    quarter: '90\u00a0j',
    year: '1\u00a0an',
    all: 'Tout',
  },
  statistic: { lowest: 'Minimum', mean: 'Moyenne', highest: 'Maximum', inRange: 'Correct' },
  summary:
    'Courbe\u00a0: {{name}}, {{testCount}} analyses. Minimum {{lowest}}, moyenne {{mean}}, maximum {{highest}}, {{inRange}} dans la cible.',
  legend: { target: 'Cible', related: 'Ajout ({{name}})', other: 'Autre ajout' },
  target: 'Cible de {{range}}',
  previousTest: 'Analyse précédente',
  nextTest: 'Analyse suivante',
  editTest: 'Modifier cette analyse',
  empty: {
    noReadings: 'Aucune mesure sur cette période',
    oneReading: 'Une seule mesure sur cette période',
    message: 'Il faut deux mesures pour tracer une courbe. Analysez l’eau pour voir la tendance.',
    indexMessage:
      'Il faut deux valeurs pour tracer une courbe. Mesurez le pH, l’alcalinité, la dureté calcique et la température pour obtenir cet indice.',
    testNow: 'Analyser l’eau',
    showAll: 'Voir tout l’historique',
  },
  gauge: {
    zone: { low: 'Agressive', ok: 'Équilibrée', high: 'Entartrante' },
    noValue: 'Sans valeur',
  },
  curve: {
    summary: 'Courbe\u00a0: plus l’eau contient de stabilisant, plus il lui faut de chlore libre.',
    fcAxis: 'Chlore libre, ppm',
    cyaAxis: 'Stabilisant, ppm',
    line: { minimum: 'Minimum', target: 'Cible', slam: 'Choc', mustard: 'Moutarde' },
    you: 'Vous',
    levels: {
      withShock:
        'Votre chlore est à {{fc}}. Conseillé avec {{cya}} de stabilisant\u00a0: minimum {{minimum}}, idéal {{ideal}}, choc {{slam}}, algues moutarde {{mustard}}.',
      withoutShock:
        'Votre chlore est à {{fc}}. Conseillé avec {{cya}} de stabilisant\u00a0: minimum {{minimum}}, idéal {{ideal}}. Renouvelez une partie de l’eau avant tout traitement choc.',
    },
    noReading: 'Mesurez le chlore libre et le stabilisant pour situer votre eau.',
  },
};
