import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  save: 'Guardar',
  delete: 'Eliminar',
  previousField: 'Campo anterior',
  nextField: 'Campo siguiente',
  done: 'Listo',
  undo: 'Deshacer',
  useValue: 'Usar {{value}}',
  keepValue: 'Mantener {{value}}',
  note: 'Nota',
  toggleSign: 'Cambiar el signo de {{label}}',
  range: '{{min}} a {{max}}',
  list: '{{items}} y {{last}}',
  saveFailed:
    'No se pudo guardar y no ha cambiado nada. Comprueba que el teléfono tenga espacio libre y inténtalo de nuevo.',
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has escrito aquí no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  screenError: {
    title: 'Esta pantalla ha fallado',
    message: 'Todo lo que guardaste sigue en este teléfono.',
    retry: 'Reintentar',
    export: 'Exportar todos mis datos',
  },
  tabs: {
    Dashboard: 'Agua',
    History: 'Historial',
    Graphs: 'Gráficas',
    More: 'Más',
  },
  testTab: 'Medir',
  newTest: 'Nuevo análisis',
};
