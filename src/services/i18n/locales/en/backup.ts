export const backup = {
  title: 'Backup',
  last: 'Last backup',
  none: {
    title: 'No backup yet',
    message:
      'Your log is only on this phone. A backup in your own cloud keeps it if the phone is lost.',
  },
  savedTo: {
    iCloud: 'Saved. iCloud uploads it in the background, if it has room.',
    googleDrive: 'Saved to your Google Drive folder. Drive uploads it in the background.',
    phoneDirectory:
      'Saved on this phone only. Choose a Google Drive folder to keep it if the phone is lost.',
    otherDirectory:
      'Saved to the folder you chose. Limpid cannot tell whether that folder is in the cloud.',
  },
  location: {
    iCloud: 'iCloud',
    googleDrive: 'Google Drive',
    phoneDirectory: 'On this phone only',
    otherDirectory: 'A folder of another app',
  },
  backUpNow: 'Back up now',
  chooseDirectory: 'Choose a folder and back up',
  changeDirectory: 'Change the folder',
  saved: 'Backup saved',
  failed: 'The backup was not made',
  localCopies:
    'Limpid also keeps automatic copies on this phone. They are deleted with the app, so they do not replace a backup.',
  automatic: {
    title: 'Automatic backup',
    description: 'At most once a day, after a change',
    failed: 'The automatic backup was not made. See why under More, Backup.',
  },
  share: {
    title: 'Send a backup file',
    description: 'To keep elsewhere, or to move between iPhone and Android',
  },
  fewerEntries: {
    title: 'Back up a much shorter log?',
    message:
      'This phone has fewer than half the records of your last backup. If that is unexpected, restore a backup instead.',
    confirm: 'Back up anyway',
  },
  unavailable: {
    noAccount: 'Sign in to iCloud and turn on iCloud Drive in the phone’s Settings.',
    noContainer:
      'iCloud is not available for Limpid. Allow it under iCloud Drive in the phone’s Settings.',
    offline: 'The phone is offline. Connect to the internet to reach your backups.',
  },
  failure: {
    noAccount: 'The phone was not signed in to iCloud. Try again.',
    noContainer: 'iCloud was not available for Limpid. Try again.',
    offline: 'The phone was offline. Try again.',
    directoryLost: 'Limpid cannot open the backup folder. Choose it again.',
    notDownloaded: 'iCloud has not downloaded this backup yet. Check the connection and try again.',
    timeout: 'The cloud took too long to answer. Try again.',
    unknownFormat: 'This file is not a Limpid backup.',
    newerVersion: 'This file comes from a newer version of Limpid. Update the app, then try again.',
    damaged: 'This file is damaged, incomplete or was edited. Try another one.',
    tooLarge: 'This is over the limit of 100 MB or 400,000 records.',
    fewerEntries:
      'This phone has far fewer records than your last backup. Back up now if that is expected, or restore a backup.',
    writeFailed: 'The file could not be saved. Check for free space and try again.',
    readFailed:
      'The file could not be read. Check that it is a Limpid backup and has finished downloading.',
    restoreFailed:
      'The restored log could not be saved. Check that the phone has free space and try again.',
  },
  recordNoun: {
    tests_one: 'test',
    tests_other: 'tests',
    additions_one: 'addition',
    additions_other: 'additions',
    maintenanceEvents_one: 'maintenance record',
    maintenanceEvents_other: 'maintenance records',
  },
  restore: {
    title: 'Restore',
    link: 'Restore a backup',
    linkDescription: 'From the cloud, a file or an automatic copy on this phone',
    fromICloud: 'Restore from iCloud',
    searching: 'Looking for backups…',
    searchAgain: 'Look again',
    noneYet: 'None found yet. iCloud may still be syncing.',
    stillSyncing: 'One missing? iCloud may still be syncing.',
    showAll: 'Show all backups',
    entries_one: '{{number}} record',
    entries_other: '{{number}} records',
    chooseFile: 'Choose a backup file',
    findFile: {
      title: 'Find your backup',
      message:
        'Look in Google Drive or wherever you saved it. Its name starts with “limpid” and its date, and ends with its number of records.',
    },
    localCopies: 'Automatic copies on this phone',
    beforeRestore: 'Made before a restore',
    undo: 'Undo the last restore',
    undoDescription: 'Back to what this phone had {{time}}',
    reading: {
      title: 'Opening the backup',
      message: 'Nothing changes until you confirm.',
    },
    date: 'Backup date',
    inBackup: 'In the backup',
    onPhone: 'On this phone',
    removedEntries_one: '{{number}} record on this phone is not in the backup and will be removed.',
    removedEntries_other:
      '{{number}} records on this phone are not in the backup and will be removed.',
    consequence:
      'The backup replaces all pools, history and settings on this phone. You can undo it afterward.',
    confirm: 'Restore this backup',
    replace: 'Replace with this backup',
    done: 'Backup restored',
    undone: 'Restore undone',
    failed: 'Nothing was changed',
  },
  startup: {
    title: 'Your log did not open',
    cause: {
      newerVersion:
        'It was saved by a newer version of Limpid and has not been touched. Update the app to get all of it back.',
      unreadable:
        'Limpid could not read it, and has left it as it is. It may be damaged, or the phone may be out of space.',
      emptied:
        'This phone had a log, but it is now empty. The system may have removed a damaged file.',
    },
    latestCopy: 'Latest automatic copy on this phone',
    inCopy: 'In the copy',
    noCopy: 'There is no usable automatic copy on this phone.',
    restoreCopy: 'Restore this copy',
    retry: 'Try again',
    detail: 'Technical detail: {{detail}}',
    startOver: {
      button: 'Use a backup or start over',
      title: 'Start with an empty log?',
      message:
        'On the next screen you can restore a backup or create a pool. Limpid stops using the log that did not open.',
      confirm: 'Start with an empty log',
    },
  },
};
