import type { plan as english } from '../en/plan';

export const plan: typeof english = {
  title: 'Plan de traitement',
  stepTitle: 'Étape {{stepNumber}} · {{purpose}}',
  purpose: {
    replacement: 'Renouveler l’eau',
    aeration: 'Aérer',
    decay: 'Laisser baisser {{name}}',
  },
  log: {
    dose: 'C’est ajouté',
    replacement: 'J’ai renouvelé l’eau',
    aeration: 'J’ai lancé l’aération',
  },
  loggedToast: 'Noté\u00a0: {{name}}',
  skip: 'Sauter',
  skippedToast: 'Étape sautée\u00a0: {{name}}',
  skipped: 'Étapes sautées',
  restore: 'Rétablir',
  changeAmount: 'Modifier la dose',
  amount: {
    apply: 'Utiliser cette dose',
    reset: 'Revenir à la dose calculée',
    limit: 'Au plus {{amount}} en une fois.',
  },
  amountSource: {
    cap: 'C’est le maximum à ajouter en une fois.',
    ph: 'Une dose plus forte ferait trop varier le pH.',
    partialDose: 'Un excès se corrige mal\u00a0: cette dose s’arrête avant la cible.',
    user: 'C’est la dose que vous avez choisie.',
  },
  productReason: {
    preferred: 'Votre produit préféré.',
    addsStabilizer: 'Ce chlore apporte aussi le stabilisant qui manque au spa.',
  },
  sideEffect: {
    cya: 'À la place de «\u00a0{{product}}\u00a0», qui laisserait trop de stabilisant.',
    ch: 'À la place de «\u00a0{{product}}\u00a0», qui laisserait trop de calcium.',
    borate: 'À la place de «\u00a0{{product}}\u00a0», qui laisserait trop de borates.',
    ph: 'À la place de «\u00a0{{product}}\u00a0», qui laisserait le pH trop bas.',
  },
  motive: {
    csi: 'Cette mesure est dans la cible. L’étape corrige l’indice de calcite, contre le tartre ou la corrosion.',
    cya: 'Le stabilisant est acide\u00a0: il faut d’abord monter le pH.',
    minerals:
      'Le calcium, le sel et l’acide borique baissent un peu le pH\u00a0: il faut d’abord le monter.',
  },
  precedesDrain:
    'Cette étape protège l’eau jusqu’à la vidange. Sautez-la si vous videz tout de suite.',
  wait: {
    planned: 'Attendez {{duration}}',
    pump: 'Laissez tourner la filtration',
    timeLeft: 'Attente avant l’étape suivante',
    reason: 'Laissez tourner la filtration, le temps que le dernier ajout se mélange.',
  },
  aeration: {
    goal: 'Jusqu’à un pH de {{ph}}',
    method: {
      pool: 'Orientez les buses vers le haut, ou faites couler une fontaine ou une cascade. Comptez un jour ou plus.',
      spa: 'Lancez les jets avec l’air, couverture ouverte. Comptez une heure ou plus.',
    },
    reason: 'L’air ne fait monter que le pH. Le pH plus laisserait l’alcalinité trop haute.',
  },
  decay: {
    sun: 'Laissez faire le soleil',
    noSun: 'Attendez que le taux baisse',
    method:
      'N’en ajoutez plus, coupez le doseur ou l’électrolyseur et retirez la couverture. Refaites une analyse demain.',
    skip: 'Utiliser un neutralisant',
  },
  tasks: 'Noter l’entretien',
  testNow: 'Analyser',
  testAlkalinity: 'Mesurer l’alcalinité',
  noSteps: {
    title: {
      inRange: 'Rien à ajouter',
      done: 'C’est tout pour l’instant',
      testDue: 'Il est temps d’analyser',
      blocked: 'Rien à ajouter pour l’instant',
    },
    message: {
      inRange: 'L’eau est dans la cible.',
      done: 'Laissez tourner la filtration et refaites une analyse avant tout autre ajout.',
      testDue: 'La suite dépend d’une nouvelle analyse.',
      blocked: 'Certaines mesures restent hors cible. Voyez pourquoi ci-dessous.',
    },
  },
  done: {
    title: 'Fait',
    retestLater: '{{doneAt}}\nNouvelle analyse {{retestAt}} ou plus tard.',
    retestNow: '{{doneAt}}\nVous pouvez refaire l’analyse.',
    pending: 'Plus aucun ajout pour {{names}} avant une nouvelle analyse.',
  },
  later: {
    title: 'Après une nouvelle analyse',
    rounds_one: '{{purpose}}',
    rounds_other: '{{purpose}}, en {{count}} fois environ',
    ifStillHigh: '{{purpose}}, seulement si la mesure est trop haute',
    footnote:
      'Totaux estimés, à ne pas ajouter maintenant. Chaque analyse donne la dose exacte suivante.',
  },
  finalWater: {
    title: 'L’eau à la fin',
    change: 'de {{before}} à environ {{after}}',
  },
  note: {
    cleanup:
      'Un rattrapage d’eau verte est en cours. Il guide chaque ajout, et le reste de l’équilibrage attend sa fin.',
    missingAlkalinity:
      'Le pH n’est pas corrigé, car sa dose dépend de l’alcalinité, qui n’a jamais été mesurée.',
    separateDays:
      'Le calcium s’ajoute à un jour d’écart du pH plus ou du TAC plus, car ensemble ils troublent l’eau.',
    stale:
      'Mesures trop anciennes pour doser\u00a0: {{names}}. Refaites une analyse pour compléter le plan.',
    fillWaterTooHigh:
      'Ce plan ne peut pas corriger {{name}}\u00a0: votre eau d’appoint dépasse aussi la cible.',
    noProduct:
      'Ce plan ne peut pas corriger {{name}}\u00a0: tous les produits adaptés sont masqués.',
    unresolved:
      'Ce plan ne peut pas encore corriger {{name}}. Refaites une analyse pour connaître la suite.',
    saturation: {
      low: 'L’eau restera agressive pour l’enduit et les joints. À cette température, vos plages laissent peu de marge.',
      high: 'L’eau restera entartrante. Gardez le pH vers le bas de sa plage.',
    },
  },
};
