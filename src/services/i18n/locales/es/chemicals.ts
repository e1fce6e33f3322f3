import type { chemicals as english } from '../en/chemicals';

export const chemicals: typeof english = {
  yourOwn: 'Tus productos',
  hiddenSection: 'Ocultos',
  add: 'Añadir un producto',
  strengthHint: 'Tal como figura en la etiqueta.',
  availableChlorineHint: 'El cloro activo que indica la etiqueta.',
  scaleLabel: 'La etiqueta indica la riqueza en',
  scale: {
    tradePct: 'Porcentaje comercial',
    weightPct: 'Porcentaje en peso',
    activeChlorinePct: 'Porcentaje de cloro activo',
    gPerL: 'Gramos por litro',
  },
  scaleDescription: {
    tradePct: 'Cloro para piscinas de EE. UU., como 10\u00a0% o 12,5\u00a0%',
    weightPct: 'Lejía doméstica de EE. UU., como 6\u00a0% o 7,5\u00a0%',
    activeChlorinePct: 'Etiquetas francesas, como 9,6\u00a0% c.a.',
    gPerL: 'Etiquetas españolas, como 150\u00a0g/L',
  },
  phosphateRate:
    'Unas marcas son 15 veces más fuertes que otras. Haz que estos tres valores coincidan con tu etiqueta.',
  confirmAndSave: 'Confirmar y guardar',
  rate: {
    amount: 'Esta cantidad',
    change: {
      up: 'Sube {{name}} en',
      down: 'Baja {{name}} en',
    },
    volume: 'En este volumen',
  },
  preferred: 'Preferido',
  preferredHint: 'Los planes y la calculadora lo eligen primero.',
  hide: 'Ocultar',
  hideHint: 'No se ofrece aquí. Las dosis anotadas se conservan.',
  containerLabel: 'Contar también las dosis en',
  noContainer: 'Nada',
  containerSize: {
    jug: 'Una garrafa',
    bag: 'Un saco',
    tablet: 'Una pastilla',
    scoop: 'Una medida',
  },
  packSize: 'Envase',
  packPrice: 'Precio del envase',
  packHint: 'Opcional. Da los costes de «Consumo de productos».',
  editDefinition: 'Renombrar, editar o eliminar',
  newTitle: 'Nuevo producto',
  editTitle: 'Editar producto',
  name: 'Nombre',
  sharedHint: 'Sirve para todas tus piscinas y spas.',
  kindLabel: 'Descríbelo por su',
  kind: {
    builtInCopy: 'Ingrediente',
    labelRate: 'Dosis',
  },
  kindHint: {
    builtInCopy:
      'Igual que un producto incluido, con tu riqueza. Da las dosis y los efectos más exactos.',
    labelRate: 'Copia la dosis que indica su etiqueta.',
  },
  ingredient: 'Igual que',
  purpose: 'Sirve para',
  rateStrengthHint: 'Déjala así si la etiqueta no la indica. La dosis de arriba ya la incluye.',
  delete: 'Eliminar este producto',
  deleted: 'Producto eliminado. Las dosis anotadas se conservan.',
};
