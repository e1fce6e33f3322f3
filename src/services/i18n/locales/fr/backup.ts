import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Sauvegarde',
  last: 'Dernière sauvegarde',
  none: {
    title: 'Aucune sauvegarde',
    message:
      'Votre journal n’existe que sur ce téléphone. Une sauvegarde dans votre cloud le conserve si le téléphone est perdu.',
  },
  savedTo: {
    iCloud: 'Enregistrée. iCloud l’envoie en arrière-plan, s’il reste de la place.',
    googleDrive: 'Enregistrée dans votre dossier Google Drive. Drive l’envoie en arrière-plan.',
    phoneDirectory:
      'Enregistrée sur ce téléphone seulement. Choisissez un dossier Google Drive pour la conserver s’il est perdu.',
    otherDirectory:
      'Enregistrée dans le dossier choisi. Limpid ne peut pas savoir si ce dossier est dans le cloud.',
  },
  location: {
    iCloud: 'iCloud',
    googleDrive: 'Google Drive',
    phoneDirectory: 'Sur ce téléphone seulement',
    otherDirectory: 'Un dossier d’une autre application',
  },
  backUpNow: 'Sauvegarder maintenant',
  chooseDirectory: 'Choisir un dossier et sauvegarder',
  changeDirectory: 'Changer de dossier',
  saved: 'Sauvegarde enregistrée',
  failed: 'La sauvegarde n’a pas été faite',
  localCopies:
    'Limpid garde aussi des copies automatiques sur ce téléphone. Supprimées avec l’application, elles ne remplacent pas une sauvegarde.',
  automatic: {
    title: 'Sauvegarde automatique',
    description: 'Au plus une fois par jour, après une modification',
    failed: 'La sauvegarde automatique n’a pas été faite. La raison est dans Plus, Sauvegarde.',
  },
  share: {
    title: 'Envoyer un fichier de sauvegarde',
    description: 'Pour le garder ailleurs, ou passer entre iPhone et Android',
  },
  fewerEntries: {
    title: 'Sauvegarder un journal bien plus court\u00a0?',
    message:
      'Ce téléphone a moins de la moitié des entrées de votre dernière sauvegarde. Si ce n’est pas voulu, restaurez plutôt une sauvegarde.',
    confirm: 'Sauvegarder quand même',
  },
  unavailable: {
    noAccount: 'Connectez-vous à iCloud et activez iCloud Drive dans les Réglages du téléphone.',
    noContainer:
      'iCloud n’est pas disponible pour Limpid. Autorisez-le sous iCloud Drive, dans les Réglages du téléphone.',
    offline:
      'Le téléphone est hors ligne. Connectez-vous à Internet pour accéder à vos sauvegardes.',
  },
  failure: {
    noAccount: 'Le téléphone n’était pas connecté à iCloud. Réessayez.',
    noContainer: 'iCloud n’était pas disponible pour Limpid. Réessayez.',
    offline: 'Le téléphone était hors ligne. Réessayez.',
    directoryLost: 'Limpid ne peut pas ouvrir le dossier de sauvegarde. Choisissez-le de nouveau.',
    notDownloaded:
      'iCloud n’a pas encore téléchargé cette sauvegarde. Vérifiez la connexion et réessayez.',
    timeout: 'Le cloud a mis trop de temps à répondre. Réessayez.',
    unknownFormat: 'Ce fichier n’est pas une sauvegarde Limpid.',
    newerVersion:
      'Ce fichier vient d’une version plus récente de Limpid. Mettez l’application à jour, puis réessayez.',
    damaged: 'Ce fichier est endommagé, incomplet ou a été modifié. Essayez-en un autre.',
    tooLarge: 'La limite de 100\u00a0Mo ou 400\u00a0000 entrées est dépassée.',
    fewerEntries:
      'Ce téléphone a bien moins d’entrées que votre dernière sauvegarde. Sauvegardez si c’est voulu, sinon restaurez une sauvegarde.',
    writeFailed: 'Le fichier n’a pas pu être enregistré. Vérifiez l’espace libre et réessayez.',
    readFailed:
      'Le fichier n’a pas pu être lu. Vérifiez que c’est une sauvegarde Limpid et que son téléchargement est terminé.',
    restoreFailed:
      'Le journal restauré n’a pas pu être enregistré. Vérifiez l’espace libre du téléphone et réessayez.',
  },
  recordNoun: {
    tests_one: 'analyse',
    tests_other: 'analyses',
    additions_one: 'ajout',
    additions_other: 'ajouts',
    maintenanceEvents_one: 'entretien',
    maintenanceEvents_other: 'entretiens',
  },
  restore: {
    title: 'Restaurer',
    link: 'Restaurer une sauvegarde',
    linkDescription: 'Depuis le cloud, un fichier ou une copie automatique sur ce téléphone',
    fromICloud: 'Restaurer depuis iCloud',
    searching: 'Recherche des sauvegardes…',
    searchAgain: 'Chercher de nouveau',
    noneYet: 'Aucune pour l’instant. iCloud se synchronise peut-être encore.',
    stillSyncing: 'Il en manque une\u00a0? iCloud se synchronise peut-être encore.',
    showAll: 'Voir toutes les sauvegardes',
    entries_one: '{{number}} entrée',
    entries_other: '{{number}} entrées',
    chooseFile: 'Choisir un fichier',
    findFile: {
      title: 'Retrouvez votre sauvegarde',
      message:
        'Cherchez dans Google Drive ou là où vous l’avez enregistrée. Son nom commence par «\u00a0limpid\u00a0» et sa date, et finit par son nombre d’entrées.',
    },
    localCopies: 'Copies automatiques sur ce téléphone',
    beforeRestore: 'Faite avant une restauration',
    undo: 'Annuler la dernière restauration',
    undoDescription: 'Revenir à ce que contenait ce téléphone {{time}}',
    reading: {
      title: 'Ouverture de la sauvegarde',
      message: 'Rien ne change avant votre confirmation.',
    },
    date: 'Date de la sauvegarde',
    inBackup: 'Sauvegarde',
    onPhone: 'Ce téléphone',
    removedEntries_one:
      '{{number}} entrée de ce téléphone n’est pas dans la sauvegarde et sera supprimée.',
    removedEntries_other:
      '{{number}} entrées de ce téléphone ne sont pas dans la sauvegarde et seront supprimées.',
    consequence:
      'La sauvegarde remplace tous les bassins, l’historique et les réglages de ce téléphone. Vous pourrez annuler ensuite.',
    confirm: 'Restaurer cette sauvegarde',
    replace: 'Remplacer par la sauvegarde',
    done: 'Sauvegarde restaurée',
    undone: 'Restauration annulée',
    failed: 'Rien n’a été modifié',
  },
  startup: {
    title: 'Votre journal ne s’ouvre pas',
    cause: {
      newerVersion:
        'Il a été enregistré par une version plus récente de Limpid et reste intact. Mettez l’application à jour pour tout retrouver.',
      unreadable:
        'Limpid n’a pas pu le lire et l’a laissé tel quel. Il est peut-être endommagé, ou le téléphone manque d’espace.',
      emptied:
        'Ce téléphone avait un journal, mais il est maintenant vide. Le système a peut-être supprimé un fichier endommagé.',
    },
    latestCopy: 'Dernière copie automatique sur ce téléphone',
    inCopy: 'Dans la copie',
    noCopy: 'Il n’y a aucune copie automatique utilisable sur ce téléphone.',
    restoreCopy: 'Restaurer cette copie',
    retry: 'Réessayer',
    detail: 'Détail technique\u00a0: {{detail}}',
    startOver: {
      button: 'Utiliser une sauvegarde ou repartir de zéro',
      title: 'Repartir d’un journal vide\u00a0?',
      message:
        'À l’écran suivant, vous pourrez restaurer une sauvegarde ou créer un bassin. Limpid n’utilisera plus le journal qui ne s’ouvre pas.',
      confirm: 'Repartir d’un journal vide',
    },
  },
};
