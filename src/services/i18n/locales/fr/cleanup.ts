import type { cleanup as english } from '../en/cleanup';

export const cleanup: typeof english = {
  summary: 'Rattrapage d’eau verte, jour {{day}}',
  step: {
    test: 'Mesurez {{names}}',
    dilutedTest: 'Refaites l’analyse en diluant',
    morningTest: 'Faites l’analyse du matin',
    replaceWater: 'Renouvelez {{percent}} de l’eau',
    wait: 'Étape suivante {{time}}',
    holdLevel: 'Le chlore est au niveau choc',
    waitOvernight: 'N’ajoutez rien jusqu’au matin',
    finish: 'Les algues sont éliminées',
  },
  instruction: {
    preparationTest:
      'Le stabilisant fixe le niveau choc, et le pH n’est plus lisible quand le chlore est élevé. Si le stabilisant dépasse 80, analysez moitié eau du bassin, moitié eau du robinet, puis doublez le résultat.',
    roundTest:
      'Analysez et complétez au moins deux fois par jour. Plus vous le faites souvent, plus vite l’eau s’éclaircit. Utilisez une trousse FAS-DPD\u00a0: bandelettes et pastilles DPD peuvent indiquer zéro quand le chlore est très élevé.',
    dilutedTest:
      'Le chlore dépasse peut-être l’échelle de votre trousse. Analysez un volume d’eau du bassin pour trois d’eau distillée, et saisissez le résultat multiplié par quatre.',
    morningTest:
      'Mesurez le chlore libre et le chlore combiné avant que le soleil touche l’eau, et avant tout ajout.',
    replaceWater:
      'Le stabilisant dépasse 100, c’est trop pour un choc. Coupez pompe et chauffage, gardez le fond bien couvert et ne vidangez jamais quand le terrain est humide. Remplissez, puis refaites une analyse.',
    noDose:
      'C’est impossible avec vos produits ou votre eau d’appoint actuels. Le calculateur explique pourquoi.',
    waitForRetest:
      'Laissez tourner la filtration pendant le mélange. Refaites une analyse avant tout ajout.',
    waitBetweenDoses:
      'Laissez tourner la filtration. Le dernier produit doit se mélanger avant le suivant\u00a0: l’acide et le chlore dégagent un gaz toxique s’ils se rencontrent.',
    holdLevel: 'Rien à ajouter pour l’instant. Refaites une analyse dans quelques heures.',
    waitOvernight:
      'Le test de nuit a commencé. Laissez tourner la filtration et coupez tout électrolyseur ou doseur. Si l’eau était encore au soleil, refaites l’analyse à la nuit tombée.',
    finish:
      'Laissez le chlore revenir à sa plage habituelle, puis mesurez le pH avant toute baignade. Rallumez l’électrolyseur ou le doseur.',
  },
  phase: {
    preparation: 'Jour {{day}} · Préparation',
    slam: 'Jour {{day}} · Pas de baignade',
    mustard: 'Jour {{day}} · Algues moutarde',
  },
  action: {
    test: 'Saisir l’analyse',
    logReplacement: 'Noter le renouvellement',
    skip: {
      ph: 'Sauter le pH',
      cya: 'Sauter le stabilisant',
    },
    finish: 'Terminer',
    leave: 'C’est tout pour l’instant',
  },
  nextDose: 'Ensuite\u00a0: {{name}}',
  doseLogged: 'Noté\u00a0: {{name}}, {{amount}}',
  level: {
    title: 'Maintenez le chlore à {{fc}}',
    lastTest: 'Mesuré à {{fc}} {{time}}',
  },
  tasks: {
    title: 'Brossez et filtrez',
    slam: 'Filtrez jour et nuit, brossez chaque jour et nettoyez le filtre quand sa pression monte.',
    mustard:
      'Brossez tout, même derrière les projecteurs. Faites tremper outils et jouets une heure, et lavez les maillots.',
  },
  condition: {
    title: 'Trois conditions pour finir',
    clearWater: {
      title: 'L’eau est limpide',
      hint: 'Aucun voile dans le grand bain, aucune algue, vivante ou morte.',
    },
    combinedChlorine: {
      title: 'Chlore combiné de {{limit}} au plus',
      hint: 'À mesurer une fois l’eau limpide.',
    },
    overnightLoss: {
      title: 'Perte de nuit de {{limit}} au plus',
      hint: 'Au niveau choc, mesurez le chlore à la nuit tombée puis tôt le matin. N’ajoutez rien entre-temps.',
    },
    passed: 'Réussi\u00a0: {{value}}',
    failed: 'Pas encore\u00a0: {{value}}',
  },
  mustard: {
    question: 'S’agissait-il d’algues moutarde\u00a0?',
    explanation:
      'Une poussière jaune accrochée aux parois à l’ombre demande un jour de plus, à un niveau plus élevé.',
    start: 'Ajouter un jour',
    endsAt: 'Ce traitement se termine {{time}}',
  },
  stop: {
    button: 'Arrêter le rattrapage',
    title: 'Arrêter avant la fin\u00a0?',
    message:
      'Les algues qui survivent reviennent souvent en quelques jours. Vos analyses et ajouts restent dans le journal.',
    confirm: 'Arrêter',
    cancel: 'Continuer',
  },
  ended: 'Rattrapage terminé. Vos cibles habituelles sont rétablies.',
  method: {
    slam: {
      summary:
        'Pour une eau verte ou trouble, ou du chlore combiné tenace. Cette méthode (SLAM) prend de quelques jours à deux semaines.',
      prepare: {
        title: 'Préparez',
        body: 'Retirez les débris, puis mesurez et ajustez le stabilisant et le pH.',
      },
      treat: {
        title: 'Maintenez le chlore élevé',
        body: 'Analysez au moins deux fois par jour. Limpid donne chaque dose.',
      },
      finish: {
        title: 'Vérifiez le résultat',
        body: 'Eau limpide, peu de chlore combiné et presque aucune perte la nuit.',
      },
      note: 'Prévoyez beaucoup de chlore liquide et une trousse pour taux élevés (FAS-DPD). Pas de baignade avant la fin.',
      action: 'Commencer',
    },
    refill: {
      summary:
        'Dans un spa, changer l’eau est plus rapide et plus sûr que des jours de choc, car le biofilm se cache dans les canalisations.',
      prepare: {
        title: 'Purgez les canalisations',
        body: 'Retirez le filtre et faites tourner les jets avec un nettoyant pour canalisations, selon son étiquette.',
      },
      treat: {
        title: 'Vidangez et frottez',
        body: 'Coupez d’abord le courant. Nettoyez la cuve, la couverture et le filtre.',
      },
      finish: {
        title: 'Remplissez et analysez',
        body: 'Le plan équilibre et désinfecte ensuite l’eau neuve.',
      },
      note: 'Pas de baignade avant que l’eau neuve soit dans la cible.',
      action: 'Noter le changement d’eau',
    },
    bromineShock: {
      summary:
        'Dans une piscine au brome, le choc se fait au chlore liquide, qui devient du brome dans l’eau. Aucun stabilisant n’est nécessaire.',
      prepare: {
        title: 'Préparez',
        body: 'Brossez et réglez le pH entre 7,2 et 7,5. Attendez 30 minutes après tout acide.',
      },
      treat: {
        title: 'Traitez le soir',
        body: 'Ajoutez la dose choc de l’étiquette et filtrez toute la nuit. Recommencez chaque soir s’il reste des algues et moins de 10\u00a0ppm de brome.',
      },
      finish: {
        title: 'Laissez redescendre',
        body: 'Pas de baignade avant que l’eau soit limpide et le brome revenu dans sa plage.',
      },
      note: 'Versez le chlore dans le bassin même. Dans le brominateur, il peut exploser.',
      action: 'Noter un choc',
    },
  },
};
