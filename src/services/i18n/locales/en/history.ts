export const history = {
  collectionLabel: 'Kind of record',
  collection: { tests: 'Tests', additions: 'Additions', maintenanceEvents: 'Maintenance' },
  add: 'Add',
  addTo: { tests: 'Add a test', additions: 'Add a dose', maintenanceEvents: 'Add maintenance' },
  search: { label: 'Search notes and names', placeholder: 'Search', clear: 'Clear the search' },
  outOfRange: '{{count}} out of range',
  deleteRecord: 'Delete the record of {{time}}',
  loading: 'Loading older records',
  empty: {
    title: 'No records yet',
    tests: 'Every water test you save is kept here.',
    additions: 'Log each chemical you add, so that it is never dosed twice.',
    maintenanceEvents: 'Log brushing, filter cleaning and other tasks to see when they are due.',
  },
  noResults: {
    title: 'Nothing found',
    message: 'No note or name here matches. Try fewer words, or another kind of record.',
  },
};
