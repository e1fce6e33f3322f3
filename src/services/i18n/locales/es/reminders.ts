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
    monthlyTest: 'Medir {{names}}',
    waterChange: 'Cambiar el agua',
    more: '{{names}} y {{moreCount}} más',
  },
  title: 'Recordatorios',
  notifications: 'Avisarme',
  notify: {
    retest: 'Para analizar tras una dosis',
    testing: 'Los días de análisis',
    maintenance: 'Cuando toque mantenimiento',
  },
  time: 'Hora del aviso',
  dashboardNote: 'Lo pendiente aparece siempre en la pestaña Agua.',
  permission: {
    missing:
      'Este teléfono no permite que Limpid te avise. Tus recordatorios están guardados y empezarán cuando lo permitas.',
    requestable: 'Permitir notificaciones',
    blocked: 'Abrir ajustes del teléfono',
  },
  scheduleFailed: 'El teléfono no pudo programar las notificaciones. Limpid lo volverá a intentar.',
  schedule: 'Calendario',
  testDays: 'Días de análisis',
  noTestDays: 'Ninguno elegido',
  weekdays: 'Cada {{names}}',
  interval_one: 'Cada día',
  interval_other: 'Cada {{count}} días',
  intervalLabel: 'Intervalo en días',
  addTask: 'Programar una tarea',
  removeTask: 'Quitar del calendario',
  waterChange: {
    title: 'Cambio de agua',
    interval_one: 'Con este uso, el agua dura {{count}} día.',
    interval_other: 'Con este uso, el agua dura {{count}} días.',
    bathers: 'Bañistas al día',
    bathersHint: 'De media. Dos personas en días alternos son 1.',
    log: 'Anotar un cambio de agua',
    notLogged: 'Hasta entonces, se cuenta desde el día en que añadiste este spa.',
  },
  body: {
    retest: 'Toca volver a medir {{names}}.',
    testing: 'Toca analizar el agua.',
  },
};
