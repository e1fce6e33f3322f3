import type { report as english } from '../en/report';

export const report: typeof english = {
  title: 'Rapport d’entretien',
  fileName: 'Rapport',
  kind: { visit: 'Une visite', period: 'Une période' },
  visitDay: 'Jour de la visite',
  output: { pdf: 'PDF', text: 'Texte simple' },
  paperSize: { letter: 'Lettre US', a4: 'A4' },
  options: {
    title: 'Options du rapport',
    businessName: 'Nom de l’entreprise (facultatif)',
    output: 'Format d’envoi',
    paperSize: 'Format du papier',
    reset: 'Utiliser ma langue et mes unités',
  },
  send: { pdf: 'Envoyer le PDF', text: 'Envoyer le texte' },
  preparing: 'Préparation du rapport…',
  privacy:
    'Vos coûts et les notes de «\u00a0Fiche et notes\u00a0» ne figurent jamais dans un rapport.',
  empty: {
    title: 'Rien à présenter',
    log: 'Notez une analyse, un ajout ou un entretien pour créer un rapport.',
    period: 'Rien n’a été noté sur cette période. Choisissez-en une plus longue.',
  },
  result: {
    shared: 'Rapport partagé',
    cancelled: 'Partage annulé\u00a0: le rapport n’a pas été envoyé.',
    unknown:
      'Si vous avez choisi une application, elle a reçu le rapport. Sinon, rien n’a été envoyé.',
    unavailable: 'Partage indisponible\u00a0: le rapport n’a pas été envoyé.',
    failed: 'Impossible de créer le rapport. Vérifiez l’espace libre du téléphone et réessayez.',
  },
  dateRange: 'Du {{start}} au {{end}}',
  labelSeparator: '\u00a0: ',
  readings: {
    title: 'Analyse de l’eau',
    latestTitle: 'Dernière analyse de l’eau',
    expectedLabel: 'Attendu après traitement',
    result: 'Résultat',
    measuredOn: 'Mesure du {{date}}.',
    earlier: 'Avant\u00a0: {{value}} à {{time}}.',
    expected: 'Attendu après traitement\u00a0: environ {{value}}.',
  },
  additions: 'Produits ajoutés',
  maintenance: 'Entretien effectué',
  repeated: '{{times}} fois',
  repeatedUntil: '{{times}} fois, la dernière le {{date}}',
  trends: {
    title: 'Évolution',
    inRange: '{{inRange}} dans la cible',
    statistics: '{{testCount}} analyses, de {{lowest}} à {{highest}}, moyenne {{mean}}',
  },
  notes: { title: 'Notes', latest: 'Les {{shown}} dernières sur {{total}}' },
  footer: 'Les mesures décrivent l’eau au moment de l’analyse. Établi le {{date}} avec Limpid.',
};
