import type { calculator as english } from '../en/calculator';

export const calculator: typeof english = {
  title: 'Calculateur',
  modeLabel: 'Type de calcul',
  mode: {
    dose: 'Dose',
    whatIf: 'Simuler',
    indices: 'LSI et CSI',
  },
  chooseAdjustment: 'Que voulez-vous corriger\u00a0?',
  changeAdjustment: '{{label}}, changer de calcul',
  direction: {
    up: 'Monter',
    down: 'Baisser',
  },
  now: 'Actuel',
  target: 'Cible',
  chlorineLevels: 'Niveau de chlore',
  level: {
    maintenance: 'Entretien',
    ideal: 'Idéal',
    slam: 'Choc',
    mustard: 'Moutarde',
  },
  source: {
    tested: 'Mesuré {{age}}',
    expected: 'Attendu, non mesuré',
    untested: 'Non mesuré',
    typed: 'Saisi, non enregistré',
  },
  water: 'L’eau',
  restOfWater: 'Le reste de l’eau',
  beforeAndAfter: 'Avant et après',
  assumed: 'Valeurs supposées, faute de mesure\u00a0: {{list}}.',
  assumption: '{{name}} à {{value}}',
  indexMeaning:
    'Un indice bas attaque l’enduit et les joints, un indice élevé dépose du tartre. Le CSI compte aussi le sel et les borates.',
  firstPart: 'Premier ajout sur {{partCount}} environ, {{whole}} en tout.',
  split: {
    cap: 'C’est trop pour un seul ajout. Calculez chaque ajout d’après une nouvelle analyse.',
    ph: 'Davantage d’un coup pousserait le pH au-delà de {{limit}}. Calculez chaque ajout d’après une nouvelle analyse.',
    partialDose:
      'Un excès se corrige mal\u00a0: n’ajoutez le reste que si une nouvelle analyse le demande.',
  },
  thenAerate:
    'Aérez ensuite, buses vers le haut ou jets en marche, jusqu’à un pH proche de {{ph}}. L’acide baisse l’alcalinité, l’air ne remonte que le pH. Cela peut prendre des jours.',
  thenAcid: 'Puis, {{wait}} plus tard, ramenez le pH à {{ph}}',
  logAcid:
    'Notez aussi l’acide, pour qu’il ne soit pas proposé de nouveau. Tant que le pH est haut, c’est la prochaine étape de votre plan.',
  acidInAll: 'Environ {{amount}} pour l’ensemble des ajouts.',
  retest: 'Refaites une analyse après {{retest}}.',
  waitAndRetest:
    'Refaites une analyse après {{retest}}. Avant toute baignade, attendez au moins {{wait}} et vérifiez que le désinfectant et le pH sont dans la cible.',
  alreadyTreated: 'Déjà traité',
  mixing: {
    title: 'À ajouter {{time}} au plus tôt',
    message: 'Mélange en cours\u00a0: {{name}}. Ensemble, ils peuvent troubler l’eau ou réagir.',
    toxicMessage: 'Mélange en cours\u00a0: {{name}}. Ensemble, ils dégagent un gaz toxique.',
  },
  caution: {
    staleReading: 'Cette mesure est ancienne. Refaites une analyse avant tout ajout.',
    inconclusiveReading:
      'La vraie valeur est hors échelle\u00a0: cette dose peut être trop forte. Refaites d’abord l’analyse avec une échelle plus étendue.',
    offScaleReading:
      'La mesure était en bout d’échelle\u00a0: cela peut ne pas suffire. Refaites une analyse ensuite.',
    waitForSun:
      'Essayez d’abord le soleil. Cessez de doser et ôtez la couverture\u00a0: le taux baisse seul en quelques jours.',
    waitForDecay:
      'Essayez d’abord d’attendre. Cessez de doser et ouvrez la couverture\u00a0: le taux baisse seul.',
    cleanupRunning: 'Un rattrapage d’eau verte est en cours\u00a0: il lui faut un chlore élevé.',
    replaceWaterBeforeShock:
      'Avec autant de stabilisant, renouvelez une partie de l’eau avant un choc.',
  },
  noDose: {
    awaitingRetest: 'Analysez avant d’en rajouter',
    invalidInput: 'Vérifiez les valeurs',
    missingTarget: 'Saisissez une cible',
    missingReading: 'Saisissez une mesure',
    atTarget: 'Rien à ajouter',
    pastTarget: 'Rien à ajouter',
    invalidPhTest: 'Cette mesure de pH n’est pas fiable',
    noProduct: 'Aucun produit pour cela',
    unsuitableForSpa: 'Pas pour un spa',
    unconfirmedLabelRate: 'Vérifiez d’abord votre flacon',
    unreachable: 'Hors de portée',
    fillWaterTooHigh: 'Hors de portée',
    blockedByPh: 'Corrigez d’abord le pH',
  },
  reason: {
    invalidInput: 'Corrigez le champ signalé.',
    missingTarget: 'La quantité s’affiche pendant la saisie.',
    missingReading: 'Il faut mesurer {{name}} pour ce calcul.',
    atTarget: 'L’eau est déjà à la cible.',
    pastTarget: {
      up: 'La valeur dépasse déjà la cible.',
      down: 'La valeur est déjà sous la cible.',
    },
    invalidPhTest:
      'Quand {{name}} dépasse {{limit}}, l’analyse surestime le pH. Laissez ce taux baisser, puis remesurez les deux.',
    noProduct: 'Tous les produits adaptés sont masqués. Réaffichez-en un dans Plus, Produits.',
    unsuitableForSpa: 'Trop acide pour un spa.',
    unconfirmedLabelRate:
      'Les anti-phosphates varient beaucoup\u00a0: la dose vient de votre étiquette.',
    unreachable:
      'Ce produit ne peut pas amener l’eau à cette cible. Essayez une cible plus proche ou un autre produit.',
    fillWaterTooHigh:
      'Avec une eau d’appoint à {{value}}, on ne peut pas descendre aussi bas. Choisissez une cible plus haute.',
    blockedByPh: {
      up: 'Ce produit ferait passer le pH sous {{limit}}.',
      down: 'Ce produit ferait passer le pH au-dessus de {{limit}}.',
    },
  },
  confirmRate: 'Confirmer le dosage de l’étiquette',
  replacement: {
    label: {
      pool: 'Videz ce volume, puis remplissez',
      spa: 'Vidangez et remplissez le spa',
    },
    spaShare: 'Renouveler {{total}} suffirait, mais mieux vaut vidanger un spa en entier.',
    rounds:
      'Faites-le {{roundCount}} fois, en brassant et en analysant à chaque fois. Cela équivaut à {{total}} d’un coup, ce qui pourrait abîmer le bassin.',
    safety: {
      pool: 'Coupez la pompe et le chauffage. Ne videz jamais quand le terrain est humide.',
      spa: 'Coupez le courant jusqu’à ce que le spa soit de nouveau plein.',
    },
    fillValue: 'Calculé pour une eau d’appoint à {{value}}.',
  },
  whatIf: {
    prompt: 'Saisissez une quantité pour voir son effet sur l’eau.',
    overCap: 'C’est trop pour un seul ajout.',
    phUnsafe:
      'Cette quantité ferait trop varier le pH. Ajoutez-en moins, puis refaites une analyse.',
  },
  remember: 'Toujours utiliser celui-ci',
  remembered: 'Enregistré dans Produits',
  fillWater: 'Votre eau d’appoint',
  guide: 'En savoir plus sur {{name}}',
  safetyGuide: 'Manipuler les produits en sécurité',
  logAddition: 'Noter cet ajout',
  logReplacement: 'Noter ce changement d’eau',
};
