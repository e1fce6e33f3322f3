export const common = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  delete: 'Delete',
  done: 'Done',
  undo: 'Undo',
  note: 'Note',
  toggleSign: 'Change the sign of {{label}}',
  range: '{{min}} to {{max}}',
  list: '{{items}} and {{last}}',
  saveFailed:
    'Could not save, so nothing was changed. Check that the phone has free space and try again.',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  tabs: {
    Dashboard: 'Water',
    History: 'History',
    Graphs: 'Graphs',
    More: 'More',
  },
  testTab: 'Test',
  newTest: 'New test',
};
