import type { additions as english } from '../en/additions';

export const additions: typeof english = {
  newTitle: 'Noter un ajout',
  editTitle: 'Modifier l’ajout',
  amount: 'Quantité',
  unit: 'Unité',
  unitName: {
    g: 'Grammes',
    kg: 'Kilogrammes',
    oz: 'Onces, en poids',
    lb: 'Livres',
    ml: 'Millilitres',
    L: 'Litres',
    floz: 'Onces liquides américaines',
    gal: 'Gallons américains',
    impFloz: 'Onces liquides impériales',
    impGal: 'Gallons impériaux',
  },
  containerUnit: {
    jug: 'Bidons',
    bag: 'Sacs',
    tablet: 'Galets',
    scoop: 'Dosettes',
  },
  recent: 'Comme la dernière fois',
  logOnly: '{{description}}. Dosez-le selon son étiquette.',
  largeAmount:
    'C’est plus qu’une dose habituelle pour {{volume}}. Vérifiez la quantité et l’unité.',
  delete: 'Supprimer cet ajout',
};
