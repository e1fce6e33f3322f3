import type { maintenance as english } from '../en/maintenance';

export const maintenance: typeof english = {
  item: {
    skim: 'Passer l’épuisette',
    'empty-baskets': 'Vider les paniers',
    brush: 'Brosser',
    vacuum: 'Passer l’aspirateur',
    'clean-waterline': 'Nettoyer la ligne d’eau',
    'top-up-water': 'Faire l’appoint d’eau',
    backwash: 'Contre-lavage du filtre',
    'rinse-filter': 'Rincer le filtre',
    'clean-filter': 'Nettoyer le filtre',
    'clean-cover': 'Nettoyer la couverture',
    'inspect-salt-cell': 'Inspecter la cellule',
    aerate: 'Aérer l’eau',
    'replace-water': 'Renouveler l’eau',
    'purge-pipes': 'Purger les canalisations',
    'check-drain-covers': 'Vérifier les grilles de bonde',
    'test-breaker': 'Tester le différentiel',
    'replace-reagents': 'Remplacer les réactifs',
    'replace-filter': 'Remplacer la cartouche du filtre',
    'replace-sand': 'Remplacer le sable du filtre',
    'replace-salt-cell': 'Remplacer la cellule',
    'replace-mineral-cartridge': 'Remplacer la cartouche minérale',
    'open-pool': 'Remise en route',
    winterize: 'Hivernage',
  },
};
