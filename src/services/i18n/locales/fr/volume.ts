import type { volume as english } from '../en/volume';

export const volume: typeof english = {
  shapeLabel: 'Forme',
  shape: {
    rectangle: 'Rectangle',
    circle: 'Rond',
    oval: 'Ovale',
    straightOval: 'Ovale à côtés droits',
    kidney: 'Haricot',
  },
  dimension: {
    length: 'Longueur',
    width: 'Largeur',
    diameter: 'Diamètre',
    widthA: 'Largeur A',
    widthB: 'Largeur B',
    shallowDepth: 'Petit bain',
    deepDepth: 'Grand bain',
  },
  diagram: '{{shape}}, vu de dessus. Mesurez\u00a0: {{dimensions}}.',
  depthHint:
    'Mesurez la hauteur d’eau, pas celle de la paroi. Pour un fond plat, une seule profondeur suffit.',
  incomplete: 'Saisissez les mesures pour voir le volume.',
  outOfRange: 'Le volume doit être supérieur à 0, sans dépasser {{max}}.',
  use: 'Utiliser ce volume',
};
