import type { testEditor as english } from '../en/testEditor';

export const testEditor: typeof english = {
  editTitle: 'Modifier l’analyse',
  delete: 'Supprimer cette analyse',
  empty: 'Saisissez au moins une mesure.',
  lastReading: '{{value}} {{age}}',
  target: 'Cible de {{range}}',
  addReading: 'Ajouter une mesure',
  addReadingHint: 'Pour qu’une mesure figure dans chaque analyse, activez-la dans Cibles.',
  stripHardness: 'Les bandelettes donnent le TH total. La dureté calcique est souvent plus basse.',
  methodLabel: 'Méthode d’analyse',
  method: {
    number: 'Valeur',
    strip: 'Bandelette',
    drops: 'Gouttes',
  },
  keys: {
    next: 'Suivant',
    erase: 'Effacer',
    negative: 'négatif',
  },
  offScale: {
    above: 'ou plus',
    below: 'ou moins',
    hint: 'Pour une mesure en bout d’échelle de votre trousse.',
  },
  drops: {
    unit: 'gouttes',
    result_one: '{{count}} goutte dans {{sample}} = {{value}}',
    result_other: '{{count}} gouttes dans {{sample}} = {{value}}',
    unlikely:
      'Ce résultat est inhabituel. Vérifiez le nombre de gouttes et le volume de l’échantillon.',
    changeSample: 'Changer le volume de l’échantillon, actuellement {{sample}}',
    invalid: 'Saisissez un nombre entier de gouttes, {{max}} au plus.',
  },
  draft: {
    recent: 'Voici l’analyse que vous n’aviez pas enregistrée.',
    dated: 'Cette analyse n’était pas enregistrée. Elle sera notée comme faite {{time}}.',
    startOver: 'Recommencer',
  },
  unlikelyReading: {
    title: '{{name}} {{value}}\u00a0?',
    change: 'Corriger',
  },
  entry: {
    dateTime: 'Date et heure',
    now: 'Maintenant',
    futureTime: 'Cette heure est dans le futur. Choisissez une heure passée.',
    tooEarly: 'Cette date est trop ancienne. Vérifiez l’année.',
    pool: 'Piscine ou spa',
    poolHint: 'Choisissez un autre bassin pour y déplacer cette entrée.',
    logged: {
      tests: 'Analyse notée',
      additions: 'Ajout noté',
      maintenanceEvents: 'Entretien noté',
    },
    moved: 'Entrée déplacée vers {{name}}',
    deleted: {
      tests: 'Analyse supprimée',
      additions: 'Ajout supprimé',
      maintenanceEvents: 'Entretien supprimé',
    },
  },
  issue: {
    tooLow: 'Cette valeur est anormalement basse.',
    tooHigh: 'Cette valeur est anormalement élevée.',
    wrongUnit: 'Cela ressemble à une mesure en {{unit}}.',
    decimalShift: 'Cela ressemble à une erreur de virgule ou de zéro.',
    totalAsCombined: 'Cela ressemble au chlore total.',
    combinedAsTotal: 'Cela ressemble au chlore combiné.',
    belowFreeChlorine:
      'Le chlore total ne peut pas être inférieur au chlore libre. Vérifiez l’analyse.',
    belowSalt: 'Les solides dissous comprennent le sel et ne peuvent pas lui être inférieurs.',
    boricAcid: 'Cela ressemble à de l’acide borique. Les borates se comptent en bore.',
    conductivity: 'Il s’agit peut-être de la conductivité en µS/cm. Réglez l’appareil sur ppm.',
    suggestion: 'Vouliez-vous dire {{value}}\u00a0?',
  },
};
