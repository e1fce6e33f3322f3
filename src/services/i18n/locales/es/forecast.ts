import type { forecast as english } from '../en/forecast';

export const forecast: typeof english = {
  unavailable: 'Aún no hay previsión de cloro',
  needsSaltCell: 'Indica el ajuste de tu clorador para tenerla.',
  tooFewTests_one: 'Mide el cloro {{count}} día más.',
  tooFewTests_other: 'Mide el cloro {{count}} días más.',
  summary: 'Aprox. {{fc}} ahora; gasta {{loss}} al día',
  minimum: {
    now: 'Es probable que ya falte cloro',
    today: 'Puede faltar cloro hoy',
    tomorrow: 'El cloro debería durar hasta mañana',
    weekday: 'El cloro debería durar hasta el {{weekday}}',
    notSoon: 'El cloro debería durar toda la semana',
  },
};
