import type { exporting as english } from '../en/exporting';

export const exporting: typeof english = {
  scope: 'À exporter',
  allPools: 'Tous les bassins',
  fileTypeLabel: 'Type de fichier',
  fileType: {
    csv: {
      title: 'Tableur (CSV)',
      description: 'Chaque analyse, ajout et entretien. S’ouvre dans Excel, Numbers et Sheets.',
    },
    json: {
      title: 'Fichier Limpid (JSON)',
      description: 'Le journal avec ses cibles et ses produits, à importer sur un autre téléphone.',
    },
  },
  decimalMark: 'Écriture des nombres',
  decimalMarkHint: 'Choisissez celle de l’ordinateur qui ouvrira le fichier.',
  share: 'Partager le fichier',
  preparing: 'Préparation du fichier…',
  result: {
    shared: 'Fichier partagé',
    cancelled: 'Partage annulé\u00a0: le fichier n’a pas été envoyé.',
    unknown:
      'Si vous avez choisi une application, elle a reçu le fichier. Sinon, rien n’a été envoyé.',
    unavailable: 'Partage indisponible\u00a0: le fichier n’a pas été envoyé.',
    failed: 'Impossible de créer le fichier. Vérifiez l’espace libre du téléphone et réessayez.',
  },
  entryType: {
    tests: 'Analyse',
    additions: 'Ajout',
    maintenanceEvents: 'Entretien',
  },
  column: {
    date: 'Date',
    pool: 'Bassin',
    entryType: 'Type',
    chemical: 'Produit',
    strength: 'Teneur (%)',
    amount: 'Quantité',
    unit: 'Unité',
    cost: 'Coût',
    maintenance: 'Entretien',
    replacedPct: 'Eau renouvelée (%)',
    note: 'Note',
    utcOffset: 'Décalage UTC (h)',
    itemId: 'ID Limpid',
  },
};
