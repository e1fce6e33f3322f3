export const switcher = {
  title: 'Pools and spas',
  add: 'Add a pool or spa',
  limit: 'Limpid holds up to {{limit}} pools and spas. Delete one to add another.',
  edit: 'Edit {{name}}',
  active: 'Selected',
};
