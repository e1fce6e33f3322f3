import type { importing as english } from '../en/importing';

export const importing: typeof english = {
  title: 'Importer un journal',
  start: {
    title: 'Reprenez votre historique',
    message:
      'Choisissez un export PoolMath, un tableau enregistré en CSV ou un fichier Limpid. Vous verrez comment il a été lu avant tout ajout.',
  },
  chooseFile: 'Choisir un fichier',
  chooseAnotherFile: 'Choisir un autre fichier',
  reading: 'Lecture du fichier…',
  confirm: 'Importer',
  done: 'Journal importé',
  seeHistory: 'Voir le journal',
  undo: 'Annuler cet import',
  undone: 'Import annulé',
  nothingNew: 'Rien de nouveau à ajouter',
  count: {
    pools_one: '{{number}} nouveau bassin',
    pools_other: '{{number}} nouveaux bassins',
    tests_one: '{{number}} analyse',
    tests_other: '{{number}} analyses',
    additions_one: '{{number}} ajout',
    additions_other: '{{number}} ajouts',
    maintenanceEvents_one: '{{number}} entretien',
    maintenanceEvents_other: '{{number}} entretiens',
  },
  period: 'Du {{start}} au {{end}}',
  duplicates_one:
    '{{number}} entrée figure déjà dans votre journal et ne sera pas ajoutée à nouveau.',
  duplicates_other:
    '{{number}} entrées figurent déjà dans votre journal et ne seront pas ajoutées à nouveau.',
  showMore: 'Afficher la suite ({{number}})',
  refusalTitle: 'Rien n’a été importé',
  refusal: {
    empty: 'Ce fichier est vide. Exportez-le ou enregistrez-le à nouveau.',
    workbook:
      'Ce fichier est un classeur ou une archive zip. Ouvrez-le, enregistrez la feuille en CSV, puis choisissez ce fichier.',
    noHeader:
      'Aucun nom de colonne trouvé. Choisissez un CSV avec une ligne de noms comme Date, pH et Chlore libre au-dessus des mesures.',
    noRows: 'Ce fichier contient des noms de colonnes, mais aucune ligne en dessous.',
    unreadable:
      'Impossible de lire ce fichier. Enregistrez-le en «\u00a0CSV UTF-8\u00a0», puis choisissez le nouveau fichier.',
    unknownFormat:
      'Ce fichier JSON ne vient pas de Limpid. Exportez plutôt un CSV depuis l’autre application.',
    newerVersion:
      'Ce fichier vient d’une version plus récente de Limpid. Mettez l’application à jour et réessayez.',
    damaged: 'Ce fichier Limpid est incomplet ou a été modifié. Exportez-le à nouveau.',
    tooLarge:
      'Ce fichier est trop volumineux. Les limites sont de {{megabytes}} Mo, {{rows}} lignes et {{columns}} colonnes. Scindez-le et importez chaque partie.',
    backupLimit:
      'Avec ce fichier, votre historique serait trop volumineux pour être sauvegardé. Importez une période plus courte, ou supprimez d’abord un bassin dont vous n’avez plus besoin.',
    unclosedQuote:
      'La ligne {{row}} contient un guillemet isolé (") ou une cellule bien trop longue, ce qui empêche de lire les suivantes. Corrigez-la et réessayez.',
  },
  question: {
    dateColumn:
      'Aucune colonne de dates trouvée. Quelle colonne contient la date de chaque analyse\u00a0?',
    readingColumn:
      'Aucune mesure reconnue. Quelles colonnes contiennent le pH, le chlore ou une autre mesure\u00a0?',
    dateOrder: 'Dans {{example}}, est-ce le jour ou le mois qui vient en premier\u00a0?',
    firstYear: 'Les dates n’ont pas d’année. De quelle année date le {{example}}\u00a0?',
    unit: 'La colonne «\u00a0{{column}}\u00a0» est-elle en {{first}} ou en {{second}}\u00a0? Elle contient par exemple {{example}}.',
    pools: 'Où placer les entrées\u00a0? Ce fichier cite ces bassins\u00a0: {{names}}.',
    poolLimit:
      'Vous avez déjà cinq bassins. Ajoutez ces entrées à l’un d’eux, ou supprimez d’abord un bassin.',
  },
  dates: {
    order: 'Ordre des dates',
    firstYear: 'Année du {{example}}',
    orderExample: '{{example}} tombe en {{month}}',
  },
  dateOrder: {
    mdy: 'Mois d’abord',
    dmy: 'Jour d’abord',
    ymd: 'Année d’abord',
  },
  pools: {
    destination: 'Ajouter à',
    namedDestination: 'Ajouter «\u00a0{{name}}\u00a0» à',
    newPool: 'Un nouveau bassin',
    leaveOut: 'Ne pas importer',
    someLeftOut:
      'Une partie de ce fichier est laissée de côté. Pour l’importer, choisissez un bassin ci-dessous ou créez-en un d’abord (cinq au plus).',
  },
  columns: {
    title: 'Lecture des colonnes',
    hint: 'Touchez une colonne pour changer son sens ou son unité.',
    untitled: 'Colonne {{number}}',
    unit: 'Unité dans le fichier',
    role: 'Cette colonne contient',
  },
  role: {
    ignored: 'Non importée',
    month: 'Mois',
    year: 'Année',
    time: 'Heure',
    parameter: 'Nom de chaque mesure',
    value: 'Valeur de chaque mesure',
    saturationIndex: 'Calculé par Limpid',
  },
  unit: {
    clarkDegree: '°e',
    mmolPerL: 'mmol/L',
    meqPerL: 'méq/L',
    volt: 'V',
    ppmAsCa: 'mg/L Ca',
    ppmAsP: 'mg/L P',
    ppmAsN: 'mg/L N',
  },
  skipped: {
    title: 'Sera ignoré ({{number}})',
    row: 'Ligne {{number}}',
  },
  skipReason: {
    notANumber: '«\u00a0{{text}}\u00a0» n’est pas un nombre.',
    wrongUnit: '«\u00a0{{text}}\u00a0» n’est pas dans une unité de cette mesure.',
    impossible: '{{text}} n’est pas une mesure possible.',
    repeatedParameter:
      '{{text}} figure dans une seconde colonne pour cette mesure. Seule la première est importée.',
    unknownParameter: '{{text}} ne correspond à aucune mesure suivie par Limpid.',
    notYesOrNo: '«\u00a0{{text}}\u00a0» n’est ni un oui ni un non.',
    incompleteAddition:
      'Cet ajout demande un produit, son ID Limpid, une teneur, une quantité et une unité.',
    incompleteMaintenance:
      '«\u00a0{{text}}\u00a0» n’a pas d’ID Limpid, ou sa part d’eau n’est pas comprise entre 0 et 100.',
    missingDate: 'Cette ligne n’a pas de date.',
    missingMonth:
      'Le mois du jour {{text}} n’est pas clair. Indiquez un mois et son année, comme «\u00a0juin 2026\u00a0», sur une ligne à part au-dessus de ces jours.',
    unreadableDate: '«\u00a0{{text}}\u00a0» n’est pas une date\u00a0: la ligne est ignorée.',
    futureDate: '{{text}} est dans le futur\u00a0: la ligne est ignorée.',
    unreadableTime: '«\u00a0{{text}}\u00a0» n’est pas une heure\u00a0: la ligne est datée de midi.',
    noteOnly: 'Une note sans mesure\u00a0: «\u00a0{{text}}\u00a0»',
    noteTooLong: 'La note est trop longue\u00a0: sa fin est ignorée.',
    extraCells:
      'Cette ligne a plus de cellules que de colonnes. Une virgule décimale a peut-être coupé un nombre.',
    otherTable:
      'Cette ligne appartient à un second tableau aux colonnes différentes. Enregistrez-le dans un fichier à part.',
  },
};
