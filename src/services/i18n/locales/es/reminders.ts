import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  due: {
    today: 'Toca hoy',
    inDays_one: 'Toca en {{count}} día',
    inDays_other: 'Toca en {{count}} días',
    overdue_one: '{{count}} día de retraso',
    overdue_other: '{{count}} días de retraso',
    summary: 'Pendiente: {{names}}',
  },
  task: {
    test: 'Analizar el agua',
    monthlyTest: 'Analizar {{names}}',
    waterChange: 'Cambiar el agua',
    more: '{{names}} y {{moreCount}} más',
  },
};
