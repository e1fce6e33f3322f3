import type { switcher as english } from '../en/switcher';

export const switcher: typeof english = {
  title: 'Piscinas y spas',
  add: 'Añadir piscina o spa',
  limit: 'Limpid admite hasta {{limit}} piscinas y spas. Para añadir más, elimina antes alguno.',
  edit: 'Editar {{name}}',
  active: 'En uso',
};
