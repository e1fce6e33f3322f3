import type { switcher as english } from '../en/switcher';

export const switcher: typeof english = {
  title: 'Piscines et spas',
  add: 'Ajouter un bassin',
  limit: 'Limpid gère jusqu’à {{limit}} bassins. Supprimez-en un pour en ajouter un autre.',
  edit: 'Modifier {{name}}',
  active: 'Affiché',
};
