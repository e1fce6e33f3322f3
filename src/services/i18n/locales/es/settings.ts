import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  language: 'Idioma',
  units: 'Unidades',
  unitSystem: {
    us: 'EE. UU. (gal, °F)',
    metric: 'Métrico (L, °C)',
  },
  dateFormat: 'Formato de fecha',
  themeLabel: 'Tema',
  theme: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  highContrast: 'Alto contraste',
  highContrastHint: 'Se lee mejor a pleno sol',
  eachUnit: 'Elegir cada unidad',
  eachUnitHint: 'Galones imperiales, m³, °f, °dH, sal en g/L',
  displayOnly: 'Las unidades solo cambian lo que se muestra. Tus datos no se alteran.',
  quantity: {
    volume: 'Volumen de agua',
    length: 'Longitudes',
    dose: 'Dosis',
    temperature: 'Temperatura',
    alkalinity: 'Alcalinidad',
    hardness: 'Dureza cálcica',
    salt: 'Sal',
    phosphate: 'Fosfatos',
  },
  usGallon: 'gal EE. UU.',
  doseSystem: {
    us: 'EE. UU.',
    metric: 'Métrico',
    imperial: 'Imperial',
  },
  overridesHint: 'Has elegido algunas unidades por separado. Al elegir aquí se restablecen.',
};
