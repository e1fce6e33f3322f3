import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  due: {
    today: 'À faire aujourd’hui',
    inDays_one: 'À faire dans {{count}} jour',
    inDays_other: 'À faire dans {{count}} jours',
    overdue_one: '{{count}} jour de retard',
    overdue_other: '{{count}} jours de retard',
    summary: 'À faire\u00a0: {{names}}',
  },
  task: {
    test: 'Analyser l’eau',
    monthlyTest: 'Mesurer {{names}}',
    waterChange: 'Changer l’eau',
    more: '{{names}} et {{moreCount}} de plus',
  },
  title: 'Rappels',
  notifications: 'Me prévenir',
  notify: {
    retest: 'Pour analyser après une dose',
    testing: 'Les jours d’analyse',
    maintenance: 'Quand un entretien est à faire',
  },
  time: 'Heure du rappel',
  dashboardNote: 'Ce qui est à faire s’affiche toujours dans l’onglet Eau.',
  permission: {
    missing:
      'Ce téléphone n’autorise pas Limpid à vous prévenir. Vos rappels sont enregistrés et démarreront dès que vous l’autoriserez.',
    requestable: 'Autoriser les notifications',
    blocked: 'Ouvrir les réglages du téléphone',
  },
  scheduleFailed: 'Le téléphone n’a pas pu programmer les notifications. Limpid réessaiera.',
  schedule: 'Planning',
  testDays: 'Jours d’analyse',
  noTestDays: 'Aucun jour choisi',
  weekdays: 'Chaque {{names}}',
  interval_one: 'Tous les jours',
  interval_other: 'Tous les {{count}} jours',
  intervalLabel: 'Intervalle en jours',
  addTask: 'Planifier une tâche',
  removeTask: 'Retirer du planning',
  waterChange: {
    title: 'Changement d’eau',
    interval_one: 'À ce rythme, l’eau dure {{count}} jour.',
    interval_other: 'À ce rythme, l’eau dure {{count}} jours.',
    bathers: 'Baigneurs par jour',
    bathersHint: 'En moyenne. Deux personnes un jour sur deux comptent pour 1.',
    log: 'Noter un changement d’eau',
    notLogged: 'D’ici là, le décompte part du jour où vous avez ajouté ce spa.',
  },
  body: {
    retest: 'Il est temps de remesurer {{names}}.',
    testing: 'Il est temps d’analyser l’eau.',
  },
};
