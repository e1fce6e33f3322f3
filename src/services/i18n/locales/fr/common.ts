import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  save: 'Enregistrer',
  delete: 'Supprimer',
  previousField: 'Champ précédent',
  nextField: 'Champ suivant',
  done: 'OK',
  undo: 'Annuler',
  useValue: 'Utiliser {{value}}',
  keepValue: 'Garder {{value}}',
  note: 'Note',
  toggleSign: 'Changer le signe\u00a0: {{label}}',
  range: '{{min}} à {{max}}',
  list: '{{items}} et {{last}}',
  saveFailed:
    'L’enregistrement a échoué, rien n’a changé. Vérifiez l’espace libre du téléphone, puis réessayez.',
  discard: {
    title: 'Abandonner les modifications\u00a0?',
    message: 'Ce que vous avez saisi ici n’est pas enregistré.',
    confirm: 'Abandonner',
    cancel: 'Continuer la saisie',
  },
  screenError: {
    title: 'Cet écran ne répond plus',
    message: 'Tout ce que vous avez enregistré est toujours sur ce téléphone.',
    retry: 'Réessayer',
    export: 'Exporter toutes mes données',
  },
  tabs: {
    Dashboard: 'Eau',
    History: 'Journal',
    Graphs: 'Courbes',
    More: 'Plus',
  },
  testTab: 'Test',
  newTest: 'Nouvelle analyse',
};
