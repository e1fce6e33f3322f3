import type { testEditor as english } from '../en/testEditor';

export const testEditor: typeof english = {
  entry: {
    dateTime: 'Date et heure',
    now: 'Maintenant',
    futureTime: 'Cette heure est dans le futur. Choisissez une heure passée.',
    tooEarly: 'Cette date est trop ancienne. Vérifiez l’année.',
    pool: 'Piscine ou spa',
    poolHint: 'Choisissez un autre bassin pour y déplacer cette entrée.',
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
