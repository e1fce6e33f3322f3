import type { dashboard as english } from '../en/dashboard';

export const dashboard: typeof english = {
  verdict: {
    noTests: 'Pas encore d’analyse',
    inRange: 'L’eau est dans la cible',
    cleanup: 'Rattrapage en cours',
    wait: 'Attendez, puis remesurez',
    waitForParameters: 'Attendez, puis remesurez {{names}}',
    retest: {
      refilled: 'Eau neuve, à analyser',
      oldTest: 'Analyse à refaire',
      unconfirmed: 'Mesurez {{names}}',
      afterDose: 'Remesurez {{names}}',
    },
    moreProblems_one: 'et {{count}} autre écart',
    moreProblems_other: 'et {{count}} autres écarts',
    low: {
      fc: 'chlore bas',
      bromine: 'brome bas',
      ph: 'pH bas',
      ta: 'alcalinité basse',
      ch: 'dureté basse',
      cya: 'stabilisant bas',
      salt: 'manque de sel',
      temperature: 'eau froide',
      cc: 'chlore combiné bas',
      tc: 'chlore total bas',
      borate: 'borates bas',
      phosphate: 'phosphates bas',
      copper: 'cuivre bas',
      tds: 'TDS bas',
      orp: 'redox bas',
      nitrate: 'nitrates bas',
      turbidity: 'turbidité basse',
      csi: 'eau agressive',
      lsi: 'eau agressive',
    },
    high: {
      fc: 'chlore élevé',
      bromine: 'brome élevé',
      ph: 'pH élevé',
      ta: 'alcalinité élevée',
      ch: 'dureté élevée',
      cya: 'stabilisant élevé',
      salt: 'trop de sel',
      temperature: 'eau trop chaude',
      cc: 'chlore combiné élevé',
      tc: 'chlore total élevé',
      borate: 'borates élevés',
      phosphate: 'phosphates élevés',
      copper: 'cuivre élevé',
      tds: 'TDS élevé',
      orp: 'redox élevé',
      nitrate: 'nitrates élevés',
      turbidity: 'eau trouble',
      csi: 'eau entartrante',
      lsi: 'eau entartrante',
    },
  },
  guidance: {
    raise: 'Montez {{name}} à {{target}}.',
    lower: 'Baissez {{name}} à {{target}}.',
    replaceWater: 'Renouvelez une partie de l’eau pour baisser {{name}}.',
    fillWaterTooHigh:
      'Renouveler l’eau ne servira à rien\u00a0: votre eau d’appoint en contient trop, elle aussi.',
    waitForSun: 'N’en ajoutez plus. Le soleil fera baisser {{name}}.',
    waitForDecay: 'N’en ajoutez plus et laissez l’eau découverte jusqu’à ce que {{name}} baisse.',
    shock:
      'Des algues ou des impuretés consomment le chlore. Lancez un rattrapage (traitement choc).',
    replaceWaterBeforeShock:
      'Trop de stabilisant pour un traitement choc. Renouvelez d’abord une partie de l’eau.',
    coolWater: 'Baissez le chauffage ou retirez la couverture.',
    filterWater: 'Nettoyez le filtre et filtrez jusqu’à ce que l’eau soit claire.',
    adjustIonizer: 'Réglez l’ioniseur pour amener le cuivre à {{target}}.',
    rebalance:
      'Ajustez le pH, l’alcalinité ou la dureté dans leurs plages pour le rapprocher de {{target}}.',
    testMissing: 'Mesurez {{name}} pour obtenir un conseil.',
    retestStale: 'Cette mesure est ancienne. Remesurez {{name}}.',
    retestAfterDose: 'Ajout\u00a0: {{addedAt}}. Prochaine mesure\u00a0: {{retestAt}} au plus tôt.',
    retestAfterDoseDue: 'Ajout\u00a0: {{addedAt}}. Remesurez avant d’en rajouter.',
    retestAfterSideEffect:
      'Votre dernier ajout devrait avoir corrigé cet écart. Remesurez pour le confirmer.',
    retestOffScale:
      'La valeur est peut-être dans la cible, mais votre trousse ne lit pas assez loin. Utilisez une échelle plus étendue.',
    checkTest:
      'Vérifiez l’analyse\u00a0: le chlore total ne peut pas être inférieur au chlore libre.',
    phUnreliable:
      'Avec autant de désinfectant, la mesure du pH est faussée. Refaites-la quand il aura baissé.',
    cleanupRunning: 'C’est normal pendant le rattrapage.',
    followsChlorine: 'Dépend du chlore libre et du chlore combiné.',
    followsBalance: 'Il évoluera quand les autres mesures seront corrigées ou refaites.',
    followsCsi: 'Fiez-vous au CSI, qui tient aussi compte du sel et des borates.',
    harmlessLowIndex: 'Rien à ajouter\u00a0: un indice bas n’abîme que les enduits et les joints.',
    noTreatment: 'Aucun produit à ajouter.',
    retestAfterAeration:
      'Début de l’aération\u00a0: {{addedAt}}. Prochaine mesure\u00a0: {{retestAt}} au plus tôt.',
    retestAfterAerationDue: 'Début de l’aération\u00a0: {{addedAt}}. Vous pouvez remesurer.',
    retestAfterReplacement:
      'Eau renouvelée\u00a0: {{addedAt}}. Prochaine mesure\u00a0: {{retestAt}} au plus tôt.',
    retestAfterReplacementDue: 'Eau renouvelée\u00a0: {{addedAt}}. Vous pouvez remesurer.',
  },
  noIndex: {
    missingInput: 'Mesurez {{names}} pour obtenir cet indice.',
    noCalcium:
      'Pas d’indice, car l’eau ne contient pas de calcium. Une telle eau attaque les enduits et les joints.',
    noCarbonateAlkalinity:
      'Pas d’indice, car il ne reste aucune alcalinité une fois le stabilisant et les borates déduits. Montez l’alcalinité.',
  },
  testedAt: 'Analyse faite {{time}}',
  firstTestHint: 'Analysez l’eau pour savoir quoi ajouter.',
  action: {
    plan: 'Voir le plan',
    test: 'Analyser l’eau',
    retest: 'Refaire l’analyse',
    calculator: 'Calcul',
    addition: 'Ajout',
    maintenance: 'Entretien',
    planSteps_one: 'Voir le plan · {{count}}\u00a0étape',
    planSteps_other: 'Voir le plan · {{count}}\u00a0étapes',
    cleanup: 'Continuer le rattrapage',
  },
  swim: {
    level: {
      doNotSwim: 'Ne vous baignez pas',
      caution: 'Prudence',
    },
    limit: {
      measured: {
        low: '{{name}} sous {{limit}}.',
        high: '{{name}} au-dessus de {{limit}}.',
      },
      expected: {
        low: '{{name}}\u00a0: sans doute sous {{limit}} après vos ajouts.',
        high: '{{name}}\u00a0: sans doute au-dessus de {{limit}} après vos ajouts.',
      },
      stale: {
        low: '{{name}}\u00a0: sous {{limit}} à la dernière mesure.',
        high: '{{name}}\u00a0: au-dessus de {{limit}} à la dernière mesure.',
      },
    },
    lowChlorineForCya: 'Il y a trop peu de chlore pour autant de stabilisant.',
    cleanup: 'Le rattrapage n’est pas terminé.',
    doseMixing: 'La dernière dose doit encore se mélanger pendant {{duration}}.',
  },
  pendingRetest: 'Remesurez {{names}}',
  reading: {
    expected: 'Mesuré\u00a0: {{measured}}. Attendu\u00a0: environ {{expected}}.',
    retestFirst: 'Remesurez avant d’en rajouter.',
    about: 'Tout sur {{name}}',
    cleanupOffer: 'Eau verte ou trouble\u00a0?',
    cleanupOfferHint: 'Lancez un rattrapage d’eau verte.',
    unmeasured: 'Pas encore mesuré',
  },
  targetsTitle: 'Vos cibles',
  quality: {
    title: 'Qualité de l’eau',
    chlorine: 'Chlore et stabilisant',
    indexNote: '{{name}}\u00a0: {{note}}',
    bromine: 'Le brome et sa plage',
    expectedIndices: 'Attendu après vos ajouts\u00a0: {{values}}.',
    staleInput: 'Repose sur une mesure faite {{age}}. Remesurez pour l’actualiser.',
  },
  insight: {
    title: 'Pour aller plus loin',
    footnote: 'Estimé d’après vos dernières mesures.',
    activeChlorine: {
      title: 'Chlore actif (HOCl)',
      text: 'C’est la part du chlore libre qui tue microbes et algues en ce moment. À votre taux de chlore idéal, elle serait de {{ideal}}.',
    },
    phCeiling: {
      title: 'Plafond de pH',
      aboveRange:
        'Livré à lui-même, le pH tend vers cette valeur\u00a0: prévoyez de l’acide de temps en temps. Une alcalinité plus basse ralentit la montée.',
      notAboveRange:
        'Livré à lui-même, le pH se stabilise vers cette valeur\u00a0: il ne devrait pas dépasser votre plage.',
    },
    csiSpan: {
      title: 'CSI, du plus froid au plus chaud',
      harmless:
        'De {{coldest}} à {{warmest}}, cette eau ne devrait ni entartrer ni abîmer votre revêtement.',
      corrosive:
        'À {{coldest}}, cette eau attaquerait enduits et joints. Gardez un pH plus haut quand elle est froide.',
      scaling:
        'À {{warmest}}, cette eau formerait du tartre. Gardez un pH plus bas quand elle est chaude.',
    },
  },
  agenda: {
    showMore: 'Voir {{count}} de plus',
  },
};
