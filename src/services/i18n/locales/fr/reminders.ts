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
    monthlyTest: 'Analyser {{names}}',
    waterChange: 'Changer l’eau',
    more: '{{names}} et {{moreCount}} de plus',
  },
};
