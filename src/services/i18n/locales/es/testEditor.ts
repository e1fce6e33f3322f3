import type { testEditor as english } from '../en/testEditor';

export const testEditor: typeof english = {
  entry: {
    dateTime: 'Fecha y hora',
    now: 'Ahora',
    futureTime: 'Esa hora aún no ha llegado. Elige una anterior.',
    tooEarly: 'Esa fecha es demasiado antigua. Revisa el año.',
    pool: 'Piscina o spa',
    poolHint: 'Elige otra opción para mover allí este registro.',
    deleted: {
      tests: 'Análisis eliminado',
      additions: 'Adición eliminada',
      maintenanceEvents: 'Mantenimiento eliminado',
    },
  },
  issue: {
    tooLow: 'Es un valor inusualmente bajo.',
    tooHigh: 'Es un valor inusualmente alto.',
    wrongUnit: 'Parece una lectura en {{unit}}.',
    decimalShift: 'Parece un error con los decimales o con un cero.',
    totalAsCombined: 'Parece el cloro total.',
    combinedAsTotal: 'Parece el cloro combinado.',
    belowFreeChlorine: 'El cloro total no puede ser menor que el libre. Revisa el análisis.',
    belowSalt: 'Los sólidos disueltos incluyen la sal, así que no pueden ser menos.',
    boricAcid: 'Parece ácido bórico. Los boratos se expresan como boro.',
    conductivity: 'Puede ser conductividad en µS/cm. Pon el medidor en ppm.',
    suggestion: '¿Querías decir {{value}}?',
  },
};
