import type { additions as english } from '../en/additions';

export const additions: typeof english = {
  newTitle: 'Anotar dosis',
  editTitle: 'Editar dosis',
  amount: 'Cantidad',
  unit: 'Unidad',
  unitName: {
    g: 'Gramos',
    kg: 'Kilogramos',
    oz: 'Onzas, en peso',
    lb: 'Libras',
    ml: 'Mililitros',
    L: 'Litros',
    floz: 'Onzas líquidas de EE. UU.',
    gal: 'Galones de EE. UU.',
    impFloz: 'Onzas líquidas imperiales',
    impGal: 'Galones imperiales',
  },
  containerUnit: {
    jug: 'Garrafas',
    bag: 'Sacos',
    tablet: 'Pastillas',
    scoop: 'Medidas',
  },
  recent: 'Igual que antes',
  logOnly: '{{description}}. Dosifícalo según su etiqueta.',
  largeAmount: 'Es más de una dosis habitual para {{volume}}. Revisa la cantidad y la unidad.',
  delete: 'Eliminar esta dosis',
};
