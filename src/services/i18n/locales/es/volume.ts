import type { volume as english } from '../en/volume';

export const volume: typeof english = {
  shapeLabel: 'Forma',
  shape: {
    rectangle: 'Rectángulo',
    circle: 'Círculo',
    oval: 'Óvalo',
    straightOval: 'Óvalo de lados rectos',
    kidney: 'Riñón',
  },
  dimension: {
    length: 'Largo',
    width: 'Ancho',
    diameter: 'Diámetro',
    widthA: 'Ancho A',
    widthB: 'Ancho B',
    shallowDepth: 'Prof. mínima',
    deepDepth: 'Prof. máxima',
  },
  diagram: '{{shape}}, visto desde arriba. Mide: {{dimensions}}.',
  depthHint:
    'Mide la profundidad del agua, no la de la pared. Con fondo plano basta una profundidad.',
  incomplete: 'Escribe las medidas para ver el volumen.',
  outOfRange: 'El volumen debe ser mayor que 0 y como máximo {{max}}.',
  use: 'Usar este volumen',
};
