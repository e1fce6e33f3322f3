import type { history as english } from '../en/history';

export const history: typeof english = {
  collectionLabel: 'Type d’entrée',
  collection: { tests: 'Analyses', additions: 'Ajouts', maintenanceEvents: 'Entretien' },
  add: 'Noter',
  addTo: {
    tests: 'Noter une analyse',
    additions: 'Noter un ajout',
    maintenanceEvents: 'Noter un entretien',
  },
  search: {
    label: 'Chercher dans les notes et les noms',
    placeholder: 'Chercher',
    clear: 'Effacer la recherche',
  },
  outOfRange: '{{count}} hors cible',
  deleteRecord: 'Supprimer l’entrée de {{time}}',
  loading: 'Chargement des entrées plus anciennes',
  empty: {
    title: 'Aucune entrée pour l’instant',
    tests: 'Chaque analyse enregistrée est conservée ici.',
    additions: 'Notez chaque produit versé pour ne jamais le doser deux fois.',
    maintenanceEvents:
      'Notez le brossage, le nettoyage du filtre et les autres tâches pour savoir quand les refaire.',
  },
  noResults: {
    title: 'Aucun résultat',
    message:
      'Aucune note ni aucun nom ne correspond. Essayez avec moins de mots, ou un autre type d’entrée.',
  },
};
