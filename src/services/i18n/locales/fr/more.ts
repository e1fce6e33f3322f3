import type { more as english } from '../en/more';

export const more: typeof english = {
  section: {
    tools: 'Outils',
    pool: 'Ce bassin',
    spa: 'Ce spa',
    app: 'Application',
  },
  link: {
    Calculator: 'Calculateur',
    VolumeCalculator: 'Calcul du volume',
    Cleanup: 'Rattrapage d’eau verte',
    Guide: 'Guide de dosage',
    Report: 'Rapport d’entretien',
    Usage: 'Produits utilisés',
    PoolEditor: 'Fiche et notes',
    Targets: 'Cibles',
    Chemicals: 'Produits',
    MaintenanceItems: 'Tâches d’entretien',
    SaltCell: 'Électrolyseur',
    Reminders: 'Rappels',
    Settings: 'Réglages',
    Backup: 'Sauvegarde',
    Export: 'Exporter',
    Import: 'Importer un journal',
    About: 'À propos',
  },
  switchPool: '{{name}}, changer de bassin',
};
